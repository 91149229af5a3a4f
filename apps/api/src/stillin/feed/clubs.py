"""The bundled clubs: display names, shirts and the spellings that other data sources use."""

from collections.abc import Mapping
from functools import cache
from pathlib import Path

from pydantic import BaseModel, ConfigDict, TypeAdapter

from stillin.seasons.models import Shirt

SEED_DIRECTORY = Path(__file__).resolve().parents[3] / "seed"


class Club(BaseModel):
    model_config = ConfigDict(frozen=True)

    # The feed's `code`, which is also the team's id in the API.
    code: int
    name: str
    short_name: str
    shirt: Shirt
    aliases: tuple[str, ...]


@cache
def load_clubs() -> Mapping[int, Club]:
    """Return the bundled clubs, keyed by code."""
    clubs = TypeAdapter(list[Club]).validate_json((SEED_DIRECTORY / "clubs.json").read_bytes())
    return {club.code: club for club in clubs}


def find_club_by_name(name: str) -> Club | None:
    """Return the club with `name` as its name or an alias, ignoring case and extra whitespace."""
    return _index_clubs_by_name().get(_normalise_name(name))


@cache
def _index_clubs_by_name() -> Mapping[str, Club]:
    clubs = load_clubs().values()
    return {_normalise_name(name): club for club in clubs for name in (club.name, *club.aliases)}


def _normalise_name(name: str) -> str:
    return " ".join(name.split()).casefold()
