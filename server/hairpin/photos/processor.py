"""Runs image processing off the event loop, with bounded concurrency and therefore memory."""

from pathlib import Path
from typing import Annotated, BinaryIO

import anyio
from fastapi import Depends, Request

from hairpin.photos.errors import PhotoProcessorBusyError
from hairpin.photos.processing import ProcessedPhoto, process_photo
from hairpin.photos.storage import write_files

MAX_CONCURRENT_PHOTOS = 2
MAX_WAITING_PHOTOS = 64


class PhotoProcessor:
    def __init__(self, media_directory: Path) -> None:
        self._media_directory = media_directory
        # Separate from the default limiter, whose threads serve all other requests.
        self._limiter = anyio.CapacityLimiter(MAX_CONCURRENT_PHOTOS)

    async def store_upload(self, file: BinaryIO) -> tuple[str, ProcessedPhoto]:
        """Process and write the file; return its storage path and the result."""
        if self._limiter.statistics().tasks_waiting >= MAX_WAITING_PHOTOS:
            raise PhotoProcessorBusyError

        def process_and_write() -> tuple[str, ProcessedPhoto]:
            image = process_photo(file)
            return write_files(self._media_directory, image), image

        return await anyio.to_thread.run_sync(process_and_write, limiter=self._limiter)


async def get_photo_processor(request: Request) -> PhotoProcessor:
    processor: PhotoProcessor = request.app.state.photo_processor
    return processor


PhotoProcessorDep = Annotated[PhotoProcessor, Depends(get_photo_processor)]
