from pydantic import Field

from stillin.games.schemas import GameBasics
from stillin.rules.starting import JoinRefusal


class InviteView(GameBasics):
    join_code: str
    refusal: JoinRefusal | None = Field(description="The error code that accepting would give.")
    game_id: str | None = Field(description="Set only for an existing member.")
