import pytest

from dev.feed_builder import FeedBuilder
from dev.replay.season_replay import SeasonReplay
from dev.replay.server import MismatchError, ReplayServer
from stillin.rules.enums import Verdict
from test.conftest import FIRST_KICKOFF


@pytest.fixture
def replay(app, database_url, monkeypatch):
    """Six teams play gameweeks 29 to 38, and the large game has ten members."""
    monkeypatch.setattr("dev.replay.season_replay.LARGE_GAME_ACCURACIES", [0.5] * 10)
    monkeypatch.setattr("dev.replay.season_replay.SMALL_GAME_ACCURACIES", [0.8] * 3)
    feed = FeedBuilder(FIRST_KICKOFF, team_count=6)
    for fixture in feed.fixtures:
        fixture.gameweek += 28
        fixture.finish(fixture.id % 4, fixture.id % 3)
    server = ReplayServer(database_url)
    yield SeasonReplay(server, feed.fetch_documents(), seed=1)
    server.runtime.engine.dispose()


def test_checker_agrees_on_a_generated_season(replay, capsys):
    counts = replay.play_season()

    assert counts["games"] == 25
    assert min(counts["repicks"], counts["postponements"], counts["refused picks"]) > 0
    assert "Gameweek 29:  10 entered" in capsys.readouterr().out


def test_checker_detects_a_wrong_verdict(replay, monkeypatch):
    monkeypatch.setattr("stillin.rules.settlement.get_verdict", lambda *args: Verdict.THROUGH)

    with pytest.raises(MismatchError, match="status"):
        replay.play_season()
