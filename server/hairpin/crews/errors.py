from http import HTTPStatus

from hairpin.errors import ApiError
from hairpin.limits.crews import MAX_CREW_MEMBERS, MAX_CREWS_PER_USER


class NotCrewMemberError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = "not_crew_member"
    message = "The user is not a member of the crew."


class NotCrewLeaderError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = "not_crew_leader"
    message = "The user is not the leader of the crew."


class RemovedFromCrewError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = "removed_from_crew"
    message = "The leader removed the user and has not allowed them back."


class LeaderCannotLeaveError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "leader_cannot_leave"
    message = "The leader must transfer the leadership or delete the crew."


class MemberNotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    code = "member_not_found"
    message = "userId is not an active member of the crew."


class CrewFullError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "crew_full"
    message = f"A crew can have at most {MAX_CREW_MEMBERS} members."


class TooManyCrewsError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "too_many_crews"
    message = f"A user can belong to at most {MAX_CREWS_PER_USER} crews."


class StartInPastError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "start_in_past"
    field = "startsAt"
    message = "startsAt must be in the future."


class ScheduleClosedError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "schedule_closed"
    message = "The schedule is cancelled or past."
