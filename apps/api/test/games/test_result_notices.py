"""What members are told when rounds are settled late, or settled again."""

from datetime import timedelta

from test.support.season_driver import A, B, C, D, F


def list_texts(game, name, notice_type):
    """Return the member's notifications of `notice_type` as "title: body", oldest first."""
    items = game.users[name].get_json("/notifications")["items"][::-1]
    return [f"{item['title']}: {item['body']}" for item in items if item["type"] == notice_type]


def create_all_out_game(create_game, season):
    """Ann and Bob draw in different fixtures of gameweek 1, and both stay in."""
    game = create_game("Ann", "Bob")
    game.save_picks(1, Ann=A, Bob=B)
    season.play(1, draws=(A, B))
    return game


def test_5_6_correction_tells_each_member_whose_verdict_changed(create_game, season):
    game = create_game("Ann", "Bob", "Cat")
    game.save_picks(1, Ann=A, Bob=B, Cat=F)
    season.play(1)

    season.set_result(1, F, 2, 1)
    season.run_job()

    assert list_texts(game, "Ann", "roundResult")[-1].startswith("You’re out in gameweek 1")
    assert list_texts(game, "Cat", "roundResult")[-1].startswith("You’re through gameweek 1")
    assert len(list_texts(game, "Bob", "roundResult")) == 1


def test_5_6_correction_names_a_member_whom_the_all_out_rule_no_longer_saves(create_game, season):
    game = create_all_out_game(create_game, season)

    season.set_result(1, A, 2, 1)
    season.run_job()

    assert "It affects you and Ann." in list_texts(game, "Bob", "resultCorrected")[0]
    assert list_texts(game, "Bob", "roundResult")[-1].startswith("You’re out in gameweek 1")


def test_5_6_late_correction_names_a_member_whom_it_would_put_out(create_game, season):
    game = create_all_out_game(create_game, season)
    season.lock(2)

    season.set_result(1, A, 2, 1)
    season.run_job()

    assert "It affects you and Ann." in list_texts(game, "Bob", "correctionPending")[0]
    assert set(game.get_statuses().values()) == {"alive"}


def settle_together(season, *gameweeks):
    """Finish the remaining fixtures of `gameweeks` as 2-1 home wins, in one import."""
    for gameweek in gameweeks:
        for fixture in season.feed.list_fixtures(gameweek):
            if not fixture.is_finished:
                fixture.finish(2, 1)
    season.advance_to(season.get_lock_time(gameweeks[-1]) + timedelta(days=1))


def test_rounds_settled_together_report_the_lives_left_after_each(create_game, season):
    game = create_game("Ann", "Bob", extraLives=2)

    settle_together(season, 1, 2)

    first, second = list_texts(game, "Ann", "roundResult")
    assert first.endswith("with 1 extra life left.")
    assert "with no extra lives left. The next round locks" in second


def test_all_out_round_settled_with_the_final_round_is_not_called_a_shared_win(create_game, season):
    game = create_game("Ann", "Bob")
    season.lock(1)
    game.save_picks(2, Ann=A, Bob=B)

    settle_together(season, 1, 2)

    assert list_texts(game, "Ann", "roundResult")[0].endswith("so you all stay in.")


def test_4_2_postponement_is_reported_ahead_of_a_moved_kickoff(create_game, season, feed):
    game = create_game("Ann", "Bob")
    game.save_picks(1, Ann=C)
    season.lock(1)
    game.save_picks(2, Ann=D)
    feed.get_fixture(1, C).kickoff += timedelta(hours=1)

    season.postpone(2, D)

    assert game.list_notice_types("Ann") == ["gameStarted", "pickPostponed"]
