"""Periodic deletion of expired data. Every worker runs it, so each job must be idempotent."""

import asyncio
import logging
from collections.abc import Callable, Sequence

from sqlalchemy.orm import Session

from hairpin.database import Database

logger = logging.getLogger(__name__)

CLEANUP_INTERVAL_SECONDS = 15 * 60

CleanupJob = Callable[[Session], object]


async def run_cleanup_loop(database: Database, jobs: Sequence[CleanupJob]) -> None:
    while True:
        await asyncio.sleep(CLEANUP_INTERVAL_SECONDS)
        await run_cleanup_jobs(database, jobs)


async def run_cleanup_jobs(database: Database, jobs: Sequence[CleanupJob]) -> None:
    for job in jobs:
        try:
            await database.run_transaction(job)
        except Exception:
            logger.exception("Cleanup job %r failed; it runs again at the next interval", job)
