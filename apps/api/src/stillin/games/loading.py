"""Builds `rules.state.Game` values from the database, with a fixed number of queries."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import fields

from sqlalchemy import Integer, Row, Select, Text, any_, bindparam, func, select, type_coerce
from sqlalchemy.dialects.postgresql import ARRAY, aggregate_order_by
from sqlalchemy.orm import Session

from stillin.games.models import GameRecord, MemberRecord, RoundRecord
from stillin.picks.models import PickRecord
from stillin.picks.store import PICK_COLUMNS, select_member_picks
from stillin.plans.models import PlanRecord
from stillin.rules.calendar import Calendar
from stillin.rules.enums import GameState
from stillin.rules.state import Game, Member, Pick, Plan, Round, Rules

STATE_FIELD_NAMES = {field.name for field in (*fields(Game), *fields(Rules))}
GAME_COLUMNS = [column for column in GameRecord.__table__.c if column.name in STATE_FIELD_NAMES]
# A result row that has `GAME_COLUMNS`, and any further columns of its statement.
GameRow = Row[*tuple[object, ...]]
StoredGame = GameRecord | GameRow

IS_SETTLED_TEAM = PickRecord.verdict.is_not(None) & PickRecord.team_id.is_not(None)
GAME_IDS = any_(bindparam("game_ids", type_=ARRAY(Text)))
FROM_GAMEWEEK = bindparam("from_gameweek", type_=PickRecord.gameweek.type)

SELECT_EARLIER_TEAM_IDS: Select[str, Sequence[int]] = (
    select(
        PickRecord.member_id,
        type_coerce(
            func.array_agg(aggregate_order_by(PickRecord.team_id, PickRecord.gameweek)),
            ARRAY(Integer),
        ),
    )
    .where(PickRecord.game_id == GAME_IDS, PickRecord.gameweek < FROM_GAMEWEEK)
    .where(IS_SETTLED_TEAM)
    .group_by(PickRecord.member_id)
)
# The columns after `game_id` are in the order of `Member`'s fields.
SELECT_MEMBERS = (
    select(
        MemberRecord.game_id,
        MemberRecord.id,
        MemberRecord.status,
        MemberRecord.lives_lost,
        MemberRecord.eliminated_gameweek,
        MemberRecord.is_out_by_organiser,
        MemberRecord.user_id.is_(None) & MemberRecord.guest_name.is_(None),
    )
    .where(MemberRecord.game_id == GAME_IDS, MemberRecord.is_playing)
    .order_by(MemberRecord.join_sequence)
)
# Most members made the same pick as others, so each distinct one is read and built once.
SELECT_PICKS = (
    select(func.array_agg(PickRecord.member_id), *PICK_COLUMNS)
    .where(PickRecord.game_id == GAME_IDS, PickRecord.gameweek >= FROM_GAMEWEEK)
    .group_by(*PICK_COLUMNS)
    .order_by(PickRecord.gameweek)
)
SELECT_PICKS_OF_MEMBER = select(select_member_picks(PickRecord.member_id == bindparam("member_id")))
SELECT_FALLBACK_PLANS = (
    select(PlanRecord.member_id, PlanRecord.gameweek, PlanRecord.team_id, PlanRecord.fixture_id)
    .join(MemberRecord)
    .where(MemberRecord.game_id == GAME_IDS, MemberRecord.uses_plan_fallback)
    .where(PlanRecord.gameweek >= FROM_GAMEWEEK)
)
SELECT_ROUNDS = (
    select(
        RoundRecord.game_id,
        RoundRecord.gameweek,
        RoundRecord.locked_at,
        RoundRecord.settled_at,
        RoundRecord.is_void,
        RoundRecord.is_all_out,
        RoundRecord.has_pending_correction,
    )
    .where(RoundRecord.game_id == GAME_IDS)
    .order_by(RoundRecord.gameweek)
)


def load_whole_game(db: Session, record: GameRecord) -> Game:
    """Load a game with every pick that it has had."""
    return load_whole_games(db, [record])[0]


def load_whole_games(db: Session, records: Sequence[GameRecord]) -> list[Game]:
    return _load_games(db, records, _load_rounds(db, records), from_gameweek=0)


def load_games_to_advance(
    db: Session, records: Sequence[GameRecord], calendar: Calendar
) -> list[Game]:
    """Load games of one season without the picks of rounds that advancing cannot change."""
    rounds = _load_rounds(db, records)
    numbers = []
    for record in records:
        is_open = record.state is GameState.OPEN
        numbers.append(record.earliest_gameweek if is_open else record.next_gameweek)
        numbers.extend(
            each.gameweek
            for each in rounds[record.id]
            if each.settled_at is None
            or calendar.gameweeks[each.gameweek].corrected_revision > record.calendar_revision
        )
    return _load_games(db, records, rounds, from_gameweek=min(numbers))


def load_game_without_picks(db: Session, record: GameRecord) -> Game:
    """Load a game's members and rounds. The rules cannot advance or revise such a game."""
    rows = db.execute(SELECT_MEMBERS, {"game_ids": [record.id]})
    members = [Member(*row[1:]) for row in rows]
    return build_game(record, members, _load_rounds(db, [record])[record.id])


