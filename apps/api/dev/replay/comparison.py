"""Compares the stored games with the checker's."""

from collections import defaultdict

from sqlalchemy import select

from dev.replay.players import SeededGame
from dev.replay.server import ReplayServer, check_equal
from stillin.games.models import MemberRecord, RoundRecord
from stillin.picks.models import PickRecord


def compare_statuses(server: ReplayServer, games: list[SeededGame]) -> None:
    """Compare the settled rounds, and each member's status, elimination gameweek and lives."""
    game_ids = [game.id for game in games]
    settled_gameweeks = defaultdict(list)
    with server.runtime.begin() as context:
        member_rows = context.db.execute(
            select(
                MemberRecord.id,
                MemberRecord.status,
                MemberRecord.eliminated_gameweek,
                MemberRecord.lives_lost,
            ).where(MemberRecord.game_id.in_(game_ids))
        )
        members = {row[0]: (row[1].value, row[2], row[3]) for row in member_rows}
        for game_id, gameweek in context.db.execute(
            select(RoundRecord.game_id, RoundRecord.gameweek)
            .where(RoundRecord.game_id.in_(game_ids))
            .where(RoundRecord.settled_at.is_not(None), ~RoundRecord.is_void)
            .order_by(RoundRecord.gameweek)
        ):
            settled_gameweeks[game_id].append(gameweek)

    for game in games:
        label = f"{game.label} at {server.clock.now()}"
        check_equal(f"{label}, rounds", settled_gameweeks[game.id], list_played_gameweeks(game))
        for index, player in enumerate(game.players):
            member = player.checked
            lives_lost = game.checked.rules.extra_lives - member.lives
            check_equal(
                f"{label}, member {index} (status, elimination gameweek, lives lost)",
                members[player.account.member_id],
                (member.status, member.eliminated_gameweek, lives_lost),
            )


def compare_picks(server: ReplayServer, games: list[SeededGame], team_ids: dict[str, int]) -> int:
    """Compare every settled pick. Return how many games passed the 20th pick."""
    teams: dict[str, dict[int, int | None]] = defaultdict(dict)
    with server.runtime.begin() as context:
        for member_id, gameweek, team_id in context.db.execute(
            select(PickRecord.member_id, PickRecord.gameweek, PickRecord.team_id).where(
                PickRecord.verdict.is_not(None), PickRecord.team_id.is_not(None)
            )
        ):
            teams[member_id][gameweek] = team_id

    for game in games:
        for index, player in enumerate(game.players):
            last = player.checked.eliminated_gameweek or max(game.checked.settled_gameweeks)
            entries = player.checked.entries.items()
            expected = {n: team_ids[entry.choice.team] for n, entry in entries if n <= last}
            actual = teams[player.account.member_id]
            check_equal(f"{game.label}, picks of member {index}", actual, expected)
    return sum(
        any(len(teams[player.account.member_id]) > 20 for player in game.players) for game in games
    )


def list_played_gameweeks(game: SeededGame) -> list[int]:
    void_gameweeks = game.checked.season.void_gameweeks
    return [number for number in game.checked.settled_gameweeks if number not in void_gameweeks]
