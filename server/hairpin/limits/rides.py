from hairpin.limits import RateLimit

MAX_RIDE_TITLE_LENGTH = 80
MAX_RIDE_STORY_LENGTH = 5000
MAX_RIDE_DISTANCE_M = 100_000_000
MAX_RIDE_SPEED_KMH = 2000

# 138 hours at one point a second.
MAX_RIDE_POINTS = 500_000
MAX_POINTS_PER_BATCH = 2000
MAX_POINTS_PER_PAGE = 5000
MAX_REPORTED_MISSING_RANGES = 100

MAX_ROUTE_VERTICES = 2000
MAX_THUMBNAIL_VERTICES = 64
MAX_SPEED_PROFILE_SAMPLES = 120

# Counts state updates and deletions, the two requests that add a row for a new id.
RIDE_WRITE_RATE = RateLimit("ride_write", max_count=2000, window_seconds=3600)

MIN_CROP_POINTS = 2
RIDE_CROP_RATE = RateLimit("ride_crop", max_count=120, window_seconds=3600)
