"""Builds `GameView`, the reply for Home's cards and for a game's This round tab."""

from dataclasses import dataclass
from datetime import datetime

from stillin.games.access import create_game_not_found_error
from stillin.games.loading import get_rules
from stillin.games.overviews import GameOverview, load_overviews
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


def list_game_views(context: Context, user_id: str, game_id: str | None = None) -> list[GameView]:
    return [
        GameViewBuilder(
            each,
            context.calendars.get_calendar(context.db, each.game.season_id, each.season_revision),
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
    overview: GameOverview
    calendar: Calendar
    now: datetime

    def build_game(self) -> GameView:
        overview, game = self.overview, self.overview.game
        has_access = overview.member.has_access
        return GameView(
            id=game.id,
            name=game.name,
            state=game.state,
            season_id=game.season_id,
            is_sample_season=overview.is_sample_season,
            join_code=game.join_code if has_access else None,
            join_deadline=game.join_deadline,
            created_at=game.created_at,
            start_gameweek=game.start_gameweek,
            draw_rule=game.draw_rule,
            no_pick_rule=game.no_pick_rule,
            postpone_rule=game.postpone_rule,
            all_out_rule=game.all_out_rule,
            extra_lives=game.extra_lives,
            organiser_id=overview.organiser_id,
            organiser_name=overview.organiser_name,
            is_organiser_playing=overview.is_organiser_playing,
            player_count=overview.player_count,
            alive_count=overview.alive_count,
            end_reason=game.end_reason,
            end_note=game.end_note if has_access else None,
            winner_ids=overview.winner_ids or [],
            winner_names=overview.winner_names or [],
            announcement=game.announcement if has_access else None,
            announced_at=game.announced_at if has_access else None,
            rematch_game_id=game.rematch_game_id if has_access else None,
            me=self._build_membership(),
            next_round=self._build_next_round() if has_access else None,
            latest_round=self._build_latest_round() if has_access else None,
            repick=self._build_repick(),
            unsettled_gameweeks=sorted(overview.unsettled_gameweeks or []),
            pending_correction_gameweeks=sorted(overview.pending_correction_gameweeks or []),
        )

    def _build_membership(self) -> MembershipView:
        member = self.overview.member
        elimination_gameweek = None if member.is_out_by_organiser else member.eliminated_gameweek
        return MembershipView(
            member_id=member.id,
            role=member.role,
            is_playing=member.is_playing,
            status=member.status,
            status_reason=member.status_reason,
            is_out_by_organiser=member.is_out_by_organiser,
            eliminated_gameweek=member.eliminated_gameweek,
            elimination_pick=self._build_pick(elimination_gameweek),
            lives_left=self.overview.game.extra_lives - member.lives_lost,
            uses_plan_fallback=member.uses_plan_fallback,
            allows_organiser_picks=member.allows_organiser_picks,
        )

    def _build_next_round(self) -> NextRoundView | None:
        number = self.overview.game.pick_gameweek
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
        member, rules = self.overview.member, get_rules(self.overview.game)
        return create_own_pick_view(
            self.overview.picks[number],
            member.id,
            member.lives_lost,
            rules,
            self.calendar,
            self.now,
        )
