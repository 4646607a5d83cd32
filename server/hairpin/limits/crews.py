from hairpin.limits import RateLimit

MAX_CREW_NAME_LENGTH = 30
MAX_CREW_DESCRIPTION_LENGTH = 1000
MAX_CREW_MEMBERS = 500
MAX_CREWS_PER_USER = 20
MAX_CREW_SEARCH_LENGTH = 200

MAX_MESSAGE_LENGTH = 2000
MESSAGE_PAGE_SIZE = 50
MAX_UNREAD_COUNT = 100
# Fits MAX_MESSAGE_LENGTH emoji that are escaped as JSON surrogate pairs.
MAX_SOCKET_PAYLOAD_LENGTH = 32 * 1024

MAX_SCHEDULE_TITLE_LENGTH = 60
MAX_MEET_POINT_LENGTH = 100
MAX_SCHEDULE_NOTE_LENGTH = 1000
# A schedule stays upcoming this long after it starts, so that a late rider still finds it.
SCHEDULE_GRACE_HOURS = 2

MESSAGE_RATE = RateLimit("crew_message", max_count=20, window_seconds=10)
CREW_CREATION_RATE = RateLimit("crew_creation", max_count=10, window_seconds=24 * 3600)
CREW_JOIN_RATE = RateLimit("crew_join", max_count=60, window_seconds=3600)
SCHEDULE_CHANGE_RATE = RateLimit("schedule_change", max_count=60, window_seconds=3600)
ATTENDANCE_RATE = RateLimit("attendance", max_count=30, window_seconds=60)
