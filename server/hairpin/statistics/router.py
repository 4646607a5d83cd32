from typing import Annotated

from fastapi import APIRouter, Query

from hairpin.accounts.dependencies import CurrentUser
from hairpin.database import SessionDep
from hairpin.statistics import service
from hairpin.statistics.schemas import (
    PeriodQuery,
    RideRouteResponse,
    StatisticsQuery,
    StatisticsResponse,
)

router = APIRouter(prefix="/statistics", tags=["statistics"])


@router.get("")
def get_statistics(
    query: Annotated[StatisticsQuery, Query()], user: CurrentUser, session: SessionDep
) -> StatisticsResponse:
    """Counts the finished rides that started in the period, also those with missing points."""
    # One snapshot for all statements, so that `rides` and `buckets` agree during an upload.
    session.commit()
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    return service.calculate_statistics(session, owner_id=user.id, query=query)


@router.get("/routes")
def list_statistics_routes(
    query: Annotated[PeriodQuery, Query()], user: CurrentUser, session: SessionDep
) -> list[RideRouteResponse]:
    """The thumbnail routes of the period's rides, or of its MAX_STATISTICS_ROUTES longest."""
    return service.list_routes(session, owner_id=user.id, query=query)
