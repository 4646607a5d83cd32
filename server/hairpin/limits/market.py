from hairpin.limits import RateLimit

MIN_LISTING_PRICE_KRW = 1
MAX_LISTING_PRICE_KRW = 1_000_000_000
MAX_LISTING_MILEAGE_KM = 999_999
MIN_LISTING_YEAR = 1950
MAX_LISTING_PHOTOS = 10
MAX_LISTING_HISTORY_LENGTH = 1000
MAX_LISTING_DESCRIPTION_LENGTH = 3000
MAX_LISTINGS_PER_USER = 20

MAX_LISTING_SEARCH_LENGTH = 50
# One search request reads at most this many listings; its cursor continues with the next ones.
MAX_LISTINGS_PER_SEARCH_REQUEST = 5000
# Of the brands that only listings name, the filter offers this many.
MAX_UNCATALOGUED_BRANDS = 100

# Also bounds how often deleting and listing again returns a bike to the top.
LISTING_CREATE_RATE = RateLimit("listing_create", max_count=30, window_seconds=86_400)
LISTING_UPDATE_RATE = RateLimit("listing_update", max_count=60, window_seconds=3600)
# Per client address, because guests search too.
LISTING_SEARCH_RATE = RateLimit("listing_search", max_count=240, window_seconds=60)
