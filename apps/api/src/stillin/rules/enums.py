from enum import StrEnum


class GameState(StrEnum):
    OPEN = "open"
    ACTIVE = "active"
    FINISHED = "finished"
    CANCELLED = "cancelled"


LIVE_STATES = (GameState.OPEN, GameState.ACTIVE)


class EndReason(StrEnum):
    LAST_STANDING = "lastStanding"
    ALL_OUT = "allOut"
    SEASON_END = "seasonEnd"
    TOO_FEW_PLAYERS = "tooFewPlayers"
    ORGANISER = "organiser"
    NO_ORGANISER = "noOrganiser"


class DrawRule(StrEnum):
    ELIMINATE = "eliminate"
    SURVIVE = "survive"


class NoPickRule(StrEnum):
    ELIMINATE = "eliminate"
    AUTO_ASSIGN = "autoAssignFirstAvailable"


class PostponeRule(StrEnum):
    SURVIVE = "survive"
    ELIMINATE = "eliminate"
    REPICK = "repick"


class AllOutRule(StrEnum):
    SHARED_WIN = "sharedWin"
    REINSTATE_ALL = "reinstateAll"


class Role(StrEnum):
    ORGANISER = "organiser"
    PLAYER = "player"


class MemberStatus(StrEnum):
    ALIVE = "alive"
    ELIMINATED = "eliminated"
    REMOVED = "removed"
    WINNER = "winner"


class FixtureStatus(StrEnum):
    SCHEDULED = "scheduled"
    LIVE = "live"
    FINISHED = "finished"
    POSTPONED = "postponed"


class PickSource(StrEnum):
    USER = "user"
    AUTO = "auto"
    REPICK = "repick"
    PLAN = "plan"


class Outcome(StrEnum):
    PENDING = "pending"
    WIN = "win"
    DRAW = "draw"
    LOSS = "loss"
    POSTPONED = "postponed"
    VOID = "void"


class Absence(StrEnum):
    """Why a member has no team in a locked round."""

    BYE = "bye"
    MISSED = "missed"


class Verdict(StrEnum):
    """The effect of a round on a member. `allOut` means that the all-out rule kept them in."""

    THROUGH = "through"
    LIFE_LOST = "lifeLost"
    OUT = "out"
    ALL_OUT = "allOut"


class Ineligibility(StrEnum):
    """Why a team cannot be picked."""

    USED = "used"
    NO_FIXTURE = "noFixture"
    POSTPONED = "postponed"
    KICKED_OFF = "kickedOff"
    KICKOFF_TOO_SOON = "kickoffTooSoon"
