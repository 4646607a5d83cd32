from hairpin.limits import RateLimit

MIN_NICKNAME_LENGTH = 2
MAX_NICKNAME_LENGTH = 20
MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
MAX_EMAIL_LENGTH = 254
MAX_PHONE_NUMBER_LENGTH = 32
MAX_REFRESH_TOKEN_LENGTH = 128

REFRESH_TOKEN_IDLE_DAYS = 180

VERIFICATION_CODE_LENGTH = 6
VERIFICATION_CODE_LIFETIME_SECONDS = 10 * 60
VERIFICATION_CODE_RESEND_SECONDS = 30
MAX_VERIFICATION_ATTEMPTS = 5

SIGN_IN_RATE_PER_EMAIL = RateLimit("sign_in_email", max_count=10, window_seconds=15 * 60)
# Mobile carriers put many subscribers behind one address, so the per-address limits are wider.
SIGN_IN_RATE_PER_ADDRESS = RateLimit("sign_in_address", max_count=100, window_seconds=15 * 60)
SIGN_UP_RATE_PER_ADDRESS = RateLimit("sign_up_address", max_count=20, window_seconds=3600)
CODE_RESEND_RATE = RateLimit(
    "code_resend", max_count=1, window_seconds=VERIFICATION_CODE_RESEND_SECONDS
)
CODE_RATE_PER_RECIPIENT = RateLimit("code_recipient", max_count=10, window_seconds=24 * 3600)
CODE_RATE_PER_ADDRESS = RateLimit("code_address", max_count=30, window_seconds=3600)
# Confirmations of a signed-in user's password, for a password change or account deletion.
PASSWORD_CHECK_RATE = RateLimit("password_check", max_count=10, window_seconds=15 * 60)
PROFILE_UPDATE_RATE = RateLimit("profile_update", max_count=30, window_seconds=3600)
