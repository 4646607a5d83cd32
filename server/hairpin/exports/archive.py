"""An account as a zip, generated while the client reads it."""

import logging
from collections.abc import Iterable, Iterator
from pathlib import Path
from zipfile import ZIP_DEFLATED, ZIP_STORED
from zoneinfo import ZoneInfo

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import select
from sqlalchemy.orm import joinedload, undefer
from zipstream import ZipStream

from hairpin.exports.file_names import build_ride_file_stem
from hairpin.exports.gpx import generate_gpx
from hairpin.exports.reader import ExportReader
from hairpin.exports.tables import EXPORTED_TABLES, ExportedTable
from hairpin.photos.models import Photo
from hairpin.photos.storage import get_file_path
from hairpin.photos.urls import PhotoSize
from hairpin.rides.models import Ride
from hairpin.rides.track_storage import get_stop_seq

logger = logging.getLogger(__name__)

# What generate_gpx reads of a ride after its session has closed.
GPX_RIDE_OPTIONS = (undefer(Ride.story), joinedload(Ride.vehicle))
# Each yield of a response costs a switch between threads.
MIN_BLOCK_BYTES = 64 * 1024


def generate_archive(
    reader: ExportReader, *, media_directory: Path, zone: ZoneInfo
) -> Iterator[bytes]:
    return _join_blocks(_generate_zip(reader, media_directory, zone))


def _generate_zip(reader: ExportReader, media_directory: Path, zone: ZoneInfo) -> Iterator[bytes]:
    archive = ZipStream(compress_type=ZIP_DEFLATED)
    owner_id = reader.claims.user_id
    for exported in EXPORTED_TABLES:
        archive.add(_generate_json(reader, exported), f"data/{exported.table.name}.json")
    yield from archive.all_files()

    rides = select(Ride).where(Ride.owner_id == owner_id).options(*GPX_RIDE_OPTIONS)
    for ride, *_ in reader.read_rows(rides, order_by=[Ride.started_at, Ride.id]):
        gpx = generate_gpx(ride, reader.read_points(ride, range(get_stop_seq(ride))))
        archive.add(gpx, f"rides/{build_ride_file_stem(ride, zone)} {ride.id}.gpx")
        yield from archive.all_files()

    photos = select(Photo.storage_path).where(Photo.owner_id == owner_id)
    for storage_path, photo_id in reader.read_rows(photos, order_by=[Photo.id]):
        try:
            jpeg = get_file_path(media_directory, storage_path, PhotoSize.FULL).read_bytes()
        except FileNotFoundError:
            # The cleanup job may delete an unused photo after its row was read.
            logger.warning("An exported photo has no file in MEDIA_DIRECTORY")
            continue
        archive.add(jpeg, f"photos/{photo_id}.jpg", compress_type=ZIP_STORED)
        yield from archive.all_files()
    yield from archive.footer()


def _generate_json(reader: ExportReader, exported: ExportedTable) -> Iterator[bytes]:
    """Yield an array with one object per line."""
    keys = [to_camel(name) for name in exported.column_names.split()]
    statement = exported.select_rows(reader.claims.user_id)
    rows = reader.read_rows(statement, order_by=list(exported.table.primary_key))
    yield b"["
    for index, row in enumerate(rows):
        yield (b",\n" if index else b"\n") + to_json(dict(zip(keys, row, strict=False)))
    yield b"\n]\n"


def _join_blocks(parts: Iterable[bytes]) -> Iterator[bytes]:
    block = bytearray()
    for part in parts:
        block += part
        if len(block) >= MIN_BLOCK_BYTES:
            yield bytes(block)
            block.clear()
    yield bytes(block)
