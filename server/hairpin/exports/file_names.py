import re
from urllib.parse import quote
from zoneinfo import ZoneInfo

from hairpin.rides.models import Ride

# Control characters, and those that Windows, macOS or Android reserve in a file name.
RESERVED_CHARACTERS = re.compile(r'[\x00-\x1f\x7f-\x9f\ufffe\uffff\\/:*?"<>|]')
# File systems allow 255 bytes, which must also hold the date, an id and the extension.
MAX_TITLE_BYTES = 150


def build_ride_file_stem(ride: Ride, zone: ZoneInfo) -> str:
    """Return a stem such as "2027-01-10 Sunday loop". The date keeps it from being special."""
    words = RESERVED_CHARACTERS.sub(" ", ride.title or ride.vehicle_name).split()
    title = " ".join(words).encode()[:MAX_TITLE_BYTES].decode(errors="ignore")
    return f"{ride.started_at.astimezone(zone):%Y-%m-%d} {title}".rstrip(" .")


def build_download_headers(file_name: str) -> dict[str, str]:
    return {
        "Content-Disposition": f"attachment; filename*=UTF-8''{quote(file_name, safe='')}",
        "Cache-Control": "no-store",
        "X-Content-Type-Options": "nosniff",
    }
