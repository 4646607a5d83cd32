"""The demo riders. dev/README.md lists their logins."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.orm import Session

from dev.server.seed.photos import seed_photo
from hairpin.accounts.models import User
from hairpin.accounts.service import create_email_user, create_phone_user
from hairpin.clock import get_current_time
from hairpin.config import Settings
from hairpin.regions import Region

PASSWORD = "hairpin-demo"


@dataclass(frozen=True)
class DemoRider:
    name: str
    nickname: str
    region: Region
    account_age_days: int
    phone_number: str | None = None


DEMO_RIDERS = [
    DemoRider("minjun", "새벽바리 민준", Region.SEOUL, 640),
    DemoRider("seoyeon", "서연라이드", Region.GYEONGGI, 580),
    DemoRider("jiho", "한계령지호", Region.GANGWON, 520),
    DemoRider("haeun", "커브타는하은", Region.SEOUL, 470),
    DemoRider("doyun", "광안리 도윤", Region.BUSAN, 450),
    DemoRider("sua", "제주바람수아", Region.JEJU, 430),
    DemoRider("taeyang", "임도탐험가", Region.DAEJEON, 410),
    DemoRider("yuna", "바린이유나", Region.INCHEON, 400, phone_number="+821020000008"),
]
AVATAR_NAMES = {
    "minjun": "naked-blue-dusk",
    "seoyeon": "classic-white-dusk",
    "jiho": "adventure-orange-forest",
    "haeun": "scooter-teal-morning",
    "sua": "landscape-sunset",
}


def seed_riders(session: Session, settings: Settings) -> dict[str, User]:
    """Return the users by `DemoRider.name`, for the other domains' seeds."""
    return {rider.name: _create_user(session, settings, rider) for rider in DEMO_RIDERS}


def _create_user(session: Session, settings: Settings, rider: DemoRider) -> User:
    if rider.phone_number:
        user = create_phone_user(session, phone_number=rider.phone_number, nickname=rider.nickname)
    else:
        email = f"{rider.name}@example.com"
        user = create_email_user(
            session, settings, email=email, password=PASSWORD, nickname=rider.nickname
        )
    user.region = rider.region
    if avatar_name := AVATAR_NAMES.get(rider.name):
        user.avatar = seed_photo(session, settings, owner_id=user.id, name=avatar_name)
    user.created_at = get_current_time() - timedelta(days=rider.account_age_days)
    return user
