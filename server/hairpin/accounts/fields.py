"""Request field types that normalize what people type, so that one identity has one spelling."""

import unicodedata
from typing import Annotated

import phonenumbers
from email_validator import validate_email
from pydantic import AfterValidator, BeforeValidator, Field

from hairpin.limits import accounts as limits
from hairpin.schemas import SingleLineText, normalize_single_line_text

PHONE_REGION = "KR"


def normalize_email(value: str) -> str:
    address = validate_email(value, check_deliverability=False, allow_smtputf8=False)
    return f"{address.local_part}@{address.ascii_domain}".lower()


def normalize_phone_number(value: str) -> str:
    """Return E.164. Other countries are refused, because SMS to them invites toll fraud."""
    try:
        number = phonenumbers.parse(value, PHONE_REGION)
    except phonenumbers.NumberParseException as error:
        raise ValueError("must be a phone number, such as 010-1234-5678") from error
    is_mobile = phonenumbers.number_type(number) == phonenumbers.PhoneNumberType.MOBILE
    if not is_mobile or not phonenumbers.is_valid_number_for_region(number, PHONE_REGION):
        raise ValueError("must be a Korean mobile number, such as 010-1234-5678")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def normalize_password(value: object) -> object:
    return unicodedata.normalize("NFC", value) if isinstance(value, str) else value


def normalize_code(value: object) -> object:
    text = normalize_single_line_text(value)
    return text.replace(" ", "") if isinstance(text, str) else text


Email = Annotated[
    SingleLineText, Field(max_length=limits.MAX_EMAIL_LENGTH), AfterValidator(normalize_email)
]
PhoneNumber = Annotated[
    SingleLineText,
    Field(max_length=limits.MAX_PHONE_NUMBER_LENGTH),
    AfterValidator(normalize_phone_number),
]
Nickname = Annotated[
    SingleLineText,
    Field(min_length=limits.MIN_NICKNAME_LENGTH, max_length=limits.MAX_NICKNAME_LENGTH),
]
Password = Annotated[
    str,
    Field(min_length=1, max_length=limits.MAX_PASSWORD_LENGTH),
    BeforeValidator(normalize_password),
]
NewPassword = Annotated[
    str,
    Field(min_length=limits.MIN_PASSWORD_LENGTH, max_length=limits.MAX_PASSWORD_LENGTH),
    BeforeValidator(normalize_password),
]
Code = Annotated[
    str,
    Field(pattern=rf"^[0-9]{{{limits.VERIFICATION_CODE_LENGTH}}}$"),
    BeforeValidator(normalize_code),
]
