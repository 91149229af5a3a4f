"""Converts between `picks` rows and `rules.state.Pick`."""

from dataclasses import fields
from operator import attrgetter

from sqlalchemy import select

from stillin.picks.models import PickRecord
from stillin.rules.state import Pick

PICK_FIELDS = tuple(field.name for field in fields(Pick))
# In the order of `Pick`'s fields, so that `Pick(*values)` builds one.
PICK_COLUMNS = tuple(PickRecord.__table__.c[name] for name in PICK_FIELDS)

get_pick_values = attrgetter(*PICK_FIELDS)

SELECT_MEMBER_PICKS = select(PickRecord.member_id, *PICK_COLUMNS)


def create_pick_row(game_id: str, member_id: str, pick: Pick) -> dict[str, object]:
    row = dict(zip(PICK_FIELDS, get_pick_values(pick), strict=True))
    return {"game_id": game_id, "member_id": member_id, **row}
