from typing import Annotated

import pytest
from fastapi import APIRouter, Query
from fastapi.testclient import TestClient
from pydantic import Field
from sqlalchemy import select

from hairpin.accounts.dependencies import OptionalUserId
from hairpin.accounts.models import User
from hairpin.admin import AdminKeyRequired
from hairpin.database import SessionDep
from hairpin.errors import ForbiddenError
from hairpin.main import create_app
from hairpin.pagination import Page, PageQuery, fetch_page
from hairpin.schemas import ApiModel, MultilineText, SingleLineText, Timestamp

sample_router = APIRouter(prefix="/samples")


class Sample(ApiModel):
    short_title: Annotated[SingleLineText, Field(min_length=2, max_length=5)]
    story: MultilineText = ""
    speeds: list[Annotated[float, Field(ge=0, le=300)]] = Field(default=[], max_length=3)
    started_at: Timestamp | None = None


@sample_router.post("/echo")
def echo_sample(body: Sample) -> Sample:
    return body


@sample_router.post("/users")
def add_user(session: SessionDep, email: str | None = None, refuse: bool = False) -> None:
    session.add(User(nickname="sample", email=email, terms_version="1"))
    if refuse:
        session.flush()
        raise ForbiddenError


@sample_router.get("/users")
def list_users(session: SessionDep, query: Annotated[PageQuery, Query()]) -> Page[str]:
    page = fetch_page(session, select(User), order_by=[User.created_at, User.id], query=query)
    return page.to_page(lambda user: user.nickname)


@sample_router.get("/viewer")
def get_viewer(viewer_id: OptionalUserId) -> str | None:
    return viewer_id and str(viewer_id)


@sample_router.get("/admin", dependencies=[AdminKeyRequired])
def get_admin_status() -> bool:
    return True


@pytest.fixture
def create_sample_client(settings, session):
    """Creates the client of an application that also serves the sample routes."""

    def create(**overrides):
        app = create_app(settings.model_copy(update=overrides), sms_gateway=None, mailer=None)
        app.include_router(sample_router)
        return TestClient(app, raise_server_exceptions=False)

    return create


@pytest.fixture
def sample_client(create_sample_client):
    with create_sample_client() as client:
        yield client
