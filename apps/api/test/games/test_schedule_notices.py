"""One import gives a member one notice about the schedule."""

from datetime import timedelta

from test.support.season_driver import A, B, C, F


def delay_fixtures(feed, *gameweeks):
    for gameweek in gameweeks:
        for fixture in feed.list_fixtures(gameweek):
            fixture.kickoff += timedelta(days=1)


def test_many_moved_kickoffs_give_each_member_one_notice(create_game, season, feed):
    game = create_game("Ann", "Bob")
    game.save_picks(1, Ann=A)
    delay_fixtures(feed, 1, 2, 3, 4)

    season.run_job()
    season.run_job()

    assert game.list_notice_types("Ann") == game.list_notice_types("Bob") == ["scheduleChanged"]


def test_postponed_pick_and_moved_locks_give_one_notice(create_game, season, feed):
    game = create_game("Ann", "Bob")
    game.save_picks(1, Ann=A)
    delay_fixtures(feed, 2, 3)

    season.postpone(1, A)

    assert game.list_notice_types("Ann") == ["pickPostponed"]
    assert game.list_notice_types("Bob") == ["scheduleChanged"]


def test_kickoff_that_moves_no_lock_tells_only_its_pickers(create_game, season, feed):
    game = create_game("Ann", "Bob")
    game.save_picks(1, Ann=A, Bob=C)
    feed.get_fixture(1, C).kickoff += timedelta(days=1)

    season.run_job()

    assert game.list_notice_types("Ann") == []
    assert game.list_notice_types("Bob") == ["scheduleChanged"]


def test_eliminated_member_is_not_told_of_moved_locks(create_game, season, feed):
    game = create_game("Ann", "Bob", "Cat")
    game.save_picks(1, Ann=A, Bob=B, Cat=F)
    season.play(1)
    delay_fixtures(feed, 2)

    season.run_job()

    assert game.list_notice_types("Cat") == ["gameStarted", "roundResult"]
