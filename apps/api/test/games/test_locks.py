"""docs/rules.md, section 2."""

from datetime import timedelta

from stillin.plans.models import PlanRecord
from test.support.api_user import get_refusal
from test.support.season_driver import A, B, C, D, F

HOUR = timedelta(hours=1)


def test_2_1_lock_is_an_hour_before_kickoff_without_the_job(create_game, feed, clock):
    game = create_game("Ann", "Bob")
    lock_time = feed.get_fixture(1, A).kickoff - HOUR

    clock.set_time(lock_time - timedelta.resolution)
    game.save_picks(1, Ann=A)
    clock.set_time(lock_time)

    assert get_refusal(game.put_pick("Bob", 1, B)) == (409, "pick_locked")


def test_2_2_locked_gameweek_does_not_reopen(create_game, season):
    game = create_game("Ann", "Bob")
    season.lock(1)

    season.postpone(1, A)

    assert get_refusal(game.put_pick("Ann", 1, C)) == (409, "pick_locked")


def test_2_2_locked_gameweek_gains_no_fixture(create_game, season, move_fixture):
    game = create_game("Ann", "Bob")
    season.lock(1)

    moved = move_fixture(A, 5, 1)

    fixtures = game.get_round(1)["fixtures"]
    assert len(fixtures) == 3
    assert (moved.home_team_id, moved.away_team_id) not in [
        (each["homeTeamId"], each["awayTeamId"]) for each in fixtures
    ]


def test_2_2_lock_moved_into_the_past_locks_at_the_import(create_game, season, feed, clock):
    game = create_game("Ann", "Bob")
    game.save_picks(1, Ann=A)
    season.advance_to(game.deadline + HOUR)
    feed.get_fixture(1, B).kickoff = clock.now() + HOUR / 2

    season.run_job()

    pick = game.find_pick("Ann", 1)
    assert (pick["teamId"], pick["lockedAt"]) == (A, f"{clock.now():%Y-%m-%dT%H:%M:%SZ}")
    assert get_refusal(game.put_pick("Bob", 1, C)) == (409, "pick_locked")


def test_2_2_everyone_gets_a_bye_if_picks_never_opened(create_game, season, feed):
    game = create_game("Ann", "Bob", "Cat")
    game.save_picks(1, Ann=A, Bob=B, Cat=C)
    season.advance_to(game.deadline + HOUR)
    feed.get_fixture(2, A).kickoff = game.deadline + HOUR
    season.run_job()

    season.play(1)
    season.play(2)

    assert [each["absence"] for each in game.get_round(2)["absences"]] == ["bye"] * 3
    assert set(game.get_statuses().values()) == {"alive"}


def test_2_3_only_the_earliest_unlocked_gameweek_takes_picks(create_game):
    game = create_game("Ann", "Bob")

    assert get_refusal(game.put_pick("Ann", 2, A)) == (409, "gameweek_not_open")


def test_2_3_pick_made_before_an_elimination_becomes_void(create_game, season):
    game = create_game("Ann", "Bob", "Cat")
    game.save_picks(1, Ann=A, Bob=B, Cat=F)
    season.lock(1)
    game.save_picks(2, Ann=C, Cat=C)

    season.play(1)

    assert game.find_pick("Cat", 2)["outcome"] == "void"
    assert game.find_pick("Ann", 2)["outcome"] == "pending"


def test_2_4_organiser_sees_that_but_not_what_a_member_picked(create_game):
    game = create_game("Ann", "Bob")
    game.save_picks(1, Bob=B)

    view, bob = game.get_round(1, "Ann"), game.get_members("Ann")["Bob"]

    assert (view["picks"], view["hiddenMemberIds"]) == ([], [bob["id"]])
    assert (bob["hasPicked"], bob["teamIds"]) == (True, [])


def test_2_4_no_reply_to_another_member_depends_on_the_hidden_team(create_game):
    game = create_game("Ann", "Bob")
    suffixes = ("", "/members", "/rounds", "/rounds/1", "/picks/1/options")

    def read_replies():
        return [game.organiser.get_json(game.path + suffix) for suffix in suffixes]

    game.save_picks(1, Bob=B)
    replies = read_replies()
    game.save_picks(1, Bob=D)

    assert read_replies() == replies


def test_2_4_picks_are_visible_from_the_lock_without_the_job(create_game, season, clock):
    game = create_game("Ann", "Bob")
    game.save_picks(1, Bob=B)

    clock.set_time(season.get_lock_time(1))

    assert [pick["teamId"] for pick in game.get_round(1, "Ann")["picks"]] == [B]
    assert game.get_members("Ann")["Bob"]["teamIds"] == [B]


def test_2_4_void_pick_stays_hidden_until_its_lock(create_game, season):
    game = create_game("Ann", "Bob", "Cat")
    game.save_picks(1, Ann=A, Bob=B, Cat=F)
    season.lock(1)
    game.save_picks(2, Cat=C)

    season.play(1)

    assert game.get_round(2, "Ann")["picks"] == []


def test_2_5_plan_is_visible_only_to_its_owner(create_game, runtime):
    game = create_game("Ann", "Bob")
    plan = PlanRecord(member_id=game.get_member_ids()["Bob"], gameweek=1, team_id=D)
    with runtime.begin() as context:
        context.db.add(plan)

    planned_team_ids = {
        name: user.get_json(f"{game.path}/picks/1/options")["plannedTeamId"]
        for name, user in game.users.items()
    }

    assert planned_team_ids == {"Ann": None, "Bob": D}
    assert game.get_members("Ann")["Bob"]["hasPicked"] is False
