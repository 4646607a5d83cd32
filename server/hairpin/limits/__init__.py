"""Limits, one module per domain.

Every upper-case constant is exported under `x-limits` in the OpenAPI file, where the app's forms
read it, so a name must be unique across the modules.
"""

from dataclasses import dataclass


@dataclass(frozen=True)
class RateLimit:
    """At most `max_count` hits in the `window_seconds` after the first. `name` keys the counter."""

    name: str
    max_count: int
    window_seconds: int
