from io import BytesIO
from uuid import uuid4

from PIL import Image


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (64, 48), "teal")).save(output, image_format, **options)
    return output.getvalue()


def post_photo(rider, content=None, photo_id=None):
    return rider.client.post(
        "/photos",
        data={"id": str(photo_id or uuid4())},
        files={"file": ("photo.jpg", encode_image() if content is None else content)},
    )


def upload_photo(rider, content=None):
    """Returns the response body of a new photo."""
    return post_photo(rider, content).raise_for_status().json()


def download_image(client, url):
    return Image.open(BytesIO(client.get(url).raise_for_status().content))


def attach_to_ride(rider, ride_id, photo_id):
    return rider.client.put(f"/rides/{ride_id}/photos/{photo_id}")
