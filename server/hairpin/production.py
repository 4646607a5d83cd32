"""The production entry point: `uvicorn --factory hairpin.production:create_production_app`."""

from fastapi import FastAPI

from hairpin.config import Settings
from hairpin.logs import configure_logging
from hairpin.main import create_app
from hairpin.providers import create_mailer, create_sms_gateway


def create_production_app() -> FastAPI:
    settings = Settings()
    app = create_app(settings, create_sms_gateway(settings), create_mailer(settings))
    configure_logging()
    return app
