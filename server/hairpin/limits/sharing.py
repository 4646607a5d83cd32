from hairpin.limits import RateLimit

PRIVACY_ZONE_RADIUS_M = 400
MAX_PRIVACY_ZONE_OFFSET_M = 150
# No public line comes this close to a ride's start or end, or covers this much of either end.
ROUTE_TRIM_DISTANCE_M = 200
# A shorter public part has neither figures nor a route.
MIN_PUBLIC_DISTANCE_M = 1000
MAX_PUBLIC_THUMBNAIL_VERTICES = 96

# When a new zone touches more posts, the older ones show no route until the periodic job runs.
MAX_POSTS_REPUBLISHED_PER_REQUEST = 5

SHARE_PREVIEW_RATE = RateLimit("share_preview", max_count=120, window_seconds=600)
