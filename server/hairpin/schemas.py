"""The base of every request and response schema, and the field types they share."""

import re
import unicodedata
from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, BeforeValidator, ConfigDict
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

from hairpin.errors import FieldErrorCode

MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(3000, 1, 1, tzinfo=UTC)

LINE_BREAKS = re.compile(r"\r\n?|[\x85\u2028\u2029]")
# Control characters other than tab and line feed, zero-width spaces, the word joiner, and the
# bidirectional controls, which would reorder the text displayed after the value.
INVISIBLE_CHARACTERS = re.compile(
    r"[\x00-\x08\x0b-\x1f\x7f-\x9f\u200b\u200e\u200f\u2060\ufeff\u202a-\u202e\u2066-\u2069]"
)
# The Hangul fillers are letters that render as blanks.
WHITESPACE_RUNS = re.compile(r"[\s\u3164\uffa0]+")


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON and in query strings."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        # Any length constraint makes Pydantic refuse unpaired surrogates, which UTF-8 cannot hold.
        str_min_length=0,
        json_schema_serialization_defaults_required=True,
    )


class ErrorResponse(ApiModel):
    code: str
    message: str
    fields: dict[str, str]


def normalize_multiline_text(value: object) -> object:
    if not isinstance(value, str):
        return value
    text = INVISIBLE_CHARACTERS.sub("", LINE_BREAKS.sub("\n", value))
    return unicodedata.normalize("NFC", text).strip()


def normalize_single_line_text(value: object) -> object:
    text = normalize_multiline_text(value)
    return WHITESPACE_RUNS.sub(" ", text).strip() if isinstance(text, str) else text


def convert_to_utc(value: datetime) -> datetime:
    if not MIN_TIMESTAMP <= value < MAX_TIMESTAMP:
        raise PydanticCustomError(
            FieldErrorCode.OUT_OF_RANGE.value, "Timestamp must be between the years 1970 and 2999"
        )
    return value.astimezone(UTC)


# Trimmed NFC text. Lengths apply to the normalized value:
# `Annotated[SingleLineText, Field(min_length=1, max_length=MAX_TITLE_LENGTH)]`.
SingleLineText = Annotated[str, BeforeValidator(normalize_single_line_text)]
MultilineText = Annotated[str, BeforeValidator(normalize_multiline_text)]
Timestamp = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
