from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from hairpin.accounts.dependencies import CurrentUser
from hairpin.database import SessionDep
from hairpin.limits.moderation import BLOCK_RATE, REPORT_RATE
from hairpin.moderation import blocks, reports
from hairpin.moderation.schemas import BlockResponse, CreateReportRequest
from hairpin.pagination import Page, PageQuery
from hairpin.path_parameters import PathId
from hairpin.rate_limiter import RateLimiterDep

router = APIRouter(tags=["moderation"])


@router.post("/reports", status_code=HTTPStatus.NO_CONTENT)
def create_report(
    body: CreateReportRequest, user: CurrentUser, session: SessionDep, rate_limiter: RateLimiterDep
) -> None:
    """A rider's first report of the content counts; a repeated one changes nothing."""
    rate_limiter.consume(REPORT_RATE, user.id)
    reports.create_report(session, reporter_id=user.id, request=body)


@router.get("/blocks")
def list_blocks(
    user: CurrentUser, session: SessionDep, query: Annotated[PageQuery, Query()]
) -> Page[BlockResponse]:
    """Most recently blocked first."""
    return blocks.list_blocks(session, blocker_id=user.id, query=query)


@router.put("/blocks/{id}", status_code=HTTPStatus.NO_CONTENT)
def block_rider(
    rider_id: PathId, user: CurrentUser, session: SessionDep, rate_limiter: RateLimiterDep
) -> None:
    rate_limiter.consume(BLOCK_RATE, user.id)
    blocks.create_block(session, blocker_id=user.id, blocked_id=rider_id)


@router.delete("/blocks/{id}", status_code=HTTPStatus.NO_CONTENT)
def unblock_rider(rider_id: PathId, user: CurrentUser, session: SessionDep) -> None:
    blocks.delete_block(session, blocker_id=user.id, blocked_id=rider_id)
