"""The community: the posts of posts.toml, with seeded random reactions and saves."""

import tomllib
from datetime import timedelta
from pathlib import Path
from typing import Any
from uuid import uuid4

import numpy as np
from sqlalchemy.orm import Session

from dev.server.seed.photos import seed_photo
from hairpin.accounts.models import User
from hairpin.clock import get_current_time
from hairpin.community.marks import save_post, set_reaction
from hairpin.community.models import Comment, Post, ReactionType, update_comment_count
from hairpin.community.posts import create_post
from hairpin.community.schemas import CreatePostRequest
from hairpin.config import Settings

POSTS_PATH = Path(__file__).with_suffix(".toml")
COMMENT_INTERVAL = timedelta(minutes=23)
SAVE_PROBABILITY = 0.25
REACTION_PROBABILITIES = {
    ReactionType.LIKE: 0.7,
    ReactionType.RIDE_ON: 0.4,
    ReactionType.HELPFUL: 0.3,
}


def seed_posts(session: Session, settings: Settings, riders: dict[str, User]) -> None:
    rng = np.random.default_rng(0)
    for entry in tomllib.loads(POSTS_PATH.read_text(encoding="utf-8"))["posts"]:
        post = _create_post(session, settings, entry, author=riders[entry["author"]])
        for index, (name, body) in enumerate(entry.get("comments", []), start=1):
            created_at = post.created_at + index * COMMENT_INTERVAL
            session.add(
                Comment(
                    post_id=post.id, author_id=riders[name].id, body=body, created_at=created_at
                )
            )
        update_comment_count(session, post_id=post.id)
        for rider in riders.values():
            if rider.id != post.author_id:
                _mark_post(session, post, rider, rng)


def _create_post(
    session: Session, settings: Settings, entry: dict[str, Any], *, author: User
) -> Post:
    photos = [
        seed_photo(session, settings, owner_id=author.id, name=name)
        for name in entry.get("photos", [])
    ]
    request = CreatePostRequest.model_validate(
        entry | {"id": uuid4(), "photo_ids": [photo.id for photo in photos]}
    )
    post = create_post(session, author_id=author.id, request=request)
    post.created_at = get_current_time() - timedelta(hours=entry["age_hours"])
    return post


def _mark_post(session: Session, post: Post, rider: User, rng: np.random.Generator) -> None:
    for reaction_type, probability in REACTION_PROBABILITIES.items():
        if rng.random() < probability:
            set_reaction(
                session, user_id=rider.id, post_id=post.id, reaction_type=reaction_type, is_set=True
            )
    if rng.random() < SAVE_PROBABILITY:
        save_post(session, user_id=rider.id, post_id=post.id)
