from hairpin.limits import RateLimit

MAX_PHOTO_BYTES = 10 * 1024 * 1024
MAX_PHOTO_PIXELS = 25_000_000
MAX_PHOTO_SIDE_PX = 2048
MAX_PHOTO_THUMBNAIL_SIDE_PX = 720
MAX_RIDE_PHOTOS = 10

PHOTO_UPLOAD_RATE = RateLimit("photo_upload", max_count=600, window_seconds=3600)
