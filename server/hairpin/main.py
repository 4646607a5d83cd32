"""Assembles the domains into the application."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from hairpin import health
from hairpin.accounts.codes import delete_expired_codes
from hairpin.accounts.profile_router import router as profile_router
from hairpin.accounts.router import router as accounts_router
from hairpin.accounts.sessions import delete_expired_sessions
from hairpin.body_limit import BodyLimitMiddleware
from hairpin.catalog import admin_router as catalog_admin
from hairpin.catalog.router import router as catalog_router
from hairpin.cleanup import CleanupJob, run_cleanup_loop
from hairpin.community.router import router as community_router
from hairpin.config import Settings
from hairpin.crews.router import router as crews_router
from hairpin.crews.schedule_router import router as schedules_router
from hairpin.crews.socket_server import SocketServer
from hairpin.database import Database
from hairpin.error_handlers import register_error_handlers
from hairpin.exports.router import router as exports_router
from hairpin.garage.router import router as garage_router
from hairpin.limits.catalog import MAX_CATALOG_IMPORT_BYTES
from hairpin.limits.photos import MAX_PHOTO_BYTES
from hairpin.maintenance.router import router as maintenance_router
from hairpin.market.brands import update_brand_keys
from hairpin.market.router import router as market_router
from hairpin.messaging import Mailer, SmsGateway
from hairpin.moderation.admin_router import router as moderation_admin_router
from hairpin.moderation.router import router as moderation_router
from hairpin.openapi import ERROR_RESPONSES, get_operation_id
from hairpin.pages.deletion import router as deletion_page_router
from hairpin.pages.documents import router as document_pages_router
from hairpin.photos.cleanup import clean_up_photos
from hairpin.photos.processor import PhotoProcessor
from hairpin.photos.router import router as photos_router
from hairpin.rate_limiter import RateLimiter, delete_expired_counters
from hairpin.rides.photos import router as ride_photos_router
from hairpin.rides.router import router as rides_router
from hairpin.sharing.publishing import republish_stale_posts
from hairpin.sharing.router import router as sharing_router
from hairpin.statistics.router import router as statistics_router
from hairpin.use_cases import delete_account, delete_ride, delete_vehicle, list_albums

ROUTERS = [
    health.router,
    accounts_router,
    profile_router,
    document_pages_router,
    deletion_page_router,
    catalog_router,
    catalog_admin.router,
    community_router,
    crews_router,
    schedules_router,
    exports_router,
    garage_router,
    maintenance_router,
    market_router,
    moderation_router,
    moderation_admin_router,
    photos_router,
    rides_router,
    ride_photos_router,
    sharing_router,
    statistics_router,
    delete_account.router,
    delete_ride.router,
    delete_vehicle.router,
    list_albums.router,
]

# The paths whose bodies may exceed MAX_REQUEST_BODY_BYTES.
MAX_BODY_BYTES_BY_PATH: dict[str, int] = {
    catalog_admin.IMPORT_PATH: MAX_CATALOG_IMPORT_BYTES,
    "/photos": MAX_PHOTO_BYTES,
}


def create_app(
    settings: Settings, sms_gateway: SmsGateway | None, mailer: Mailer | None
) -> FastAPI:
    """Without `sms_gateway` phone sign-in is off; without `mailer` password reset is off."""
    app = create_api()
    app.state.settings = settings
    app.state.database = Database(settings.database_url, pool_size=settings.database_pool_size)
    app.state.rate_limiter = RateLimiter(settings)
    app.state.photo_processor = PhotoProcessor(settings.media_directory)
    app.state.sms_gateway = sms_gateway
    app.state.mailer = mailer
    app.state.socket_server = SocketServer(settings, app.state.database, app.state.rate_limiter)
    app.router.routes.append(app.state.socket_server.route)
    return app


def create_api() -> FastAPI:
    """Create the routes alone, which is all that the OpenAPI export needs."""
    app = FastAPI(
        title="Hairpin",
        version="0.1.0",
        lifespan=_manage_lifespan,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=get_operation_id,
        redirect_slashes=False,
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(BodyLimitMiddleware, max_bytes_by_path=MAX_BODY_BYTES_BY_PATH)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


@asynccontextmanager
async def _manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    cleanup_jobs: list[CleanupJob] = [
        delete_expired_codes,
        delete_expired_counters,
        delete_expired_sessions,
        update_brand_keys,
        republish_stale_posts,
        lambda session: clean_up_photos(session, app.state.settings.media_directory),
    ]
    cleanup_task = asyncio.create_task(run_cleanup_loop(app.state.database, cleanup_jobs))
    async with app.state.socket_server.run():
        yield
    cleanup_task.cancel()
    app.state.database.engine.dispose()
    app.state.rate_limiter.engine.dispose()
