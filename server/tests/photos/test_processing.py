import random
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from hairpin.errors import ApiError
from hairpin.photos.processing import process_photo
from tests.photos.factories import encode_image


def get_outcome(content):
    try:
        process_photo(BytesIO(content))
    except ApiError as error:
        return error.code
    return "accepted"


@pytest.mark.filterwarnings("ignore::UserWarning", "ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_file_with_damaged_bytes_is_accepted_or_refused_with_a_code(image_format):
    rng = random.Random(image_format)
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    original = encode_image(None, image_format, exif=exif)
    outcomes = set()

    for _ in range(150):
        content = bytearray(original)
        content[rng.randrange(len(content))] = rng.randrange(256)
        outcomes.add(get_outcome(content))

    assert outcomes <= {"accepted", "photo_corrupt", "photo_unsupported", "photo_too_large"}
    assert "photo_corrupt" in outcomes
