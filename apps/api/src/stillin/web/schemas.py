"""Base classes and field types for the API's schemas."""

import unicodedata
from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel

MAX_INTEGER = 999_999_999
# Controls, lone surrogates, and the directional overrides that could reorder adjacent text.
FORBIDDEN_CATEGORIES = {"Cc", "Cs"}
FORBIDDEN_BIDI_CLASSES = {"LRO", "RLO", "LRE", "RLE", "PDF", "LRI", "RLI", "FSI", "PDI"}


class RequestSchema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, populate_by_name=True)


class ResponseSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


def normalise_line(value: object) -> object:
    """Collapse white space and compose accents. Refuse control characters."""
    if not isinstance(value, str):
        return value
    visible = "".join(
        character
        for character in value
        if unicodedata.bidirectional(character) not in FORBIDDEN_BIDI_CLASSES
    )
    line = unicodedata.normalize("NFC", " ".join(visible.split()))
    categories = {unicodedata.category(character) for character in line}
    if categories & FORBIDDEN_CATEGORIES:
        raise ValueError("text must not contain control characters or lone surrogates")
    return "" if categories <= {"Cf", "Zs"} else line


def normalise_paragraphs(value: object) -> object:
    """Apply `normalise_line` to each line, and use LF line ends."""
    if not isinstance(value, str):
        return value
    return "\n".join(str(normalise_line(line)) for line in value.splitlines()).strip()


def convert_to_utc(value: datetime) -> datetime:
    if not 2000 <= value.year <= 2200:
        raise ValueError("year must be between 2000 and 2200")
    return value.astimezone(UTC)


# Put these last in `Annotated`, so that length limits apply to the normalised text.
SINGLE_LINE = BeforeValidator(normalise_line)
MULTI_LINE = BeforeValidator(normalise_paragraphs)

DisplayName = Annotated[str, Field(min_length=2, max_length=24), SINGLE_LINE]
Instant = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
# An id or a gameweek number in a JSON body, and in a query string.
BodyInteger = Annotated[int, Field(strict=True, ge=1, le=MAX_INTEGER)]
QueryInteger = Annotated[int, Field(ge=1, le=MAX_INTEGER)]
