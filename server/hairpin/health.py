from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from hairpin.database import DatabaseDep
from hairpin.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(database: DatabaseDep) -> HealthResponse:
    """Answers 503 while the database is unreachable."""
    await database.run_transaction(lambda session: session.scalar(select(1)))
    return HealthResponse(status="ok")
