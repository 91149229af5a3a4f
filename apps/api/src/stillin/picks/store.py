"""Converts between `picks` rows and `rules.state.Pick`."""

from dataclasses import fields
from operator import attrgetter

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, ScalarSelect, cast, func, literal_column, select

from stillin.db.json_type import JsonText
from stillin.picks.models import PickRecord
from stillin.rules.state import Pick

PICK_FIELDS = tuple(field.name for field in fields(Pick))
# In the order of `Pick`'s fields, so that `Pick(*values)` builds one.
PICK_COLUMNS = tuple(PickRecord.__table__.c[name] for name in PICK_FIELDS)

# The fields that a lock or a settlement changes in nearly every pick.
PROGRESS_FIELDS = ("outcome", "verdict", "locked_at")

get_pick_values = attrgetter(*PICK_FIELDS)
get_choice_values = attrgetter(*(name for name in PICK_FIELDS if name not in PROGRESS_FIELDS))

PICKS_BY_GAMEWEEK = JsonText(TypeAdapter(dict[int, Pick]))


def select_member_picks(*conditions: ColumnElement[bool]) -> ScalarSelect[dict[int, Pick]]:
    """Select as one value, keyed by gameweek, the picks of the member that `conditions` match."""
    picks = func.json_object_agg(PickRecord.gameweek, literal_column(PickRecord.__tablename__))
    picks_or_empty = func.coalesce(picks, literal_column("'{}'"))
    return select(cast(picks_or_empty, PICKS_BY_GAMEWEEK)).where(*conditions).scalar_subquery()


def create_pick_row(game_id: str, member_id: str, pick: Pick) -> dict[str, object]:
    row = dict(zip(PICK_FIELDS, get_pick_values(pick), strict=True))
    return {"game_id": game_id, "member_id": member_id, **row}


def create_progress_row(member_id: str, pick: Pick) -> dict[str, object]:
    row = {name: getattr(pick, name) for name in PROGRESS_FIELDS}
    return {"member_id": member_id, "gameweek": pick.gameweek, **row}
