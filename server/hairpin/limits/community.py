from hairpin.limits import RateLimit

MAX_POST_TITLE_LENGTH = 80
MAX_POST_BODY_LENGTH = 5000
MAX_POST_PHOTOS = 10
MAX_COMMENT_LENGTH = 1000

MAX_POST_SEARCH_LENGTH = 50
# One search request reads at most this many posts; its cursor continues with older ones.
MAX_POSTS_PER_SEARCH_REQUEST = 5000

POST_WRITE_RATE = RateLimit("post_write", max_count=30, window_seconds=3600)
COMMENT_WRITE_RATE = RateLimit("comment_write", max_count=60, window_seconds=600)
# Reactions and saves, and undoing them.
POST_MARK_RATE = RateLimit("post_mark", max_count=120, window_seconds=60)
# Per client address, because guests search too.
POST_SEARCH_RATE = RateLimit("post_search", max_count=240, window_seconds=60)
