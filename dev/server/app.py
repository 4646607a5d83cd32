from starlette.middleware.cors import CORSMiddleware
from starlette.staticfiles import StaticFiles
from starlette.types import ASGIApp

from dev.server.outbox import Outbox
from dev.server.seed.photos import PHOTO_DIRECTORY
from hairpin.config import Settings
from hairpin.main import create_app

PREVIEW_ORIGINS = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def create_dev_app(settings: Settings) -> ASGIApp:
    outbox = Outbox()
    app = create_app(settings, sms_gateway=outbox, mailer=outbox)
    app.add_api_route("/dev/messages", outbox.list_messages, include_in_schema=False)
    app.mount("/dev/photos", StaticFiles(directory=PHOTO_DIRECTORY))
    # Wrapped from outside, so that a 500 also carries the CORS headers.
    return CORSMiddleware(
        app,
        allow_origin_regex=PREVIEW_ORIGINS,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
