"""Creates and loads a rider's privacy zones."""

import math
import secrets
from dataclasses import dataclass
from uuid import UUID

import numpy as np
from sqlalchemy import select
from sqlalchemy.orm import Session

from hairpin.limits.sharing import (
    MAX_PRIVACY_ZONE_OFFSET_M,
    PRIVACY_ZONE_RADIUS_M,
    ROUTE_TRIM_DISTANCE_M,
)
from hairpin.rides.track import Track
from hairpin.sharing.endpoints import find_endpoints
from hairpin.sharing.geometry import CUT_RADIUS_M, Positions, convert_metres_to_degrees
from hairpin.sharing.models import PrivacyZone

# A zone contains the whole circle of ROUTE_TRIM_DISTANCE_M around an endpoint this near its centre.
ZONE_REUSE_DISTANCE_M = PRIVACY_ZONE_RADIUS_M - ROUTE_TRIM_DISTANCE_M


@dataclass(frozen=True)
class Bounds:
    min_lat: float
    min_lng: float
    max_lat: float
    max_lng: float


def calculate_bounds(positions: Positions, *, margin_m: float = 0) -> Bounds:
    margin = convert_metres_to_degrees(margin_m, lat=np.abs(positions[:, 0]).max())
    return Bounds(
        *(positions.min(axis=0) - margin).tolist(), *(positions.max(axis=0) + margin).tolist()
    )


def calculate_reach_bounds(positions: Positions) -> Bounds:
    """Return bounds that contain everything within a zone's radius of `positions`."""
    return calculate_bounds(positions, margin_m=1.1 * CUT_RADIUS_M)


def load_zone_centers(session: Session, *, owner_id: UUID, bounds: Bounds) -> Positions:
    rows = session.execute(
        select(PrivacyZone.lat, PrivacyZone.lng).where(
            PrivacyZone.owner_id == owner_id,
            PrivacyZone.lat.between(bounds.min_lat, bounds.max_lat),
            PrivacyZone.lng.between(bounds.min_lng, bounds.max_lng),
        )
    )
    return np.array([tuple(row) for row in rows]).reshape(-1, 2)


def create_missing_zones(session: Session, *, owner_id: UUID, track: Track) -> list[Positions]:
    """Cover each endpoint of `track`, and return the new centres. The caller locks the owner."""
    new_centers = []
    for endpoint in find_endpoints(track):
        bounds = calculate_reach_bounds(endpoint[np.newaxis])
        if not is_covered(endpoint, load_zone_centers(session, owner_id=owner_id, bounds=bounds)):
            center = generate_zone_center(endpoint)
            lat, lng = center.tolist()
            session.add(PrivacyZone(owner_id=owner_id, lat=lat, lng=lng))
            new_centers.append(center)
    return new_centers


def is_covered(endpoint: Positions, zone_centers: Positions) -> bool:
    offsets_m = (zone_centers - endpoint) / convert_metres_to_degrees(1, lat=endpoint[0])
    return bool((np.linalg.norm(offsets_m, axis=1) <= ZONE_REUSE_DISTANCE_M).any())


def generate_zone_center(endpoint: Positions) -> Positions:
    """Return an unpredictable position, uniform in the disc of MAX_PRIVACY_ZONE_OFFSET_M."""
    generator = secrets.SystemRandom()
    # Area grows with the square of the radius.
    offset_m = MAX_PRIVACY_ZONE_OFFSET_M * math.sqrt(generator.random())
    bearing = generator.uniform(0, math.tau)
    direction = np.array([math.cos(bearing), math.sin(bearing)])
    center: Positions = endpoint + direction * convert_metres_to_degrees(offset_m, lat=endpoint[0])
    return center
