"""Nobody else can tell what Bob's hidden pick, plan or note is (rules 2.4, 2.5 and 6.1).

Each test plays the same events twice from one snapshot, with different secrets, and compares all
that the others receive: replies, the export, the inbox, mail and socket events.
"""

import json
from dataclasses import dataclass
from datetime import timedelta

import psycopg
import pytest

from stillin.jobs.run_all import run_all_jobs
from stillin.realtime.events import CHANNEL
from stillin.realtime.rooms import get_user_room
from test.support.operations import OPERATIONS
from test.support.season_driver import A, B, C, D, E, F
from test.support.snapshot import DatabaseSnapshot

END_MARKER = "end"


@dataclass(frozen=True)
class Secrets:
    pick_team_id: int
    plan_team_id: int
    note: str


SECRETS = (Secrets(B, D, "Paid in coins"), Secrets(C, E, "Owes until payday"))


class Observer:
    """Collects what reaches the members of `game`."""

    def __init__(self, game, console, runtime):
        self.game, self.console, self.runtime = game, console, runtime
        self.parameters = {
            "game_id": game.id,
            "code": game.join_code,
            "member_id": console.get_member_id("Bob"),
            "fixture_id": game.get_round(1)["fixtures"][1]["id"],
            "token": "unknown",
        }

    def read_replies(self, name):
        paths = {
            operation.path.format(gameweek=gameweek, **self.parameters)
            for operation in OPERATIONS.values()
            for gameweek in (1, 2)
            if operation.method == "GET"
        }
        return {path: self.game.users[name].request("GET", path).text for path in paths}

    def read_probes(self):
        """Return the replies to the organiser's attempts that involve Bob's teams."""
        console = self.console
        probes = [console.preview_ruling("status", "Bob", status="removed")]
        probes.append(console.preview_ruling("voidRound", gameweek=1))
        for team_id in (each.pick_team_id for each in SECRETS):
            probes.append(console.enter_pick("Bob", 1, team_id).json)
            probes.append(console.enter_pick("Bob", 2, team_id).json)
            probes.append(
                console.preview_ruling("override", "Bob", gameweek=1, outcome="win", teamId=team_id)
            )
        return probes

    def read_mail(self, name):
        messages = self.runtime.mailer.list_messages_to(self.game.users[name].email)
        return [
            (message["Subject"], [part.get_content() for part in message.iter_parts()])
            for message in messages
        ]

    def read_events(self, listener):
        """Return each (event, data, room) that a socket other than Bob's could receive."""
        listener.execute(f"NOTIFY {CHANNEL}, '{END_MARKER}'")
        events = []
        for notification in listener.notifies():
            if notification.payload == END_MARKER:
                break
            message = json.loads(notification.payload)
            events += [
                (message.get("event"), message.get("data"), room)
                for room in sorted(message.get("room", []))
                if room != get_user_room(self.game.users["Bob"].id)
            ]
        return events


@pytest.fixture
def listener(database_url):
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute(f"LISTEN {CHANNEL}")
        yield connection


@pytest.fixture
def assert_no_leak(game, console, runtime, mailer, listener):
    """Return a function that checks Bob's secrets for `gameweek`, after `play_on` has run."""

    def observe(observer, secrets, gameweek, play_on):
        bob = game.users["Bob"]
        mailer.messages.clear()
        observer.read_events(listener)
        game.save_picks(gameweek, Bob=secrets.pick_team_id)
        bob.request_json("PUT", f"{game.path}/plans/3", {"teamId": secrets.plan_team_id})
        console.patch_member("Bob", organiserNote=secrets.note)
        play_on()
        console.request_json("PUT", "/announcement", {"text": "Last call"})
        console.request_json("POST", "/reminders")
        run_all_jobs(runtime)
        organiser_replies = observer.read_replies("Ann")
        assert secrets.note in organiser_replies[f"{game.path}/export"]
        return {
            "organiser": {
                path: text.replace(secrets.note, "note") for path, text in organiser_replies.items()
            },
            "player": observer.read_replies("Cat"),
            "mail": [observer.read_mail(name) for name in ("Ann", "Cat", "Dan")],
            "probes": observer.read_probes(),
            "events": observer.read_events(listener),
            "own": observer.read_replies("Bob"),
        }

    def check(gameweek, play_on):
        console.allow_picks("Bob")
        run_all_jobs(runtime)
        observer, snapshot = Observer(game, console, runtime), DatabaseSnapshot(runtime)
        observations = []
        for secrets in SECRETS:
            snapshot.restore()
            observations.append(observe(observer, secrets, gameweek, play_on))
        first, second = observations
        assert first["own"] != second["own"]
        assert SECRETS[0].note not in str(first["own"])
        assert any(first["mail"])
        assert first["events"]
        for channel in ("organiser", "player", "mail", "probes", "events"):
            assert first[channel] == second[channel], channel

    return check


def test_pick_stays_hidden_until_the_last_second(season, clock, assert_no_leak):
    last_second = season.get_lock_time(1) - timedelta(seconds=1)

    assert_no_leak(1, lambda: clock.set_time(last_second))


def test_pick_stays_hidden_when_its_fixture_is_postponed(season, assert_no_leak):
    fixture = season.feed.get_fixture(1, SECRETS[0].pick_team_id)

    assert_no_leak(1, fixture.postpone)


def test_pick_stays_hidden_when_an_elimination_voids_it(game, console, season, assert_no_leak):
    game.save_picks(1, Ann=A, Bob=A, Cat=A, Dan=F)
    season.play(1)

    assert_no_leak(2, lambda: console.override_outcome("Bob", 1, "loss"))


@pytest.mark.parametrize("game_input", [{"postponeRule": "repick"}])
def test_repick_stays_hidden_while_its_window_is_open(game, season, clock, assert_no_leak):
    game.save_picks(1, Ann=D, Bob=A, Cat=D, Dan=D)
    season.lock(1)
    season.postpone(1, A)

    assert_no_leak(1, lambda: clock.set_time(clock.now() + timedelta(hours=2)))
