"""A valid request for each operation of the OpenAPI file, addressed to the owner's objects."""

import json
import re
from pathlib import Path
from uuid import uuid4

from tests.accounts.requests import EMAIL, PASSWORD
from tests.catalog.factories import build_csv
from tests.community.factories import build_post_body
from tests.crews.factories import CREW_FIELDS, build_schedule_fields
from tests.garage.factories import build_vehicle_body
from tests.maintenance.factories import DEFAULT_BODIES
from tests.market.factories import build_listing_body
from tests.photos.factories import encode_image
from tests.rides.factories import STARTED_AT, build_points

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text(encoding="utf-8"))
OPERATIONS = {
    operation["operationId"]: (method, path)
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}


def build_path(template, ids):
    """Fills each parameter from the path segment before it."""
    values = ids | {
        "accounts": ids["users"],
        "blocks": ids["users"],
        "removals": ids["users"],
        "reactions": "like",
    }
    template = template.replace("content/{type}/{id}", f"content/post/{ids['posts']}")
    template = template.replace("{size}", "thumbnail")
    return re.sub(r"([\w-]+)/{\w+}", lambda match: f"{match[1]}/{values[match[1]]}", template)


def build_bodies(ids):
    figures = {"distanceM": 1400, "movingSeconds": 180, "maxSpeedKmh": 60}
    started_at = STARTED_AT.isoformat()
    listing = build_listing_body(None, photoIds=[ids["photos"]])
    return {
        "sign_up": {
            "email": f"{uuid4()}@example.com",
            "password": PASSWORD,
            "nickname": "새라이더",
            "acceptsTerms": True,
        },
        "sign_in": {"email": EMAIL, "password": PASSWORD},
        "send_phone_code": {"phoneNumber": "010-1234-5678"},
        "sign_in_by_phone": {"phoneNumber": "010-1234-5678", "code": "000000"},
        "send_password_reset_code": {"email": EMAIL},
        "reset_password": {"email": EMAIL, "code": "000000", "newPassword": PASSWORD},
        "refresh_session": {"refreshToken": "unknown"},
        "sign_out": {"refreshToken": "unknown"},
        "update_profile": {"nickname": "새이름", "region": None, "avatarPhotoId": ids["photos"]},
        "change_password": {"password": PASSWORD, "newPassword": "another password"},
        "send_deletion_code": {},
        "delete_account": {"password": PASSWORD, "deletesPosts": False},
        "delete_account_by_email": {"email": EMAIL, "deletesPosts": False},
        "create_post": build_post_body(),
        "update_post": {"category": "ride", "title": "제목", "body": "내용", "photoIds": []},
        "create_comment": {"id": str(uuid4()), "body": "댓글"},
        "create_crew": CREW_FIELDS,
        "update_crew": CREW_FIELDS,
        "transfer_crew_leadership": {"userId": ids["users"]},
        "mark_crew_messages_read": {"seq": 1},
        "create_schedule": build_schedule_fields(),
        "update_schedule": build_schedule_fields(),
        "set_attendance": {"status": "going"},
        "create_ride_export_link": {"timeZone": "Asia/Seoul"},
        "create_account_export_link": {"timeZone": "Asia/Seoul"},
        "create_vehicle": build_vehicle_body(),
        "update_vehicle": {"mileageKm": 5},
        "set_signature_photo": {"photoId": ids["photos"]},
        "save_service_entry": DEFAULT_BODIES["service-entries"],
        "save_fuel_entry": DEFAULT_BODIES["fuel-entries"],
        "save_reminder": DEFAULT_BODIES["reminders"],
        "apply_odometer_reading": {"mileageKm": 1000, "readAt": started_at},
        "create_listing": listing,
        "update_listing": listing,
        "create_report": {"contentType": "post", "contentId": ids["posts"], "reason": "spam"},
        "remove_content": {"reason": "spam"},
        "save_ride": {
            "vehicleId": ids["vehicles"],
            "vehicleName": "MT-07",
            "state": "finished",
            "startedAt": started_at,
        },
        "update_ride": {"title": "제목"},
        "add_ride_points": {"points": build_points([0])},
        "finish_ride": {"endedAt": started_at, "pointCount": 400, **figures},
        "crop_ride": {"fromSeq": 10, "stopSeq": 200, **figures},
    }


def build_queries(ids):
    period = {"period": "all", "day": "2027-01-10", "timeZone": "Asia/Seoul"}
    return {
        "look_up_models": {"id": ids["models"]},
        "search_posts": {"text": "a"},
        "get_running_costs": {"today": "2027-01-10"},
        "get_statistics": period,
        "list_statistics_routes": period,
        "download_ride": {"token": "forged"},
        "download_account": {"token": "forged"},
        "download_photo": {"expires": 4_000_000_000, "signature": "forged"},
    }


def build_request(operation_id, ids):
    """Returns the keyword arguments of `client.request`."""
    method, template = OPERATIONS[operation_id]
    request = {"method": method, "url": build_path(template, ids)}
    if operation_id == "import_catalog":
        return request | {"content": build_csv({})}
    if operation_id == "upload_photo":
        return request | {"data": {"id": str(uuid4())}, "files": {"file": encode_image()}}
    return request | {
        "json": build_bodies(ids).get(operation_id),
        "params": build_queries(ids).get(operation_id),
    }
