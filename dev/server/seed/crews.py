"""Demo crews with their members, schedules and chat."""

from dataclasses import dataclass, field
from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from hairpin.accounts.models import User
from hairpin.clock import get_current_time
from hairpin.crews import membership, schedules, service
from hairpin.crews.message_model import CrewMessage
from hairpin.crews.models import Attendance, AttendanceStatus, Crew, CrewMember, CrewStyle, Schedule
from hairpin.crews.schemas import CreateCrewRequest, CreateScheduleRequest
from hairpin.regions import Region

KOREA = ZoneInfo("Asia/Seoul")
SATURDAY = 5
MESSAGE_INTERVAL = timedelta(minutes=3)
UNREAD_COUNT = 3
# The members' answers to a schedule, in joining order.
ANSWERS = ["going", "going", "maybe", "going", "no", "going"]


@dataclass(frozen=True)
class DemoSchedule:
    # 0 is the coming Saturday.
    week_offset: int
    start_time: time
    title: str
    meet_point: str
    note: str = ""
    is_cancelled: bool = False


@dataclass(frozen=True)
class DemoCrew:
    name: str
    region: Region
    style: CrewStyle
    description: str
    # The leader is first.
    members: list[str]
    schedules: list[DemoSchedule] = field(default_factory=list)
    chat: list[tuple[str, str]] = field(default_factory=list)


DEMO_CREWS = [
    DemoCrew(
        "제주 해안도로 마실단",
        Region.JEJU,
        CrewStyle.CASUAL,
        "애월에서 성산까지 바다 보면서 천천히 달려요. 스쿠터도, 여행 온 라이더도 환영해요.",
        ["sua", "doyun"],
    ),
    DemoCrew(
        "인제 트랙데이",
        Region.GANGWON,
        CrewStyle.TRACK,
        "한 달에 한 번 스포츠 주행을 같이 예약하고 용달을 나눠요. 슈트와 라이선스가 필요해요.",
        ["jiho", "seoyeon", "doyun"],
    ),
    DemoCrew(
        "충청 임도 탐사대",
        Region.DAEJEON,
        CrewStyle.OFFROAD,
        "출입이 허용된 비포장길만 다녀요. 넘어지면 같이 세워 드립니다.",
        ["taeyang", "jiho"],
    ),
    DemoCrew(
        "부산 갈매기 라이더스",
        Region.BUSAN,
        CrewStyle.TOURING,
        "기장, 밀양댐, 남해까지 당일 투어를 다녀요. 배기량 상관없이 안전 장비만 챙겨 오세요.",
        ["doyun", "sua", "taeyang", "haeun"],
    ),
    DemoCrew(
        "서울 바출 모임",
        Region.SEOUL,
        CrewStyle.COMMUTE,
        "바이크로 출퇴근하는 사람들이 노면 상태와 주차 정보를 나눠요.",
        ["haeun", "minjun", "yuna"],
        chat=[
            ("yuna", "성수역 근처에 이륜차 받아 주는 주차장 있을까요?"),
            ("haeun", "공영주차장 입구 옆에 전용 구역이 있어요. 8시 전에는 자리 있어요."),
            ("yuna", "감사합니다! 내일 가 볼게요."),
        ],
    ),
    DemoCrew(
        "한강 투어러즈",
        Region.SEOUL,
        CrewStyle.TOURING,
        "토요일 아침에 모여 양평, 가평, 춘천을 다녀와요. 추월 없이 가장 느린 사람에게 맞춰요.",
        ["minjun", "seoyeon", "jiho", "haeun", "yuna", "taeyang"],
        [
            DemoSchedule(-2, time(8), "유명산 커피 바리", "양수역 앞"),
            DemoSchedule(2, time(7), "속초 1박 2일", "구리 한강시민공원", is_cancelled=True),
            DemoSchedule(1, time(8, 30), "춘천 닭갈비 투어", "구리 한강시민공원"),
            DemoSchedule(
                0,
                time(9),
                "청평호 한 바퀴와 점심",
                "양평 만남의 광장",
                "6번 국도, 북한강로, 호명산, 청평호 순서로 약 140 km예요.\n"
                "기름은 가득 채워 오세요. 점심은 설악면 막국수!",
            ),
        ],
        [
            ("seoyeon", "토요일 예보 보니까 비 소식은 없네요."),
            ("jiho", "고개 북쪽 그늘에 어제 모래가 많았어요."),
            ("jiho", "올라갈 때는 강변길로 가면 어떨까요?"),
            ("minjun", "좋아요. 코스 메모에 넣어 뒀어요."),
            ("yuna", "그룹 라이딩은 처음인데, 주유는 하고 가면 되죠?"),
            ("minjun", "네! 다음 주유소가 90 km 뒤에 있어요."),
            ("haeun", "제가 맨 뒤에서 갈게요. 천천히 오세요!"),
        ],
    ),
]


def seed_crews(session: Session, riders: dict[str, User]) -> None:
    for demo in DEMO_CREWS:
        members = [riders[name] for name in demo.members]
        request = CreateCrewRequest.model_validate(demo)
        crew = service.create_crew(session, leader_id=members[0].id, request=request)
        for member in members[1:]:
            membership.join_crew(session, crew_id=crew.id, user_id=member.id)
        for demo_schedule in demo.schedules:
            _create_schedule(session, crew, members, demo_schedule)
        _append_chat(session, crew, [(riders[name], text) for name, text in demo.chat])
        for index, member in enumerate(members):
            row = session.get_one(CrewMember, (crew.id, member.id))
            row.joined_at = get_current_time() - timedelta(days=300 - 41 * index)
            row.last_read_seq = max(0, crew.last_seq - UNREAD_COUNT)


def _create_schedule(session: Session, crew: Crew, members: list[User], demo: DemoSchedule) -> None:
    today = get_current_time().astimezone(KOREA).date()
    saturday = today + timedelta(days=(SATURDAY - today.weekday()) % 7 or 7)
    starts_at = datetime.combine(
        saturday + timedelta(weeks=demo.week_offset), demo.start_time, KOREA
    )
    request = CreateScheduleRequest(
        title=demo.title, starts_at=starts_at, meet_point=demo.meet_point, note=demo.note
    )
    if demo.week_offset < 0:
        # The service refuses a start in the past.
        schedule = Schedule(crew_id=crew.id, **dict(request))
        session.add(schedule)
    else:
        schedule = schedules.create_schedule(
            session, crew_id=crew.id, leader_id=crew.leader_id, request=request
        )
    session.flush()
    session.add_all(
        Attendance(
            schedule_id=schedule.id,
            crew_id=crew.id,
            user_id=member.id,
            status=AttendanceStatus(answer),
        )
        for member, answer in zip(
            members[: len(members) - abs(demo.week_offset)], ANSWERS, strict=False
        )
    )
    if demo.is_cancelled:
        schedules.cancel_schedule(session, schedule_id=schedule.id, leader_id=crew.leader_id)


def _append_chat(session: Session, crew: Crew, chat: list[tuple[User, str]]) -> None:
    """Moves the schedule notices to yesterday, and ends the chat a few minutes ago."""
    for notice in session.scalars(select(CrewMessage).filter_by(crew_id=crew.id)):
        notice.sent_at -= timedelta(days=1)
    for index, (author, text) in enumerate(chat):
        crew.last_seq += 1
        crew.last_sent_at = get_current_time() - MESSAGE_INTERVAL * (len(chat) - index)
        session.add(
            CrewMessage(
                crew_id=crew.id,
                seq=crew.last_seq,
                author_id=author.id,
                text=text,
                sent_at=crew.last_sent_at,
            )
        )
