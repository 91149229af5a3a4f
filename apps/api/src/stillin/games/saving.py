"""Writes the difference between two states of a game, with a fixed number of statements."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import asdict, dataclass, field
from operator import attrgetter

from sqlalchemy import select

from stillin.audit.models import AuditEntryRecord
from stillin.db.bulk import delete_rows, update_rows, upsert_rows
from stillin.games.loading import GAME_IDS
from stillin.games.models import GameRecord, MemberRecord, RoundRecord
from stillin.notifications.writer import NewNotification, write_notifications
from stillin.picks.models import PickRecord
from stillin.picks.store import create_pick_row, create_progress_row, get_choice_values
from stillin.realtime.events import GameEvent, publish_game_events
from stillin.rules.enums import MemberStatus
from stillin.rules.state import Game, Member
from stillin.runtime import Context

GAME_FIELDS = (
    "id",
    "state",
    "start_gameweek",
    "next_gameweek",
    "pick_gameweek",
    "calendar_revision",
    "due_at",
    "end_reason",
    "end_note",
)
MEMBER_FIELDS = ("id", "status", "lives_lost", "eliminated_gameweek", "is_out_by_organiser")

SELECT_RECIPIENTS = (
    select(MemberRecord.game_id, MemberRecord.id, MemberRecord.user_id, MemberRecord.status)
    .where(MemberRecord.game_id == GAME_IDS, MemberRecord.user_id.is_not(None))
    .order_by(MemberRecord.join_sequence)
)

Row = dict[str, object]


@dataclass
class ChangedRows:
    games: list[Row] = field(default_factory=list)
    members: list[Row] = field(default_factory=list)
    picks: list[Row] = field(default_factory=list)
    progressed_picks: list[Row] = field(default_factory=list)
    deleted_picks: list[Row] = field(default_factory=list)
    rounds: list[Row] = field(default_factory=list)
    deleted_rounds: list[Row] = field(default_factory=list)

    def add_game(self, before: Game, after: Game) -> None:
        self.games.extend(_generate_changed_row(before, after, GAME_FIELDS))
        for old, new in zip(before.members, after.members, strict=True):
            if new is not old:
                self._add_member(after.id, old, new)
        self.rounds.extend(
            {"game_id": after.id, **asdict(each)}
            for each in after.rounds
            if each not in before.rounds
        )
        self.deleted_rounds.extend(
            {"game_id": after.id, "gameweek": each.gameweek}
            for each in before.rounds
            if after.find_round(each.gameweek) is None
        )

    def _add_member(self, game_id: str, old: Member, new: Member) -> None:
        self.members.extend(_generate_changed_row(old, new, MEMBER_FIELDS))
        for number, pick in new.picks.items():
            old_pick = old.picks.get(number)
            if old_pick is None or get_choice_values(pick) != get_choice_values(old_pick):
                self.picks.append(create_pick_row(game_id, new.id, pick))
            elif pick != old_pick:
                self.progressed_picks.append(create_progress_row(new.id, pick))
        for number in old.picks.keys() - new.picks.keys():
            self.deleted_picks.append({"member_id": new.id, "gameweek": number})


def save_games(context: Context, changes: Sequence[tuple[Game, Game]]) -> None:
    """Save each (before, after) pair with its notifications, audit entries and events.

    The caller holds the games' row locks. Loaded ORM records are not refreshed.
    """
    rows = ChangedRows()
    for before, after in changes:
        rows.add_game(before, after)
    db = context.db
    update_rows(db, GameRecord, rows.games)
    update_rows(db, MemberRecord, rows.members)
    delete_rows(db, PickRecord, rows.deleted_picks)
    upsert_rows(db, PickRecord, rows.picks)
    update_rows(db, PickRecord, rows.progressed_picks)
    delete_rows(db, RoundRecord, rows.deleted_rounds)
    upsert_rows(db, RoundRecord, rows.rounds)
    _write_notices(context, [after for _, after in changes if after.notices])
    db.add_all(
        AuditEntryRecord(
            game_id=after.id,
            action=event.action,
            details=event.details,
            actor_member_id=event.actor_member_id,
            target_member_id=event.target_member_id,
            affects_actor=event.affects_actor,
            at=context.clock.now(),
        )
        for _, after in changes
        for event in after.audit_events
    )
    publish_game_events(
        db, [(event, new.id) for old, new in changes for event in _generate_events(old, new)]
    )


def _generate_changed_row(before: object, after: object, names: tuple[str, ...]) -> Iterator[Row]:
    get_values = attrgetter(*names)
    if get_values(after) != get_values(before):
        yield dict(zip(names, get_values(after), strict=True))


def _write_notices(context: Context, games: Sequence[Game]) -> None:
    if not games:
        return
    user_ids_by_member: dict[str, list[str]] = defaultdict(list)
    user_ids_by_game: dict[str, list[str]] = defaultdict(list)
    recipients = context.db.execute(SELECT_RECIPIENTS, {"game_ids": [game.id for game in games]})
    for game_id, member_id, user_id, status in recipients:
        if user_id is not None:
            user_ids_by_member[member_id].append(user_id)
            if status is not MemberStatus.REMOVED:
                user_ids_by_game[game_id].append(user_id)
    notifications = [
        NewNotification(user_id, game.id, notice.type, notice.details)
        for game in games
        for notice in game.notices
        for user_id in (
            user_ids_by_member[notice.member_id] if notice.member_id else user_ids_by_game[game.id]
        )
    ]
    write_notifications(context, notifications)


def _generate_events(before: Game, after: Game) -> Iterator[GameEvent]:
    if after.state is not before.state or after.audit_events:
        yield GameEvent.GAME_STATE
    if _list_settled(after) != _list_settled(before):
        yield GameEvent.ROUND_SETTLED
    has_repick_closed = _count_open_windows(after) < _count_open_windows(before)
    if after.next_gameweek != before.next_gameweek or has_repick_closed:
        yield GameEvent.PICK_LOCKED


def _list_settled(game: Game) -> list[int]:
    return [each.gameweek for each in game.rounds if each.settled_at]


def _count_open_windows(game: Game) -> int:
    picks = (pick for member in game.members for pick in member.picks.values())
    return sum(pick.repick_closes_at is not None for pick in picks)
