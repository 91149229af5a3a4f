"""docs/rules.md, section 3. The cycle's reset is in test/rules/test_cycle.py."""

import pytest
from sqlalchemy import update

from stillin.games.models import MemberRecord
from stillin.plans.models import PlanRecord
from test.support.api_user import get_refusal
from test.support.season_driver import A, B, C, D, E, F

AUTO_ASSIGN = "autoAssignFirstAvailable"


@pytest.fixture
def save_plan(runtime):
    def save(game, name, gameweek, team_id, *, uses_fallback):
        member_id = game.get_member_ids()[name]
        with runtime.begin() as context:
            context.db.add(PlanRecord(member_id=member_id, gameweek=gameweek, team_id=team_id))
            statement = update(MemberRecord).filter_by(id=member_id)
            context.db.execute(statement.values(uses_plan_fallback=uses_fallback))

    return save


def test_3_1_pick_counts_before_its_round_settles(create_game, season):
    game = create_game("Ann", "Bob")
    game.save_picks(1, Ann=A)
    season.lock(1)

    assert get_refusal(game.put_pick("Ann", 2, A)) == (409, "team_used")


def test_3_1_changed_pick_does_not_count(create_game, season):
    game = create_game("Ann", "Bob")
    game.save_picks(1, Ann=A)
    game.save_picks(1, Ann=B)
    season.lock(1)

    options = game.get_options("Ann", 2)

    assert [team_id for team_id, each in options.items() if each["ineligibility"]] == [B]


def test_3_2_member_chooses_between_two_fixtures(create_game, season, move_fixture):
    game = create_game("Ann", "Bob", "Cat")
    second = move_fixture(A, 2, 1)
    earlier, later = game.get_options("Ann", 1)[A]["fixtures"]

    assert game.put_pick("Ann", 1, A).json["fixtureId"] == earlier["id"]
    assert game.put_pick("Bob", 1, A, fixtureId=later["id"]).json["fixtureId"] == later["id"]
    game.save_picks(1, Cat=C)
    second.finish(0, 1)
    season.play(1)
    assert game.get_statuses() == {"Ann": "alive", "Bob": "eliminated", "Cat": "alive"}


def test_3_2_fixture_of_another_team_is_refused(create_game):
    game = create_game("Ann", "Bob")
    [fixture] = game.get_options("Ann", 1)[B]["fixtures"]

    response = game.put_pick("Ann", 1, A, fixtureId=fixture["id"])

    assert get_refusal(response) == (409, "fixture_unavailable")


def test_3_2_team_without_a_playable_fixture_is_disabled(create_game, season):
    game = create_game("Ann", "Bob")
    season.postpone(1, B)

    assert game.get_options("Ann", 1)[E]["ineligibility"] == "postponed"
    assert get_refusal(game.put_pick("Ann", 1, E)) == (409, "team_unavailable")


def test_3_3_repick_clears_the_same_team_in_the_next_round(create_game, season):
    game = create_game("Ann", "Bob", postponeRule="repick")
    game.save_picks(1, Ann=B)
    season.lock(1)
    game.save_picks(2, Ann=C)
    season.postpone(1, B)

    game.save_picks(1, Ann=C)

    assert game.find_pick("Ann", 2) is None
    assert game.list_notice_types("Ann")[-2:] == ["repickNeeded", "pickCleared"]


def test_3_4_plan_stands_in_only_with_the_switch_on(create_game, season, save_plan):
    game = create_game("Ann", "Bob", noPickRule=AUTO_ASSIGN)
    save_plan(game, "Ann", 1, D, uses_fallback=True)
    save_plan(game, "Bob", 1, D, uses_fallback=False)

    season.lock(1)

    picks = game.get_round(1)["picks"]
    assert [(each["teamId"], each["source"]) for each in picks] == [(D, "plan"), (A, "auto")]
    assert game.list_notice_types("Ann")[-1] == "pickAssigned"


def test_3_4_ineligible_plan_is_passed_over(create_game, season, save_plan):
    game = create_game("Ann", "Bob")
    save_plan(game, "Ann", 1, D, uses_fallback=True)
    season.postpone(1, D)

    season.lock(1)

    assert game.find_pick("Ann", 1)["absence"] == "missed"


def test_3_4_member_with_no_eligible_team_gets_a_bye(create_game, season):
    game = create_game("Ann", "Bob", "Cat")
    game.save_picks(1, Ann=A, Bob=B, Cat=B)
    season.play(1)
    game.save_picks(2, Ann=C, Bob=C, Cat=D)
    season.play(2)
    season.postpone(3, D)
    season.postpone(3, F)
    game.save_picks(3, Bob=A)

    season.play(3)

    assert game.find_pick("Ann", 3)["absence"] == "bye"
    assert game.get_statuses() == {"Ann": "alive", "Bob": "alive", "Cat": "eliminated"}


def test_3_4_assignment_skips_used_teams(create_game, season):
    game = create_game("Ann", "Bob", noPickRule=AUTO_ASSIGN)
    game.save_picks(1, Bob=C)
    season.play(1)

    season.lock(2)

    assert [each["teamId"] for each in game.get_round(2)["picks"]] == [B, A]


def test_3_4_assignment_follows_the_display_name(create_game, season, feed, monkeypatch):
    game = create_game("Ann", "Bob", noPickRule=AUTO_ASSIGN)
    documents = feed.fetch_documents()
    renamed = type(documents)(
        documents.teams_json.replace(b"Team E", b"Albion"), documents.fixtures_json
    )
    monkeypatch.setattr(feed, "fetch_documents", lambda: renamed)
    season.run_job()

    season.lock(1)

    assert game.find_pick("Ann", 1)["teamId"] == E


def test_3_4_missed_pick_eliminates_only_at_settlement(create_game, season):
    game = create_game("Ann", "Bob")
    game.save_picks(1, Ann=A)

    season.lock(1)
    assert game.get_statuses()["Bob"] == "alive"
    season.play(1)
    assert game.get_statuses()["Bob"] == "eliminated"
