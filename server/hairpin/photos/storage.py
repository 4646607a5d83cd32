"""The files under MEDIA_DIRECTORY: `<shard>/<name>.jpg` and `<shard>/<name>.thumbnail.jpg`."""

import logging
import os
import secrets
from collections.abc import Iterable
from pathlib import Path

from hairpin.photos.errors import PhotoStorageUnavailableError
from hairpin.photos.processing import ProcessedPhoto
from hairpin.photos.urls import PhotoSize

logger = logging.getLogger(__name__)

SHARDS = [f"{index:02x}" for index in range(256)]
SUFFIXES_BY_SIZE = {PhotoSize.FULL: ".jpg", PhotoSize.THUMBNAIL: ".thumbnail.jpg"}


def get_file_path(media_directory: Path, storage_path: str, size: PhotoSize) -> Path:
    return (media_directory / storage_path).with_suffix(SUFFIXES_BY_SIZE[size])


def get_storage_path(file_path: Path) -> str:
    """Return the storage path of the photo that a file of any size belongs to."""
    return f"{file_path.parent.name}/{file_path.name.partition('.')[0]}.jpg"


def write_files(media_directory: Path, photo: ProcessedPhoto) -> str:
    """Write every size and return the new storage path."""
    storage_path = f"{secrets.choice(SHARDS)}/{secrets.token_hex(16)}.jpg"
    try:
        for size, jpeg in photo.jpegs.items():
            _write_atomically(get_file_path(media_directory, storage_path, size), jpeg)
    except OSError as error:
        logger.error("Cannot write to MEDIA_DIRECTORY: %s", error.strerror)
        raise PhotoStorageUnavailableError from error
    return storage_path


def delete_files(media_directory: Path, storage_paths: Iterable[str]) -> None:
    """A file that cannot be deleted is left to the cleanup of orphaned files."""
    for storage_path in storage_paths:
        for size in PhotoSize:
            try:
                get_file_path(media_directory, storage_path, size).unlink(missing_ok=True)
            except OSError as error:
                logger.error("Cannot delete from MEDIA_DIRECTORY: %s", error.strerror)


def _write_atomically(path: Path, content: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_suffix(".tmp")
    try:
        with temporary_path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)
