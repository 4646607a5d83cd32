from hairpin.limits import RateLimit

EXPORT_LINK_LIFETIME_SECONDS = 300

RIDE_EXPORT_LINK_RATE = RateLimit("ride_export_link", max_count=60, window_seconds=3600)
ACCOUNT_EXPORT_LINK_RATE = RateLimit("account_export_link", max_count=5, window_seconds=3600)
# Twice the links, because a browser may request a link again when it starts the download.
RIDE_DOWNLOAD_RATE = RateLimit("ride_download", max_count=120, window_seconds=3600)
ACCOUNT_DOWNLOAD_RATE = RateLimit("account_download", max_count=10, window_seconds=3600)
