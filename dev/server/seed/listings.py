"""The demo riders' bikes for sale."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.server.seed.maintenance import build_service_records
from dev.server.seed.photos import list_demo_photo_names, seed_photo
from hairpin.accounts.models import User
from hairpin.catalog.models import Brand, CatalogModel
from hairpin.clock import get_current_time
from hairpin.config import Settings
from hairpin.market.models import AccidentDeclaration, Listing
from hairpin.market.schemas import CreateListingRequest
from hairpin.market.service import create_listing
from hairpin.regions import Region

LISTING_INTERVAL = timedelta(hours=13)


@dataclass(frozen=True)
class DemoListing:
    seller: str
    brand: str
    model: str
    year: int
    mileage_km: int
    price_krw: int
    photo_prefix: str
    description: str
    maintenance_notes: str = ""
    accident_history: str = ""


# Newest first.
DEMO_LISTINGS = [
    DemoListing(
        "haeun", "Yamaha", "MT-07", 2021, 18_200, 7_400_000, "naked-blue",
        "오빠가 타던 바이크를 대신 올려요. 주말 투어만 다녔고 지하 주차장에 보관했어요.\n"
        "엔진 가드와 USB 충전 포트가 달려 있고, 스페어 키도 함께 드려요.",
        "17,500km 엔진오일·필터 교환\n15,000km 앞뒤 타이어 교체\n12,000km 체인·스프로킷 교체",
    ),
    DemoListing(
        "yuna", "Honda", "CB300R", 2022, 6_900, 4_650_000, "naked-red",
        "가볍고 발이 잘 닿아서 입문용으로 좋아요. 주말에 부평역 근처에서 볼 수 있어요.",
        "6,000km 정기 점검, 배터리는 지난달에 바꿨어요.",
    ),
    DemoListing(
        "seoyeon", "Kawasaki", "Z900", 2021, 24_100, 8_900_000, "naked-green",
        "스포츠 바이크로 정착해서 내놓아요. 순정 머플러도 가지고 있어요.",
        "24,000km 밸브 간극 점검, 냉각수와 브레이크액 교환",
        "주차장에서 왼쪽으로 넘어져 클러치 레버와 엔진 커버를 순정으로 바꿨어요.",
    ),
    DemoListing(
        "minjun", "Vespa", "Primavera 125", 2021, 8_300, 3_400_000, "scooter-teal",
        "동네 마실용으로만 탔어요. 탑박스와 윈드스크린 포함이에요.",
        "8,000km 구동 벨트 교체",
    ),
    DemoListing(
        "jiho", "KTM", "890 Adventure", 2022, 31_500, 13_500_000, "adventure-orange",
        "알루미늄 3박스와 열선 그립이 달려 있어요. 바로 투어를 떠날 수 있는 상태예요.",
        "공식 센터에서만 정비했고 내역서가 모두 있어요.",
    ),
    DemoListing(
        "doyun", "Harley-Davidson", "Iron 883", 2020, 12_700, 12_800_000, "cruiser-red",
        "순정 그대로이고 정기 검사도 마쳤어요. 광안리에서 볼 수 있어요.",
    ),
    DemoListing(
        "sua", "Royal Enfield", "Classic 350", 2022, 9_800, 3_900_000, "classic-white",
        "커버를 씌워 보관해서 녹이 없어요. 육지로 탁송할 수 있어요.",
        "3,000km마다 엔진오일을 갈았어요.",
    ),
    DemoListing(
        "taeyang", "Beta", "Xtrainer 300", 2021, 2_100, 6_200_000, "offroad-orange",
        "등록이 안 되는 경기용이라 트럭으로 가져가셔야 해요.",
        "80시간째에 피스톤과 링을 교체했어요.",
        "임도에서 넘어져 오른쪽 라디에이터를 교체했어요.",
    ),
    DemoListing(
        "seoyeon", "Yamaha", "YZF-R3", 2021, 14_600, 4_800_000, "sport-red",
        "서킷은 타지 않았어요. 탱크 패드와 리어 스탠드를 함께 드려요.",
        "14,000km 브레이크 패드 교체",
    ),
    DemoListing(
        "jiho", "Honda", "Gold Wing", 2018, 52_000, 23_500_000, "touring-white",
        "아버지가 장거리 투어에만 쓰셨어요. 앞뒤 블랙박스가 있어요.",
        "50,000km 정기 점검, 타이어는 80% 남았어요.",
    ),
    DemoListing(
        "haeun", "대림", "시티100", 1998, 41_000, 650_000, "classic-red",
        "직접 복원한 올드 바이크예요. 킥 한 번에 시동이 걸려요.",
        "기화기 오버홀, 시트 새로 씌움",
    ),
]  # fmt: skip


def seed_listings(session: Session, settings: Settings, riders: dict[str, User]) -> None:
    for index, demo in enumerate(DEMO_LISTINGS):
        seller = riders[demo.seller]
        request = _build_request(session, settings, seller, demo)
        create_listing(session, seller_id=seller.id, request=request)
        listing = session.get_one(Listing, request.id)
        listing.created_at = get_current_time() - (index + 0.2) * LISTING_INTERVAL
        listing.updated_at = listing.created_at
        if not demo.maintenance_notes:
            listing.service_records = build_service_records(demo.mileage_km)


def _build_request(
    session: Session, settings: Settings, seller: User, demo: DemoListing
) -> CreateListingRequest:
    """Links the catalogue model of the same name. Without one, the model is free text."""
    model_id = session.scalar(
        select(CatalogModel.id)
        .join(Brand)
        .where(Brand.name == demo.brand, CatalogModel.name == demo.model)
    )
    photos = [
        seed_photo(session, settings, owner_id=seller.id, name=name)
        for name in list_demo_photo_names(demo.photo_prefix)
    ]
    return CreateListingRequest(
        id=uuid4(),
        photo_ids=[photo.id for photo in photos],
        model_id=model_id,
        brand=demo.brand,
        model_text=demo.model,
        year=demo.year,
        mileage_km=demo.mileage_km,
        price_krw=demo.price_krw,
        region=seller.region or Region.SEOUL,
        accident_declaration=(
            AccidentDeclaration.REPAIRED if demo.accident_history else AccidentDeclaration.NONE
        ),
        accident_history=demo.accident_history,
        maintenance_notes=demo.maintenance_notes,
        description=demo.description,
    )
