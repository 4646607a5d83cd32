"""Stores the drawn JPEGs of this directory as a demo rider's uploads."""

from functools import cache
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from hairpin.config import Settings
from hairpin.photos.models import Photo
from hairpin.photos.processing import ProcessedPhoto, process_photo
from hairpin.photos.service import insert_photo
from hairpin.photos.storage import write_files

PHOTO_DIRECTORY = Path(__file__).parent


def list_demo_photo_names(prefix: str = "") -> list[str]:
    """Return file names without the suffix. A bike's name starts with its category."""
    return sorted(path.stem for path in PHOTO_DIRECTORY.glob(f"{prefix}*.jpg"))


def seed_photo(session: Session, settings: Settings, *, owner_id: UUID, name: str) -> Photo:
    image = _process_demo_photo(name)
    storage_path = write_files(settings.media_directory, image)
    return insert_photo(
        session, owner_id=owner_id, photo_id=uuid4(), storage_path=storage_path, image=image
    )


@cache
def _process_demo_photo(name: str) -> ProcessedPhoto:
    with (PHOTO_DIRECTORY / f"{name}.jpg").open("rb") as file:
        return process_photo(file)
