"""The schema of the feed's two JSON documents. Unknown fields are ignored."""

import json
import unicodedata
from datetime import UTC, datetime
from typing import Annotated, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    Field,
    StrictBool,
    TypeAdapter,
    ValidationError,
)

from stillin.feed.source import FeedError

T = TypeVar("T")

FeedId = Annotated[int, Field(strict=True, ge=0, lt=2**31)]
GameweekNumber = Annotated[int, Field(strict=True, ge=1, le=99)]
Goals = Annotated[int, Field(strict=True, ge=0, le=99)]
Kickoff = Annotated[
    AwareDatetime, Field(ge=datetime(1992, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC))
]


def _normalise_name(value: str) -> str:
    name = " ".join(value.split())
    if not name or any(unicodedata.category(character) == "Cc" for character in name):
        raise ValueError("the name is empty or contains a control character")
    return name


Name = Annotated[str, Field(max_length=60), AfterValidator(_normalise_name)]


class TeamEntry(BaseModel):
    id: FeedId
    code: FeedId
    name: Name
    short_name: Name


class TeamsDocument(BaseModel):
    teams: Annotated[list[TeamEntry], Field(min_length=2, max_length=40)]


class FixtureEntry(BaseModel):
    id: FeedId
    event: GameweekNumber | None
    kickoff_time: Kickoff | None
    team_h: FeedId
    team_a: FeedId
    team_h_score: Goals | None
    team_a_score: Goals | None
    started: StrictBool | None
    finished_provisional: StrictBool
    finished: StrictBool


TEAMS_ADAPTER = TypeAdapter(TeamsDocument)
FIXTURES_ADAPTER = TypeAdapter(Annotated[list[FixtureEntry], Field(fail_fast=True)])


def parse_teams(content: bytes) -> list[TeamEntry]:
    return _parse_document("teams", content, TEAMS_ADAPTER).teams


def parse_fixtures(content: bytes) -> list[FixtureEntry]:
    return _parse_document("fixtures", content, FIXTURES_ADAPTER)


def _parse_document(name: str, content: bytes, adapter: TypeAdapter[T]) -> T:
    if content.lstrip().startswith(b"<"):
        raise FeedError(f"The {name} document is an HTML page, not JSON.")
    try:
        return adapter.validate_python(json.loads(content))
    except ValidationError as error:
        detail = error.errors()[0]
        path = ".".join(str(part) for part in detail["loc"]) or "the top level"
        message = f"The {name} document is not in the feed's format at {path}: {detail['msg']}."
        raise FeedError(message) from error
    except (ValueError, RecursionError) as error:
        raise FeedError(f"The {name} document is invalid JSON: {error}.") from error
