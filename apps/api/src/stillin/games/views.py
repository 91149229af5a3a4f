"""Builds `GameView`, the reply for Home's cards and for a game's This round tab."""

from dataclasses import dataclass
from datetime import datetime

from stillin.games.access import create_game_not_found_error
from stillin.games.loading import GameRow, get_rules
from stillin.games.overviews import load_overviews
from stillin.games.schemas import (
    GameView,
    LatestRoundView,
    MembershipView,
    NextRoundView,
    RepickView,
)
from stillin.picks.schemas import OwnPickView
from stillin.picks.views import create_own_pick_view
from stillin.rounds.schemas import RoundState
from stillin.rules.calendar import Calendar
from stillin.runtime import Context
from stillin.seasons.views import is_gameweek_overdue

FIELDS_HIDDEN_WHEN_REMOVED = (
    "join_code",
    "end_note",
    "announcement",
    "announced_at",
    "rematch_game_id",
    "next_round",
    "latest_round",
)


def list_game_views(context: Context, user_id: str, game_id: str | None = None) -> list[GameView]:
    return [
        GameViewBuilder(
            each,
            context.calendars.get_calendar(context.db, each.season_id, each.revision),
            context.clock.now(),
        ).build_game()
        for each in load_overviews(context, user_id, game_id)
    ]


def get_game_view(context: Context, user_id: str, game_id: str) -> GameView:
    views = list_game_views(context, user_id, game_id)
    if not views:
        raise create_game_not_found_error()
    return views[0]


@dataclass(frozen=True)
class GameViewBuilder:
    # A row of `SELECT_OVERVIEWS`.
    overview: GameRow
    calendar: Calendar
    now: datetime

    def build_game(self) -> GameView:
        overview, columns = self.overview, self.overview._asdict()
        values = columns | {
            "winner_ids": overview.winner_ids or [],
            "winner_names": overview.winner_names or [],
            "me": self._build_membership(columns),
            "next_round": self._build_next_round(),
            "latest_round": self._build_latest_round(),
            "repick": self._build_repick(),
            "unsettled_gameweeks": sorted(overview.unsettled_gameweeks or []),
            "pending_correction_gameweeks": sorted(overview.pending_correction_gameweeks or []),
        }
        if not overview.has_access:
            values |= dict.fromkeys(FIELDS_HIDDEN_WHEN_REMOVED)
        return GameView.model_validate(values)

    def _build_membership(self, columns: dict[str, object]) -> MembershipView:
        overview = self.overview
        gameweek = None if overview.is_out_by_organiser else overview.eliminated_gameweek
        values = columns | {
            "elimination_pick": self._build_pick(gameweek),
            "lives_left": overview.extra_lives - overview.lives_lost,
        }
        return MembershipView.model_validate(values)

    def _build_next_round(self) -> NextRoundView | None:
        number = self.overview.pick_gameweek
        if number is None:
            return None
        gameweek = self.calendar.gameweeks[number]
        return NextRoundView(
            gameweek=number,
            round_number=self.overview.played_count + 1,
            lock_at=gameweek.lock_at,
            previous_lock_at=gameweek.previous_lock_at,
            picked_count=self.overview.picked_count,
            my_pick=self._build_pick(number),
        )

    def _build_latest_round(self) -> LatestRoundView | None:
        number = self.overview.latest_gameweek
        if number is None:
            return None
        state = RoundState.SETTLED
        if number == self.overview.latest_void_gameweek:
            state = RoundState.VOID
        elif number in (self.overview.unsettled_gameweeks or []):
            state = RoundState.LOCKED
        return LatestRoundView(
            gameweek=number,
            round_number=self.overview.played_count,
            state=state,
            is_overdue=any(
                is_gameweek_overdue(self.calendar.gameweeks[unsettled], self.now)
                for unsettled in self.overview.unsettled_gameweeks or []
            ),
            my_pick=self._build_pick(number),
        )

    def _build_repick(self) -> RepickView | None:
        for number, pick in sorted(self.overview.picks.items()):
            closes_at = pick.repick_closes_at
            if closes_at and self.now < closes_at and (view := self._build_pick(number)):
                return RepickView(
                    gameweek=number,
                    closes_at=closes_at,
                    has_repicked=not pick.is_postponed,
                    my_pick=view,
                )
        return None

    def _build_pick(self, number: int | None) -> OwnPickView | None:
        if number not in self.overview.picks:
            return None
        overview = self.overview
        return create_own_pick_view(
            overview.picks[number],
            overview.member_id,
            overview.lives_lost,
            get_rules(overview),
            self.calendar,
            self.now,
        )
