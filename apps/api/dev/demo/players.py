"""Joins and picks for simulated players, through the game's own rules."""

from collections.abc import Collection, Iterable, Mapping
from datetime import datetime
from random import Random

from sqlalchemy import select

from dev.demo.users import get_or_create_user
from stillin.games.models import GameRecord, MemberRecord
from stillin.games.progress import change_game
from stillin.rules.calendar import Calendar
from stillin.rules.eligibility import list_eligible_options
from stillin.rules.picking import place_pick
from stillin.rules.state import Game
from stillin.runtime import Context


def add_players(context: Context, record: GameRecord, names: Iterable[str]) -> None:
    for name in names:
        user_id = get_or_create_user(context, name).id
        context.db.add(
            MemberRecord(game_id=record.id, user_id=user_id, joined_at=context.clock.now())
        )


def place_picks(
    context: Context, record: GameRecord, preferences: Mapping[str, Collection[int]]
) -> None:
    """Pick for each alive member in `preferences` who has not, from their team ids if possible."""
    is_guest = (MemberRecord.game_id == record.id) & MemberRecord.guest_name.is_not(None)
    guest_ids = set(context.db.scalars(select(MemberRecord.id).where(is_guest)))

    def pick_for_members(game: Game, calendar: Calendar, now: datetime) -> Game:
        number = game.pick_gameweek
        if number is None:
            return game
        random = Random(f"{record.name} {number}")
        for member_id, team_ids in preferences.items():
            member = game.get_member(member_id)
            options = list_eligible_options(member, calendar, calendar.gameweeks[number], now)
            if member.is_alive and options and number not in member.picks:
                preferred = [option for option in options if option.team_id in team_ids]
                team_id = random.choice(preferred or options).team_id
                game = place_pick(
                    game,
                    calendar,
                    now,
                    member_id=member_id,
                    gameweek=number,
                    team_id=team_id,
                    is_entered_by_organiser=member_id in guest_ids,
                )
        return game

    change_game(context, record, pick_for_members)
