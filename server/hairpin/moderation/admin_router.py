from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path, Query

from hairpin.admin import AdminKeyRequired
from hairpin.database import SessionDep
from hairpin.moderation import review
from hairpin.moderation.models import ContentType, ModerationState
from hairpin.moderation.schemas import RemoveContentRequest, ReportedContentResponse
from hairpin.pagination import Page, PageQuery
from hairpin.path_parameters import PathId
from hairpin.use_cases.suspend_account import set_suspension

router = APIRouter(prefix="/admin", tags=["admin"], dependencies=[AdminKeyRequired])

PathContentType = Annotated[ContentType, Path(alias="type")]


@router.get("/reports")
def list_reported_content(
    session: SessionDep, query: Annotated[PageQuery, Query()]
) -> Page[ReportedContentResponse]:
    """Content with unreviewed reports, longest waiting first."""
    return review.list_reported_content(session, query=query)


@router.post("/content/{type}/{id}/restore", status_code=HTTPStatus.NO_CONTENT)
def restore_content(content_type: PathContentType, content_id: PathId, session: SessionDep) -> None:
    """Makes the content visible and dismisses its reports."""
    review.review_content(
        session,
        content_type=content_type,
        content_id=content_id,
        state=ModerationState.VISIBLE,
        reason=None,
    )


@router.post("/content/{type}/{id}/remove", status_code=HTTPStatus.NO_CONTENT)
def remove_content(
    content_type: PathContentType,
    content_id: PathId,
    body: RemoveContentRequest,
    session: SessionDep,
) -> None:
    """Leaves the content to its author alone and closes its reports."""
    review.review_content(
        session,
        content_type=content_type,
        content_id=content_id,
        state=ModerationState.REMOVED,
        reason=body.reason,
    )


@router.put("/users/{id}/suspension", status_code=HTTPStatus.NO_CONTENT)
def suspend_user(user_id: PathId, session: SessionDep) -> None:
    """Ends the user's sessions, refuses sign-in and takes their content out of view."""
    set_suspension(session, user_id=user_id, is_suspended=True)


@router.delete("/users/{id}/suspension", status_code=HTTPStatus.NO_CONTENT)
def unsuspend_user(user_id: PathId, session: SessionDep) -> None:
    set_suspension(session, user_id=user_id, is_suspended=False)
