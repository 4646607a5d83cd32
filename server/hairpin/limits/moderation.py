from hairpin.limits import RateLimit

REPORTS_TO_HIDE_CONTENT = 5

REPORT_RATE = RateLimit("report", max_count=30, window_seconds=3600)
BLOCK_RATE = RateLimit("block", max_count=60, window_seconds=3600)
