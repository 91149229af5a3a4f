"""Plays many games through one season, on the server and on the checker side by side."""

from collections import Counter
from dataclasses import asdict
from datetime import datetime, timedelta
from itertools import product
from random import Random

from sqlalchemy import select

from dev.replay.checker.game import SEASON_END_DELAY, CheckedGame, CheckedRules
from dev.replay.checker.season import HOUR, CheckedSeason
from dev.replay.comparison import compare_picks, compare_statuses, list_played_gameweeks
from dev.replay.players import PickSender, SeededGame, SeededPlayer
from dev.replay.script import SeasonScript
from dev.replay.server import ReplayServer, check_equal
from stillin.feed.source import FeedDocuments
from stillin.rules.enums import AllOutRule, DrawRule, NoPickRule, PostponeRule, Verdict
from stillin.seasons.models import FixtureRecord

DEFAULT_RULES = CheckedRules("eliminate", "eliminate", "survive", "reinstateAll", extra_lives=0)
LARGE_GAME_ACCURACIES = [0.5] * 100
SMALL_GAME_ACCURACIES = [0.9, 0.9, 0.8, 0.8, 0.7, 0.7, 0.5, 0.2]
# Two players who know every result keep a game going past its 20th pick.
LONG_GAME_ACCURACIES = [1.0, 1.0, 0.95, 0.9, 0.7, 0.5]
LONG_GAME_INTERVAL = 5
SKIPPED_JOB_PROBABILITY = 0.3


class SeasonReplay:
    def __init__(self, server: ReplayServer, documents: FeedDocuments, seed: int) -> None:
        self._server = server
        self._random = Random(seed)
        self._script = SeasonScript(documents, self._random)
        self._season = CheckedSeason()
        self._printed_round_count = 0

    def play_season(self) -> Counter[str]:
        """Return counts of what was played, or raise `MismatchError`."""
        script, server = self._script, self._server
        import_times = script.list_import_times()
        start_time = script.get_lock_time(min(script.kickoffs)) - timedelta(days=7)
        end_time = max(import_times) + SEASON_END_DELAY
        server.clock.set_time(start_time)
        self._import_feed(start_time)
        games = self._create_games()
        sender = PickSender(server, script, self._load_fixture_ids(), self._random)

        live_games = games
        for now in sorted({start_time, end_time, *import_times, *script.list_deadlines()}):
            server.clock.set_time(now)
            self._update_checker(live_games, now)
            if now in import_times:
                self._import_feed(now)
                self._update_checker(live_games, now)
            if now == end_time or self._random.random() >= SKIPPED_JOB_PROBABILITY:
                server.advance_games()
                compare_statuses(server, live_games)
                self._print_new_rounds(games[0])
                live_games = [game for game in live_games if game.checked.get_alive_members()]
            for game in live_games:
                sender.send_picks(game, now)

        check_equal("Unfinished games", [game.label for game in live_games], [])
        compare_statuses(server, games)
        totals = {
            "games": len(games),
            "games past the 20th pick": compare_picks(server, games, script.team_ids),
            "rounds": sum(len(list_played_gameweeks(game)) for game in games),
            "postponements": sum(not each.match.kickoff for each in script.amendments),
        }
        return Counter(totals) + sender.counts

    def _import_feed(self, now: datetime) -> None:
        matches = self._script.list_matches(now)
        self._server.import_feed(self._script.create_documents(matches, now))
        self._season.import_matches(matches)

    def _update_checker(self, games: list[SeededGame], now: datetime) -> None:
        self._season.lock_gameweeks(now)
        for game in games:
            game.checked.update(now)

    def _load_fixture_ids(self) -> dict[int, int]:
        with self._server.runtime.begin() as context:
            records = context.db.scalars(select(FixtureRecord))
            return {record.feed_id: record.id for record in records}

    def _create_games(self) -> list[SeededGame]:
        """Create the 100-member game, then one game per rule combination."""
        first, *later = self._script.kickoffs
        games = [self._create_game(DEFAULT_RULES, first, LARGE_GAME_ACCURACIES)]
        combinations = product(DrawRule, NoPickRule, PostponeRule, AllOutRule)
        for index, combination in enumerate(combinations):
            rules = CheckedRules(*combination, extra_lives=self._random.choice([0, 0, 1, 2]))
            if index % LONG_GAME_INTERVAL == 0:
                games.append(self._create_game(rules, first, LONG_GAME_ACCURACIES))
            else:
                gameweek = self._random.choice(later)
                games.append(self._create_game(rules, gameweek, SMALL_GAME_ACCURACIES))
        return games

    def _create_game(
        self, rules: CheckedRules, gameweek: int, accuracies: list[float]
    ) -> SeededGame:
        deadline = self._script.get_lock_time(gameweek) - HOUR
        values = {**asdict(rules), "start_gameweek": gameweek, "join_deadline": deadline}
        accounts = self._server.create_game(len(accuracies), values)
        checked = CheckedGame(self._season, rules, len(accuracies), gameweek)
        label = f"Game {'/'.join(map(str, asdict(rules).values()))} from gameweek {gameweek}"
        return SeededGame(
            label, checked, [*map(SeededPlayer, accounts, checked.members, accuracies)]
        )

    def _print_new_rounds(self, game: SeededGame) -> None:
        team_names = {team_id: name for name, team_id in self._script.team_ids.items()}
        numbers = list_played_gameweeks(game)
        for number in numbers[self._printed_round_count :]:
            view = self._server.get_round(game.players[0].account, number)
            entries = [each for each in (*view.picks, *view.absences) if each.verdict]
            exits = Counter(
                team_names.get(each.team_id or 0, "no pick")
                for each in entries
                if each.verdict is Verdict.OUT
            )
            causes = ", ".join(f"{name} {count}" for name, count in exits.most_common(4))
            print(
                f"Gameweek {number:2}: {len(entries):3} entered, {exits.total():2} out, "
                f"{len(entries) - exits.total():3} still in  "
                f"{'everyone failed and is reinstated' if view.is_all_out else causes}".rstrip()
            )
            if number == numbers[-1] and not game.checked.get_alive_members():
                winners = [each.display_name for each in entries if each.verdict is not Verdict.OUT]
                print(f"Won by {', '.join(winners)}")
        self._printed_round_count = len(numbers)
