// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const LIMITS = {
  "CODE_RATE_PER_ADDRESS": {
    "maxCount": 30,
    "windowSeconds": 3600
  },
  "CODE_RATE_PER_RECIPIENT": {
    "maxCount": 10,
    "windowSeconds": 86400
  },
  "CODE_RESEND_RATE": {
    "maxCount": 1,
    "windowSeconds": 30
  },
  "DEFAULT_PAGE_SIZE": 20,
  "MAX_CURSOR_LENGTH": 1024,
  "MAX_EMAIL_LENGTH": 254,
  "MAX_NICKNAME_LENGTH": 20,
  "MAX_PAGE_SIZE": 100,
  "MAX_PASSWORD_LENGTH": 128,
  "MAX_PHONE_NUMBER_LENGTH": 32,
  "MAX_REFRESH_TOKEN_LENGTH": 128,
  "MAX_REPORTED_FIELD_ERRORS": 20,
  "MAX_REQUEST_BODY_BYTES": 1048576,
  "MAX_VERIFICATION_ATTEMPTS": 5,
  "MIN_NICKNAME_LENGTH": 2,
  "MIN_PASSWORD_LENGTH": 8,
  "REFRESH_TOKEN_IDLE_DAYS": 180,
  "SIGN_IN_RATE_PER_ADDRESS": {
    "maxCount": 100,
    "windowSeconds": 900
  },
  "SIGN_IN_RATE_PER_EMAIL": {
    "maxCount": 10,
    "windowSeconds": 900
  },
  "SIGN_UP_RATE_PER_ADDRESS": {
    "maxCount": 20,
    "windowSeconds": 3600
  },
  "VERIFICATION_CODE_LENGTH": 6,
  "VERIFICATION_CODE_LIFETIME_SECONDS": 600,
  "VERIFICATION_CODE_RESEND_SECONDS": 30
} as const;
