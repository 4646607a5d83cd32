from uuid import uuid4

import pytest
from PIL import ExifTags, Image, ImageCms

from hairpin.limits.photos import MAX_PHOTO_BYTES
from hairpin.photos import processor
from tests.concurrency import run_concurrently
from tests.photos.factories import download_image, encode_image, post_photo, upload_photo


def count_files(directory):
    return sum(path.is_file() for path in directory.rglob("*"))


@pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_photo_with_gps_metadata_is_served_without_it(rider, client, url_field, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.ImageDescription] = "home address"
    exif[ExifTags.IFD.GPSInfo] = {
        ExifTags.GPS.GPSLatitude: (37.0, 32.0, 41.0),
        ExifTags.GPS.GPSLongitude: (127.0, 3.0, 20.0),
    }
    content = encode_image(
        None, image_format, exif=exif, xmp=b"<x>home address</x>", comment="home address"
    )
    assert b"home address" in content

    url = upload_photo(rider, content)[url_field]

    assert [marker for marker, _ in download_image(client, url).applist] == ["APP0"]
    assert b"home address" not in client.get(url).content


def test_data_after_the_image_is_dropped(rider, client):
    photo = upload_photo(rider, encode_image() + b"motion photo video")

    assert b"motion photo video" not in client.get(photo["url"]).content


def test_orientation_is_applied(rider, client):
    image = Image.new("L", (80, 40), 0)
    image.paste(255, (0, 0, 40, 40))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    photo = upload_photo(rider, encode_image(image, exif=exif))

    assert (photo["width"], photo["height"]) == (40, 80)
    assert download_image(client, photo["url"]).getpixel((20, 10)) == (255, 255, 255)


def test_large_photo_is_reduced_to_both_sizes(rider, client):
    photo = upload_photo(rider, encode_image(Image.new("RGB", (3000, 1500))))

    assert download_image(client, photo["url"]).size == (2048, 1024)
    assert download_image(client, photo["thumbnailUrl"]).size == (720, 360)


def test_very_narrow_photo_keeps_one_row(rider):
    photo = upload_photo(rider, encode_image(Image.new("L", (60_000, 1)), "PNG"))

    assert (photo["width"], photo["height"]) == (2048, 1)


@pytest.mark.parametrize("exif", [b"Exif\0\0not a TIFF header", b"Exif\0\0II*\0"])
def test_damaged_exif_is_ignored(rider, exif):
    assert post_photo(rider, encode_image(None, "WEBP", exif=exif)).status_code == 200


def test_colour_profile_is_converted_to_srgb(rider, client):
    srgb = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    # Exchanging the tag names makes a profile whose first channel is blue.
    swapped = srgb.replace(b"rXYZ", b"temp").replace(b"bXYZ", b"rXYZ").replace(b"temp", b"bXYZ")
    content = encode_image(Image.new("RGB", (16, 16), (255, 0, 0)), icc_profile=swapped)

    image = download_image(client, upload_photo(rider, content)["url"])

    assert image.getpixel((8, 8)) == pytest.approx((0, 0, 255), abs=8)


def test_unreadable_colour_profile_is_ignored(rider):
    assert post_photo(rider, encode_image(icc_profile=b"invalid")).status_code == 200


@pytest.mark.parametrize(
    ("mode", "value", "image_format", "expected_colour"),
    [
        ("RGBA", (0, 0, 0, 0), "PNG", (255, 255, 255)),
        ("P", (200, 0, 0), "PNG", (200, 0, 0)),
        ("I;16", 32768, "PNG", (128, 128, 128)),
        ("L", 90, "JPEG", (90, 90, 90)),
        ("CMYK", (255, 0, 0, 0), "JPEG", (0, 255, 255)),
    ],
)
def test_pixel_mode_keeps_its_colour(rider, client, mode, value, image_format, expected_colour):
    photo = upload_photo(rider, encode_image(Image.new(mode, (16, 16), value), image_format))

    colour = download_image(client, photo["url"]).getpixel((8, 8))
    assert colour == pytest.approx(expected_colour, abs=4)


@pytest.mark.parametrize(
    ("create_content", "expected"),
    [
        (lambda: b"not an image", (415, "photo_unsupported")),
        (lambda: encode_image(None, "TIFF"), (415, "photo_unsupported")),
        (lambda: encode_image(Image.effect_noise((99, 99), 50))[:-900], (422, "photo_corrupt")),
        (lambda: encode_image(Image.new("1", (5001, 5000)), "PNG"), (413, "photo_too_large")),
        (lambda: bytes(MAX_PHOTO_BYTES + 1), (413, "payload_too_large")),
    ],
    ids=["text", "tiff", "truncated", "pixel_limit", "byte_limit"],
)
def test_invalid_file_is_refused(rider, create_content, expected):
    response = post_photo(rider, create_content())

    assert (response.status_code, response.json()["code"]) == expected


def test_guest_cannot_upload(client):
    response = client.post("/photos", data={"id": str(uuid4())}, files={"file": encode_image()})

    assert response.status_code == 401


def test_repeated_uploads_store_one_photo(rider, settings):
    photo_id = uuid4()
    file_count = count_files(settings.media_directory)

    responses = run_concurrently(lambda _: post_photo(rider, photo_id=photo_id), range(6))

    assert len({response.json()["storagePath"] for response in responses}) == 1
    assert count_files(settings.media_directory) == file_count + 2


def test_id_of_another_riders_photo_is_refused(rider, other_rider):
    response = post_photo(other_rider, photo_id=upload_photo(rider)["id"])

    assert response.json()["code"] == "photo_id_conflict"


def test_no_connection_is_held_while_decoding(rider, app, monkeypatch):
    pool = app.state.database.engine.pool
    connection_counts = []
    process_photo = processor.process_photo

    def record_connection_count(file):
        connection_counts.append(pool.checkedout())
        return process_photo(file)

    monkeypatch.setattr(processor, "process_photo", record_connection_count)
    upload_photo(rider)

    assert connection_counts == [0]


def test_upload_is_refused_while_the_wait_queue_is_full(rider, monkeypatch):
    monkeypatch.setattr(processor, "MAX_WAITING_PHOTOS", 0)

    assert post_photo(rider).json()["code"] == "photo_processor_busy"


def test_unwritable_media_directory_is_reported(rider, start_worker, tmp_path):
    (tmp_path / "file").touch()
    worker = start_worker(media_directory=tmp_path / "file")
    worker.headers = rider.client.headers
    rider.client = worker

    response = post_photo(rider)

    assert (response.status_code, response.json()["code"]) == (503, "photo_storage_unavailable")
