"""Signed, expiring photo URLs. A photo signs with its own key, so a row alone yields its URLs."""

import hashlib
import hmac
from enum import StrEnum
from uuid import UUID

from hairpin.clock import get_current_time

# A URL stays the same for one period and is valid until the end of the next.
URL_PERIOD_SECONDS = 3600
SIGNATURE_BYTES = 16


class PhotoSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


def build_signed_url(*, photo_id: UUID, size: PhotoSize, key: bytes) -> str:
    period_index = int(get_current_time().timestamp()) // URL_PERIOD_SECONDS
    expires = (period_index + 2) * URL_PERIOD_SECONDS
    signature = _calculate_signature(size, expires, key)
    return f"/photos/{photo_id}/{size}?expires={expires}&signature={signature}"


def calculate_remaining_seconds(expires: int) -> int:
    return expires - int(get_current_time().timestamp())


def is_signature_valid(*, size: PhotoSize, expires: int, signature: str, key: bytes) -> bool:
    expected_signature = _calculate_signature(size, expires, key)
    return hmac.compare_digest(signature.encode(), expected_signature.encode())


def _calculate_signature(size: PhotoSize, expires: int, key: bytes) -> str:
    # Keyed BLAKE2b is a MAC. Unlike hmac.digest it keeps the GIL, and a page signs dozens of URLs.
    message = f"{size}:{expires}".encode()
    return hashlib.blake2b(message, key=key, digest_size=SIGNATURE_BYTES).hexdigest()
