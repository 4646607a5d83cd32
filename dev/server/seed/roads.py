"""Roads between real places. `start_from` connects one to a rider's home."""

from dataclasses import dataclass, replace

from dev.server.seed.track_generator import Road, Waypoint


@dataclass(frozen=True)
class Tour:
    road: Road
    pause_count: int
    # Pairs of a title and a story.
    korean_texts: tuple[tuple[str, str], ...]
    english_texts: tuple[tuple[str, str], ...]


GURI = (37.5872, 127.1395, 22)
PALDANG = (37.5475, 127.2438, 30)
DUMULMEORI = (37.5448, 127.3235, 32)
DAESEONGRI = (37.6840, 127.3792, 45)
CHEONGPYEONG = (37.7356, 127.4266, 52)
YANGPYEONG = (37.4918, 127.4876, 42)
HONGCHEON = (37.6970, 127.8888, 135)

BUKHAN_RIVER = Tour(
    Road(
        (GURI, PALDANG, DUMULMEORI, (37.6105, 127.3520, 38), DAESEONGRI, CHEONGPYEONG), 68, 0.8, 0.1
    ),
    pause_count=1,
    korean_texts=(
        ("북한강 아침 라이딩", "물안개가 걷히기 전에 출발했다. 대성리까지 차가 거의 없었다."),
        ("두물머리 커피 한 잔", "연잎 핫도그 먹고 강 따라 청평까지. 바람이 딱 좋았다."),
    ),
    english_texts=(
        ("Bukhan river run", "Mist on the water until Daeseong-ri, and hardly a car in sight."),
        (
            "Coffee at Dumulmeori",
            "Stopped where the rivers meet, then followed the bank north.",
        ),
    ),
)
YANGPYEONG_PASSES = Tour(
    Road(
        (
            PALDANG,
            DUMULMEORI,
            (37.5205, 127.4560, 60),
            (37.5812, 127.4655, 520),
            (37.6765, 127.4945, 90),
            CHEONGPYEONG,
            DAESEONGRI,
            (37.6530, 127.2440, 110),
            GURI,
        ),
        66,
        1.0,
        0.07,
    ),
    pause_count=2,
    korean_texts=(
        ("유명산 한 바퀴", "선어치 고개 노면이 깨끗했다. 정상에서 잔치국수 한 그릇."),
        ("중미산 와인딩", "내리막 헤어핀에 모래가 조금 있었다. 다음엔 더 일찍 나가야지."),
    ),
    english_texts=(
        ("Yangpyeong passes", "Cold start, empty roads. The pass was dry all the way to the lake."),
        ("Over Yumyeongsan", "Some sand in the downhill hairpins. Noodles at the top, as always."),
    ),
)
NAMHANSANSEONG = Tour(
    Road(
        (
            (37.4705, 127.1270, 30),
            (37.4780, 127.1840, 340),
            (37.4560, 127.2480, 90),
            (37.4700, 127.3050, 35),
            (37.5210, 127.2790, 40),
            (37.5393, 127.2148, 28),
        ),
        55,
        1.0,
        0.18,
    ),
    pause_count=1,
    korean_texts=(("남한산성 넘어 팔당", "짧게 다녀오기 좋은 코스. 팔당호 노을이 좋았다."),),
    english_texts=(("Fortress road", "A short one over Namhansanseong, with sunset at Paldang."),),
)
EAST_COAST = Tour(
    Road(
        (
            PALDANG,
            YANGPYEONG,
            (37.5540, 127.7120, 130),
            HONGCHEON,
            (38.0695, 128.1707, 205),
            (38.0975, 128.4065, 920),
            (38.0754, 128.6190, 15),
            (38.2070, 128.5918, 8),
        ),
        76,
        0.9,
        0.04,
    ),
    pause_count=3,
    korean_texts=(("한계령 넘어 속초", "한계령 정상은 생각보다 추웠다. 도착하자마자 물회부터."),),
    english_texts=(("To the east coast", "Clouds on Hangyeryeong, then sunshine down to Sokcho."),),
)
# The same tour, joined at Hongcheon.
HANGYERYEONG = replace(
    EAST_COAST, road=replace(EAST_COAST.road, waypoints=EAST_COAST.road.waypoints[3:])
)
CHUNCHEON_LAKES = Tour(
    Road(
        (
            (37.9290, 127.6900, 85),
            (37.9700, 127.6690, 110),
            (38.0560, 127.6600, 115),
            (38.1060, 127.7080, 110),
            (38.0430, 127.8050, 300),
            (37.9450, 127.7900, 100),
        ),
        64,
        1.0,
        0.06,
    ),
    pause_count=1,
    korean_texts=(("춘천호 따라 화천까지", "호수에 산이 그대로 비쳤다. 돌아오는 길에 막국수."),),
    english_texts=(("Chuncheon lakes", "Still water all the way to Hwacheon."),),
)
BUSAN_COAST = Tour(
    Road(
        (
            (35.1690, 129.1600, 12),
            (35.1830, 129.1950, 30),
            (35.2440, 129.2170, 25),
            (35.3220, 129.2560, 12),
            (35.3620, 129.3450, 15),
        ),
        58,
        0.6,
        0.25,
    ),
    pause_count=1,
    korean_texts=(("기장 해안도로", "송정 지나 간절곶까지. 바닷바람이 세서 천천히 달렸다."),),
    english_texts=(("Coast road to Ganjeolgot", "Strong wind off the sea past Songjeong."),),
)
JEJU_HIGHLANDS = Tour(
    Road(
        (
            (33.4400, 126.4900, 350),
            (33.3580, 126.4625, 1100),
            (33.2620, 126.4300, 180),
            (33.2700, 126.5700, 120),
            (33.3850, 126.6200, 750),
            (33.4500, 126.5550, 330),
        ),
        58,
        1.0,
        0.05,
    ),
    pause_count=2,
    korean_texts=(("1100고지 넘어 서귀포", "고지에는 안개, 서귀포에는 햇살. 숲터널로 돌아왔다."),),
    english_texts=(("Around Hallasan", "Fog at 1,100 m and sunshine in Seogwipo."),),
)
DAECHEONG_LAKE = Tour(
    Road(
        (
            (36.4480, 127.4300, 45),
            (36.4770, 127.4810, 90),
            (36.5170, 127.4950, 95),
            (36.4450, 127.5800, 120),
            (36.3500, 127.5400, 110),
            (36.3420, 127.4700, 95),
        ),
        56,
        1.0,
        0.06,
    ),
    pause_count=1,
    korean_texts=(("대청호 한 바퀴", "피반령 대신 호반길로. 임도 입구도 하나 봐 뒀다."),),
    english_texts=(
        ("Daecheong lake loop", "Quiet lakeside bends, and a forest trail for next time."),
    ),
)
GANGHWA_ISLAND = Tour(
    Road(
        (
            (37.5600, 126.6700, 12),
            (37.6330, 126.5400, 10),
            (37.5950, 126.4600, 8),
            (37.6450, 126.3900, 15),
            (37.7470, 126.4850, 25),
        ),
        54,
        0.7,
        0.2,
    ),
    pause_count=1,
    korean_texts=(("강화도 노을 라이딩", "초지대교 건너 동막해변까지. 코너가 조금씩 편해진다."),),
    english_texts=(("Sunset on Ganghwa", "Over Choji bridge to the mudflats at Dongmak."),),
)


def start_from(home: Waypoint, road: Road) -> Road:
    return replace(road, waypoints=(home, *road.waypoints))


def build_commute_road(home: Waypoint, workplace: Waypoint) -> Road:
    """Two right-angle turns, as on a city's grid."""
    middle_lat = (home[0] + workplace[0]) / 2
    turns = ((middle_lat, home[1], home[2]), (middle_lat, workplace[1], workplace[2]))
    return Road((home, *turns, workplace), cruise_speed_kmh=50, curviness=0.4, stops_per_km=0.4)
