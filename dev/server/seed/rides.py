"""The demo riders' vehicles and rides, uploaded through the services that the API uses."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

import numpy as np
from sqlalchemy.orm import Session

from dev.server.seed.garages import DEMO_GARAGES, DemoGarage
from dev.server.seed.roads import build_commute_road, start_from
from dev.server.seed.track_generator import calculate_figures, generate_track
from dev.server.seed.vehicles import seed_vehicle
from hairpin.accounts.models import User
from hairpin.clock import get_current_time
from hairpin.garage.models import Vehicle, VehicleKind
from hairpin.rides import service, upload
from hairpin.rides.models import Ride, RideState
from hairpin.rides.points import convert_to_datetime
from hairpin.rides.schemas import FinishRideRequest, SaveRideRequest, UpdateRideRequest
from hairpin.rides.track import Track

SEOUL = ZoneInfo("Asia/Seoul")
HISTORY_DAYS = 425
POINT_INTERVAL_SECONDS = 3
SATURDAY = 5


@dataclass(frozen=True)
class RidePlan:
    track: Track
    vehicle: Vehicle
    title: str | None
    story: str | None = None


@dataclass(frozen=True)
class SeededGarage:
    owned_vehicles: list[Vehicle]
    interested_vehicles: list[Vehicle]
    # Oldest first. Tours have a title, and commutes have no story.
    rides: list[Ride]


def seed_garages(session: Session, riders: dict[str, User]) -> dict[str, SeededGarage]:
    """Return the garages by `DemoRider.name`, for the other domains' seeds."""
    rng = np.random.default_rng(2027)
    return {
        name: _seed_garage(session, user, DEMO_GARAGES[name], rng) for name, user in riders.items()
    }


def upload_track(session: Session, *, vehicle: Vehicle, track: Track) -> Ride:
    """Store `track` as a finished ride, as a phone that was offline does."""
    owner_id, ride_id = vehicle.owner_id, uuid4()
    figures = calculate_figures(track)
    save_request = SaveRideRequest(
        vehicle_id=vehicle.id,
        vehicle_name=vehicle.name,
        state=RideState.FINISHED,
        started_at=convert_to_datetime(int(track["time_ms"][0])),
    )
    finish_request = FinishRideRequest(
        ended_at=convert_to_datetime(int(track["time_ms"][-1])),
        distance_m=figures.distance_m,
        moving_seconds=figures.moving_seconds,
        max_speed_kmh=figures.max_speed_kmh,
        point_count=len(track),
    )
    upload.save_ride(session, owner_id=owner_id, ride_id=ride_id, request=save_request)
    upload.add_points(session, owner_id=owner_id, ride_id=ride_id, points=track)
    return upload.finish_ride(session, owner_id=owner_id, ride_id=ride_id, request=finish_request)[
        0
    ]


def _seed_garage(
    session: Session, user: User, garage: DemoGarage, rng: np.random.Generator
) -> SeededGarage:
    owned = [seed_vehicle(session, user, item, VehicleKind.OWNED) for item in garage.owned]
    interested = [
        seed_vehicle(session, user, item, VehicleKind.INTERESTED) for item in garage.interested
    ]
    today = get_current_time().astimezone(SEOUL).replace(hour=0, minute=0, second=0, microsecond=0)
    history_days = min(HISTORY_DAYS, (today - user.created_at).days)
    past_days = [today - timedelta(days=count) for count in range(1, history_days)]
    plans = [
        *_plan_tours(garage, owned[0], past_days, rng),
        *_plan_commutes(garage, owned[-1], past_days, rng),
    ]
    plans.sort(key=lambda plan: plan.track["time_ms"][0])

    rides = [_create_ride(session, plan) for plan in plans]
    # The latest ride still offers to add its distance to the mileage.
    for ride in rides[:-1]:
        service.confirm_mileage(session, owner_id=user.id, ride_id=ride.id)
    return SeededGarage(owned, interested, rides)


def _create_ride(session: Session, plan: RidePlan) -> Ride:
    ride = upload_track(session, vehicle=plan.vehicle, track=plan.track)
    request = UpdateRideRequest(title=plan.title, story=plan.story)
    return service.update_ride(session, owner_id=ride.owner_id, ride_id=ride.id, request=request)


def _plan_tours(
    garage: DemoGarage, vehicle: Vehicle, past_days: list[datetime], rng: np.random.Generator
) -> list[RidePlan]:
    weekend_days = [day for day in past_days if day.weekday() >= SATURDAY]
    plans = []
    for index, day in enumerate(_select_days(weekend_days, garage.tour_count)):
        tour = garage.tours[index % len(garage.tours)]
        texts = tour.english_texts if index % 4 == 1 else tour.korean_texts
        title, story = texts[rng.integers(len(texts))]
        track = generate_track(
            start_from(garage.home, tour.road),
            started_at=day + timedelta(hours=rng.uniform(6.5, 10)),
            rng=rng,
            interval_seconds=POINT_INTERVAL_SECONDS,
            pause_count=tour.pause_count,
        )
        # Older repeats of a tour would repeat its story.
        has_story = index <= 2 * len(garage.tours)
        plans.append(RidePlan(track, vehicle, title, story if has_story else None))
    return plans


def _plan_commutes(
    garage: DemoGarage, vehicle: Vehicle, past_days: list[datetime], rng: np.random.Generator
) -> list[RidePlan]:
    weekdays = [day for day in past_days if day.weekday() < SATURDAY]
    road = build_commute_road(garage.home, garage.workplace)
    plans = []
    for day in _select_days(weekdays[: 3 * garage.commute_day_count], garage.commute_day_count):
        for hour, title, is_reversed in ((7.8, None, False), (18.4, "퇴근길", True)):
            track = generate_track(
                road,
                started_at=day + timedelta(hours=hour + rng.uniform(0, 0.7)),
                rng=rng,
                interval_seconds=POINT_INTERVAL_SECONDS,
                is_reversed=is_reversed,
            )
            plans.append(RidePlan(track, vehicle, title))
    return plans


def _select_days(days: list[datetime], count: int) -> list[datetime]:
    """Return `count` distinct days that span `days`, denser at its start."""
    offsets = np.linspace(0, 1, count) ** 2 * (len(days) - count)
    return [days[index + int(offset)] for index, offset in enumerate(offsets)]
