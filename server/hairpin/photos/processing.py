"""Converts an upload to upright sRGB JPEGs that hold pixels only."""

from dataclasses import dataclass
from io import BytesIO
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
    width, height = image.size
    full_jpeg = _encode_jpeg(image, FULL_JPEG_QUALITY)
    image.thumbnail((MAX_PHOTO_THUMBNAIL_SIDE_PX, MAX_PHOTO_THUMBNAIL_SIDE_PX))
    thumbnail_jpeg = _encode_jpeg(image, THUMBNAIL_JPEG_QUALITY)
    return ProcessedPhoto(
        width, height, {PhotoSize.FULL: full_jpeg, PhotoSize.THUMBNAIL: thumbnail_jpeg}
    )


def _decode_image(file: BinaryIO) -> Image.Image:
    # `open` reads the header only, so the limit applies before any pixel is allocated.
    source = Image.open(file, formats=ACCEPTED_FORMATS)
    if source.width * source.height > MAX_PHOTO_PIXELS:
        raise PhotoTooLargeError
    source.load()
    transposition = TRANSPOSITIONS_BY_ORIENTATION.get(
        source.getexif().get(ExifTags.Base.Orientation, 1)
    )

    image = _flatten_image(source)
    image.thumbnail((MAX_PHOTO_SIDE_PX, MAX_PHOTO_SIDE_PX))
    image = _convert_to_srgb(image, source.info.get("icc_profile"))
    return image if transposition is None else image.transpose(transposition)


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
    output = BytesIO()
    image.save(output, "JPEG", quality=quality, optimize=True)
    return output.getvalue()
