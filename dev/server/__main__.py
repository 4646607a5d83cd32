"""`PYTHONPATH=server server/.venv/bin/python -m dev.server --port 8000`, from the root."""

import argparse
import signal
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from types import FrameType

import uvicorn
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError

from dev.server.app import create_dev_app
from dev.server.seed import seed_database
from dev.server.settings import DevSettings
from hairpin import provisioning
from hairpin.config import Settings

SHUTDOWN_TIMEOUT_SECONDS = 2


class DevServer(uvicorn.Server):
    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        # One Ctrl-C arrives twice: from the terminal and from `npm run dev`. Uvicorn skips its
        # shutdown on a second SIGINT, but not on a second SIGTERM.
        super().handle_exit(signal.SIGTERM, frame)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="dev.server", description="Serve the API locally.")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--no-seed", action="store_true", help="add no demo data")
    parser.add_argument(
        "--temporary",
        action="store_true",
        help="use a new database and media directory, and remove them on exit",
    )
    return parser.parse_args()


def create_database_or_exit(database_url: str) -> None:
    try:
        provisioning.create_database(database_url)
    except OperationalError as error:
        sys.exit(
            f"Cannot use MySQL at {make_url(database_url)}: {error.orig}\n"
            "Start MySQL, or set DATABASE_URL=mysql+pymysql://USER:PASSWORD@HOST:PORT/hairpin"
        )


@contextmanager
def open_storage(settings: Settings) -> Iterator[Settings]:
    create_database_or_exit(settings.database_url)
    settings.media_directory.mkdir(parents=True, exist_ok=True)
    yield settings


@contextmanager
def open_temporary_storage(settings: Settings) -> Iterator[Settings]:
    database_url = provisioning.build_unique_database_url(settings.database_url, label="temporary")
    create_database_or_exit(database_url)
    try:
        with TemporaryDirectory(prefix="hairpin-media-") as media_directory:
            yield settings.model_copy(
                update={"database_url": database_url, "media_directory": Path(media_directory)}
            )
    finally:
        provisioning.drop_database(database_url)


def run_dev_server() -> None:
    arguments = parse_arguments()
    # Uvicorn raises these signals again after it stops. An exit, unlike their default action,
    # runs the cleanup of the temporary storage.
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: sys.exit(0))

    open_selected_storage = open_temporary_storage if arguments.temporary else open_storage
    with open_selected_storage(DevSettings()) as settings:
        provisioning.migrate_database(settings.database_url)
        if not arguments.no_seed:
            seed_database(settings)
        config = uvicorn.Config(
            create_dev_app(settings),
            host=arguments.host,
            port=arguments.port,
            log_level="warning",
            timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        )
        DevServer(config).run()


if __name__ == "__main__":
    run_dev_server()
