import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from functools import partial
from uuid import uuid4

import httpx
import pytest

from tests.crews.sockets import wait_until
from tests.photos.factories import download_image, post_photo, upload_photo
from tests.rides.factories import build_points, post_finish, post_points, start_ride

RIDER_COUNT = 8
BATCH_COUNT = 30
BATCH_SIZE = 100
RETRY_TIMEOUT_SECONDS = 120


class Uploader:
    """Uploads one ride as the phone does: a batch is sent again until it is acknowledged."""

    def __init__(self, rider):
        self.rider = rider
        self.ride_id = start_ride(rider, state="finished")
        self.acknowledged_count = 0
        self.failures = set()

    def upload_ride(self):
        """Returns the server's answer to the finish, which lists every missing point."""
        for start in range(0, BATCH_COUNT * BATCH_SIZE, BATCH_SIZE):
            points = build_points(range(start, start + BATCH_SIZE))
            self.send_with_retry(partial(post_points, self.rider, self.ride_id, points))
            self.acknowledged_count += 1
        finish = partial(post_finish, self.rider, self.ride_id, pointCount=BATCH_COUNT * BATCH_SIZE)
        return self.send_with_retry(finish).json()

    def send_with_retry(self, send_request):
        deadline = time.monotonic() + RETRY_TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            try:
                response = send_request()
            except httpx.TransportError:
                self.failures.add("no response")
            else:
                if response.is_success:
                    return response
                self.failures.add((response.status_code, response.json()["code"]))
            time.sleep(0.2)
        pytest.fail(f"No acknowledgement within {RETRY_TIMEOUT_SECONDS} s: {self.failures}")


def upload_across_restart(create_remote_rider, process):
    """Kills `process` mid-upload. Returns the ranges that were lost and the failures seen."""
    uploaders = [Uploader(create_remote_rider()) for _ in range(RIDER_COUNT)]
    with ThreadPoolExecutor(RIDER_COUNT) as executor:
        results = executor.map(Uploader.upload_ride, uploaders)
        wait_until(lambda: any(uploader.acknowledged_count >= 3 for uploader in uploaders))
        process.kill()
        process.start()
        lost_ranges = [missing for result in results for missing in result["missingRanges"]]
    return lost_ranges, set().union(*(uploader.failures for uploader in uploaders))


def test_killed_worker_loses_no_acknowledged_point(create_remote_rider, worker):
    assert upload_across_restart(create_remote_rider, worker) == ([], {"no response"})


def test_killed_database_loses_no_acknowledged_point(create_remote_rider, mysql):
    expected_failures = {(503, "database_unavailable")}

    assert upload_across_restart(create_remote_rider, mysql) == ([], expected_failures)


@contextmanager
def block_directory(directory):
    """Puts a file at the directory's path, which unlike chmod also stops root."""
    moved_directory = directory.rename(directory.with_suffix(".moved"))
    directory.touch()
    yield
    directory.unlink()
    moved_directory.rename(directory)


def test_photo_is_refused_while_the_media_directory_is_unwritable(create_remote_rider, settings):
    with block_directory(settings.media_directory):
        response = post_photo(create_remote_rider())

    assert (response.status_code, response.json()["code"]) == (503, "photo_storage_unavailable")


def test_refused_photo_uploads_once_the_directory_is_back(create_remote_rider, settings):
    rider, photo_id = create_remote_rider(), uuid4()
    earlier_photo = upload_photo(rider)
    with block_directory(settings.media_directory):
        post_photo(rider, photo_id=photo_id)

    photo = post_photo(rider, photo_id=photo_id).raise_for_status().json()

    sizes = [download_image(rider.client, item["url"]).size for item in (earlier_photo, photo)]
    assert sizes == [(64, 48), (64, 48)]
