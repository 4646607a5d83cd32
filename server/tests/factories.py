"""Factories that every domain uses. A domain's own are in tests/<domain>/factories.py.

A factory commits, so that the application's connections see the row.
"""

from dataclasses import dataclass
from uuid import uuid4

from fastapi.testclient import TestClient

from hairpin.accounts.models import User


@dataclass
class Rider:
    """A signed-in user; `client` sends the access token."""

    user: User
    client: TestClient
    access_token: str
    refresh_token: str

    @property
    def id(self):
        return self.user.id


def save(session, instance):
    session.add(instance)
    session.commit()
    return instance


def create_user(session, **overrides):
    defaults = {
        "nickname": "바람돌이",
        "email": f"{uuid4().hex}@example.com",
        "terms_version": "2027-01-01",
    }
    return save(session, User(**defaults | overrides))
