from datetime import timedelta
from uuid import UUID

from hairpin.clock import get_current_time
from hairpin.crews.message_model import CrewMessage
from hairpin.crews.models import Crew

CREW_FIELDS = {
    "name": "한강 투어",
    "region": "seoul",
    "style": "touring",
    "description": "주말 투어",
}


def create_crew(leader, *members, **overrides):
    """Return the crew's id."""
    response = leader.client.post("/crews", json=CREW_FIELDS | overrides)
    crew_id = response.raise_for_status().json()["id"]
    for member in members:
        member.client.put(f"/crews/{crew_id}/membership").raise_for_status()
    return crew_id


def build_schedule_fields(**overrides):
    starts_at = (get_current_time() + timedelta(days=2)).isoformat()
    return {
        "title": "양평",
        "startsAt": starts_at,
        "meetPoint": "만남의 광장",
        "note": "",
    } | overrides


def create_schedule(leader, crew_id, **overrides):
    body = build_schedule_fields(**overrides)
    return leader.client.post(f"/crews/{crew_id}/schedules", json=body).raise_for_status().json()


def insert_messages(session, crew_id, author, message_count):
    """Append messages that share one timestamp, without the rate limit."""
    crew = session.get_one(Crew, UUID(crew_id), populate_existing=True)
    crew.last_sent_at = get_current_time()
    for _ in range(message_count):
        crew.last_seq += 1
        session.add(
            CrewMessage(
                crew_id=crew.id,
                author_id=author.id,
                seq=crew.last_seq,
                text=f"message {crew.last_seq}",
                sent_at=crew.last_sent_at,
            )
        )
    session.commit()


def list_messages(rider, crew_id, **parameters):
    response = rider.client.get(f"/crews/{crew_id}/messages", params=parameters)
    return response.raise_for_status().json()


def get_error(response):
    return response.status_code, response.json()["code"]