def load_game_for_member(db: Session, record: GameRecord, member_record: MemberRecord) -> Game:
    """Load a game with one member, all their picks, and no rounds."""
    picks = (
        db.connection()
        .execute(SELECT_PICKS_OF_MEMBER, {"member_id": member_record.id})
        .scalar_one()
    )
    member = Member(
        member_record.id,
        member_record.status,
        member_record.lives_lost,
        member_record.eliminated_gameweek,
        member_record.is_out_by_organiser,
        picks=picks,
    )
    return build_game(record, [member], [])


def get_rules(record: StoredGame) -> Rules:
    return Rules(
        record.draw_rule,
        record.no_pick_rule,
        record.postpone_rule,
        record.all_out_rule,
        record.extra_lives,
    )


def _load_rounds(db: Session, records: Sequence[GameRecord]) -> Mapping[str, list[Round]]:
    rounds = defaultdict(list)
    for row in db.execute(SELECT_ROUNDS, {"game_ids": [each.id for each in records]}):
        rounds[row[0]].append(Round(*row[1:]))
    return rounds


def _load_games(
    db: Session,
    records: Sequence[GameRecord],
    rounds: Mapping[str, list[Round]],
    from_gameweek: int,
) -> list[Game]:
    parameters = {"game_ids": [record.id for record in records], "from_gameweek": from_gameweek}
    picks: dict[str, dict[int, Pick]] = defaultdict(dict)
    for member_ids, *values in db.execute(SELECT_PICKS, parameters):
        pick = Pick(*values)
        for member_id in member_ids:
            picks[member_id][pick.gameweek] = pick
    plans: dict[str, dict[int, Plan]] = defaultdict(dict)
    for member_id, gameweek, team_id, fixture_id in db.execute(SELECT_FALLBACK_PLANS, parameters):
        plans[member_id][gameweek] = Plan(team_id, fixture_id)
    earlier_team_ids = dict(db.execute(SELECT_EARLIER_TEAM_IDS, parameters).all())
    members = defaultdict(list)
    for row in db.execute(SELECT_MEMBERS, parameters).all():
        game_id, member_id = row[:2]
        members[game_id].append(
            Member(
                *row[1:],
                earlier_team_ids=tuple(earlier_team_ids.get(member_id, ())),
                picks=picks[member_id],
                fallback_plans=plans[member_id],
            )
        )
    return [build_game(record, members[record.id], rounds[record.id]) for record in records]


def build_game(record: StoredGame, members: list[Member], rounds: list[Round]) -> Game:
    return Game(
        id=record.id,
        rules=get_rules(record),
        state=record.state,
        join_deadline=record.join_deadline,
        earliest_gameweek=record.earliest_gameweek,
        start_gameweek=record.start_gameweek,
        next_gameweek=record.next_gameweek,
        pick_gameweek=record.pick_gameweek,
        calendar_revision=record.calendar_revision,
        due_at=record.due_at,
        end_reason=record.end_reason,
        end_note=record.end_note,
        members=tuple(members),
        rounds=tuple(rounds),
    )
