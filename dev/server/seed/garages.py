"""Each demo rider's bikes, home and habits, by `DemoRider.name`."""

from dataclasses import dataclass

from dev.server.seed import roads
from dev.server.seed.roads import Tour
from dev.server.seed.track_generator import Waypoint
from hairpin.motorcycle_categories import MotorcycleCategory as Category


@dataclass(frozen=True)
class DemoVehicle:
    brand: str
    model: str
    category: Category
    year: int
    displacement_cc: int
    # The odometer before the first demo ride.
    mileage_km: int = 0


@dataclass(frozen=True)
class DemoGarage:
    # Tours use the first vehicle, and commutes the last.
    owned: tuple[DemoVehicle, ...]
    interested: tuple[DemoVehicle, ...]
    home: Waypoint
    workplace: Waypoint
    tours: tuple[Tour, ...]
    tour_count: int
    commute_day_count: int


CAPITAL_AREA_TOURS = (roads.YANGPYEONG_PASSES, roads.BUKHAN_RIVER, roads.NAMHANSANSEONG)

DEMO_GARAGES = {
    "minjun": DemoGarage(
        owned=(
            DemoVehicle("Yamaha", "MT-07", Category.NAKED, 2023, 689, 9_400),
            DemoVehicle("Honda", "PCX", Category.SCOOTER, 2022, 125, 14_200),
        ),
        interested=(
            DemoVehicle("Triumph", "Street Triple RS", Category.NAKED, 2024, 765),
            DemoVehicle("BMW", "F 900 GS", Category.ADVENTURE, 2024, 895),
            DemoVehicle("Honda", "CB650R", Category.NAKED, 2024, 649),
            DemoVehicle("Kawasaki", "Z650RS", Category.CLASSIC, 2024, 649),
        ),
        home=(37.5447, 127.0557, 18),
        workplace=(37.4020, 127.1086, 52),
        tours=(*CAPITAL_AREA_TOURS, *CAPITAL_AREA_TOURS, roads.EAST_COAST),
        tour_count=24,
        commute_day_count=10,
    ),
    "seoyeon": DemoGarage(
        owned=(DemoVehicle("Kawasaki", "Ninja 400", Category.SPORT, 2022, 399, 11_300),),
        interested=(DemoVehicle("Aprilia", "RS 660", Category.SPORT, 2024, 659),),
        home=(37.6030, 127.1290, 30),
        workplace=(37.5133, 127.1001, 20),
        tours=CAPITAL_AREA_TOURS,
        tour_count=7,
        commute_day_count=2,
    ),
    "jiho": DemoGarage(
        owned=(DemoVehicle("BMW", "R 1250 GS", Category.ADVENTURE, 2021, 1254, 38_600),),
        interested=(DemoVehicle("Honda", "Gold Wing Tour DCT", Category.TOURING, 2024, 1833),),
        home=(37.8560, 127.7480, 95),
        workplace=(37.6970, 127.8888, 135),
        tours=(roads.HANGYERYEONG, roads.CHUNCHEON_LAKES),
        tour_count=6,
        commute_day_count=1,
    ),
    "haeun": DemoGarage(
        owned=(DemoVehicle("Honda", "Super Cub 110", Category.CLASSIC, 2023, 109, 5_100),),
        interested=(DemoVehicle("Honda", "CT125 Hunter Cub", Category.CLASSIC, 2024, 124),),
        home=(37.5894, 127.0167, 35),
        workplace=(37.5563, 126.9236, 24),
        tours=(roads.NAMHANSANSEONG, roads.BUKHAN_RIVER),
        tour_count=4,
        commute_day_count=3,
    ),
    "doyun": DemoGarage(
        owned=(DemoVehicle("Honda", "Rebel 500", Category.CRUISER, 2022, 471, 16_800),),
        interested=(DemoVehicle("Harley-Davidson", "Nightster", Category.CRUISER, 2023, 975),),
        home=(35.1600, 129.1120, 14),
        workplace=(35.2100, 129.0780, 20),
        tours=(roads.BUSAN_COAST,),
        tour_count=4,
        commute_day_count=2,
    ),
    "sua": DemoGarage(
        owned=(DemoVehicle("Royal Enfield", "Classic 350", Category.CLASSIC, 2023, 349, 6_700),),
        interested=(),
        home=(33.4850, 126.4810, 70),
        workplace=(33.4560, 126.5680, 340),
        tours=(roads.JEJU_HIGHLANDS,),
        tour_count=4,
        commute_day_count=2,
    ),
    "taeyang": DemoGarage(
        owned=(DemoVehicle("Honda", "CRF300L", Category.OFFROAD, 2022, 286, 8_900),),
        interested=(DemoVehicle("Yamaha", "Tenere 700", Category.ADVENTURE, 2024, 689),),
        home=(36.3550, 127.3800, 50),
        workplace=(36.4250, 127.3920, 48),
        tours=(roads.DAECHEONG_LAKE,),
        tour_count=4,
        commute_day_count=1,
    ),
    "yuna": DemoGarage(
        owned=(DemoVehicle("Honda", "CB125R", Category.NAKED, 2024, 125, 600),),
        interested=(DemoVehicle("Yamaha", "MT-03", Category.NAKED, 2024, 321),),
        home=(37.4920, 126.7240, 20),
        workplace=(37.4100, 126.6780, 15),
        tours=(roads.GANGHWA_ISLAND,),
        tour_count=3,
        commute_day_count=2,
    ),
}
