"""Converts an upload to upright sRGB JPEGs that hold pixels only."""

import struct
from dataclasses import dataclass
from io import BytesIO
from tempfile import TemporaryFile
from typing import BinaryIO

from PIL import ExifTags, Image, ImageCms, UnidentifiedImageError

from hairpin.limits.photos import MAX_PHOTO_PIXELS, MAX_PHOTO_SIDE_PX, MAX_PHOTO_THUMBNAIL_SIDE_PX
from hairpin.photos.errors import CorruptPhotoError, PhotoTooLargeError, UnsupportedPhotoError
from hairpin.photos.urls import PhotoSize

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
FULL_JPEG_QUALITY = 85
THUMBNAIL_JPEG_QUALITY = 78

# ImageOps.exif_transpose also rewrites the EXIF block, which fails on some cameras' tags.
TRANSPOSITIONS_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


@dataclass(frozen=True)
class ProcessedPhoto:
    width: int
    height: int
    jpegs: dict[PhotoSize, bytes]


def process_photo(file: BinaryIO) -> ProcessedPhoto:
    try:
        image = _decode_image(file)
    except UnidentifiedImageError as error:
        raise UnsupportedPhotoError from error
    except Image.DecompressionBombError as error:
        raise PhotoTooLargeError from error
    except (OSError, SyntaxError, ValueError) as error:
        raise CorruptPhotoError from error

    # The JPEG encoder copies entries such as the comment from `info`.
    image.info.clear()
    thumbnail = _reduce_image(image, MAX_PHOTO_THUMBNAIL_SIDE_PX)
    jpegs = {
        PhotoSize.FULL: _encode_jpeg(image, FULL_JPEG_QUALITY),
        PhotoSize.THUMBNAIL: _encode_jpeg(thumbnail, THUMBNAIL_JPEG_QUALITY),
    }
    return ProcessedPhoto(image.width, image.height, jpegs)


def _decode_image(file: BinaryIO) -> Image.Image:
    # `open` reads the header only, so the limit applies before any pixel is allocated.
    source = Image.open(file, formats=ACCEPTED_FORMATS)
    if source.width * source.height > MAX_PHOTO_PIXELS:
        raise PhotoTooLargeError
    # A JPEG decodes at the smallest scale that still covers this size.
    source.draft(None, (MAX_PHOTO_SIDE_PX, MAX_PHOTO_SIDE_PX))
    source.load()
    transposition = _read_transposition(source)

    image = _reduce_image(_flatten_image(source), MAX_PHOTO_SIDE_PX)
    image = _convert_to_srgb(image, source.info.get("icc_profile"))
    return image if transposition is None else image.transpose(transposition)


def _read_transposition(image: Image.Image) -> Image.Transpose | None:
    try:
        orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    except (IndexError, SyntaxError, ValueError, struct.error):
        # A damaged EXIF block leaves the pixels usable.
        return None
    return TRANSPOSITIONS_BY_ORIENTATION.get(orientation)


def _reduce_image(image: Image.Image, max_side_px: int) -> Image.Image:
    scale = max_side_px / max(image.size)
    if scale >= 1:
        return image
    # Image.thumbnail rounds the short side of a very narrow image to 0.
    width, height = (max(round(side * scale), 1) for side in image.size)
    return image.resize((width, height), reducing_gap=2)


def _flatten_image(image: Image.Image) -> Image.Image:
    """Return an opaque image with 8 bits per channel and no palette."""
    if image.mode == "I;16":
        return image.point(lambda value: value / 256).convert("L")
    if image.has_transparency_data:
        foreground = image if image.mode == "RGBA" else image.convert("RGBA")
        background = Image.new("RGB", image.size, "white")
        background.paste(foreground, mask=foreground)
        return background
    return image if image.mode in ("RGB", "L", "CMYK") else image.convert("RGB")


def _convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    if not icc_profile:
        return image.convert("RGB")
    try:
        transform = ImageCms.buildTransform(
            ImageCms.ImageCmsProfile(BytesIO(icc_profile)),
            ImageCms.createProfile("sRGB"),
            image.mode,
            "RGB",
        )
    except (ImageCms.PyCMSError, OSError):
        # Image viewers also ignore a profile that is unreadable or does not match the pixels.
        return image.convert("RGB")
    return transform.apply(image)


def _encode_jpeg(image: Image.Image, quality: int) -> bytes:
    # Pillow releases the GIL only while it encodes to a file descriptor. Encoding to a BytesIO
    # would stall every other request of this worker.
    with TemporaryFile() as file:
        image.save(file, "JPEG", quality=quality, optimize=True)
        file.seek(0)
        return file.read()
