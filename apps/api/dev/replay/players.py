"""Seeded players, who send the same picks to the server and to the checker."""

from collections import Counter
from dataclasses import dataclass, field
from datetime import datetime
from random import Random

from dev.replay.checker.game import CheckedGame, CheckedMember
from dev.replay.checker.season import Choice
from dev.replay.script import SeasonScript
from dev.replay.server import Player, ReplayServer, check_equal

NO_PICK_PROBABILITY = 0.08
NO_REPICK_PROBABILITY = 0.5
POSTPONED_PICK_PROBABILITY = 0.3
RANDOM_REQUEST_PROBABILITY = 0.05


@dataclass
class SeededPlayer:
    account: Player
    checked: CheckedMember
    # The probability of choosing a team that goes on to win. At 1 the player never forgets.
    accuracy: float
    # The (gameweek, postponed match id) pairs that the player has already acted on.
    decisions: set[tuple[int, int | None]] = field(default_factory=set)


@dataclass
class SeededGame:
    label: str
    checked: CheckedGame
    players: list[SeededPlayer]

    @property
    def id(self) -> str:
        return self.players[0].account.game_id


class PickSender:
    def __init__(
        self,
        server: ReplayServer,
        script: SeasonScript,
        fixture_ids: dict[int, int],
        random: Random,
    ) -> None:
        self._server = server
        self._script = script
        self._fixture_ids = fixture_ids
        self._random = random
        self._postponed_ids = {amendment.match.id for amendment in script.amendments}
        self._winners = {
            match.id: match.home if match.score[0] > match.score[1] else match.away
            for match in script.results.values()
            if match.score and match.score[0] != match.score[1]
        }
        self._win_counts = Counter(self._winners.values())
        self.counts: Counter[str] = Counter()

    def send_picks(self, game: SeededGame, now: datetime) -> None:
        open_gameweek = game.checked.season.find_open_gameweek(game.checked.first_gameweek)
        for player in game.players:
            numbers = [n for n, entry in player.checked.entries.items() if entry.window_end]
            for number in [*numbers, *([open_gameweek] if open_gameweek else [])]:
                if player.checked.status == "alive":
                    self._decide_pick(game, player, number, now)
        if open_gameweek and self._random.random() < RANDOM_REQUEST_PROBABILITY:
            self._send_random_request(game, open_gameweek + self._random.randint(-1, 1), now)

    def _decide_pick(
        self, game: SeededGame, player: SeededPlayer, gameweek: int, now: datetime
    ) -> None:
        entry = player.checked.entries.get(gameweek)
        if entry and not game.checked.season.is_postponed(entry.choice.match_id, gameweek):
            return
        decision = (gameweek, entry.choice.match_id if entry else None)
        if decision in player.decisions and player.accuracy < 1:
            return
        player.decisions.add(decision)
        skip_probability = NO_REPICK_PROBABILITY if entry else NO_PICK_PROBABILITY
        if player.accuracy < 1 and self._random.random() < skip_probability:
            self.counts["forgotten picks and repicks"] += 1
        elif choices := game.checked.get_legal_choices(player.checked, gameweek, now):
            self._send_pick(game, player, gameweek, self._choose_team(player, choices), now)

    def _choose_team(self, player: SeededPlayer, choices: list[Choice]) -> Choice:
        postponed = [choice for choice in choices if choice.match_id in self._postponed_ids]
        winning = [c for c in choices if self._winners.get(c.match_id) == c.team]
        if player.accuracy == 1:
            # Using the weakest winner first keeps strong teams for the end of the cycle.
            return min(winning or choices, key=lambda choice: self._win_counts[choice.team])
        if postponed and self._random.random() < POSTPONED_PICK_PROBABILITY:
            return self._random.choice(postponed)
        is_informed = winning and self._random.random() < player.accuracy
        return self._random.choice(winning if is_informed else choices)

    def _send_random_request(self, game: SeededGame, gameweek: int, now: datetime) -> None:
        """Send a pick that may be late, early, of a used team, or from a member who is out."""
        players = [player for player in game.players if player.accuracy < 1]
        if choices := game.checked.season.get_choices(gameweek):
            player = self._random.choice(players)
            self._send_pick(game, player, gameweek, self._random.choice(choices), now)

    def _send_pick(
        self, game: SeededGame, player: SeededPlayer, gameweek: int, choice: Choice, now: datetime
    ) -> None:
        is_legal = choice in game.checked.get_legal_choices(player.checked, gameweek, now)
        team_id, fixture_id = self._script.team_ids[choice.team], self._fixture_ids[choice.match_id]
        refusal = self._server.put_pick(player.account, gameweek, team_id, fixture_id)
        label = f"{game.label} at {now}, acceptance of {choice.team} in gameweek {gameweek}"
        check_equal(f"{label} (refusal {refusal})", refusal is None, is_legal)
        if is_legal:
            game.checked.set_pick(player.checked, gameweek, choice)
            self.counts["repicks" if game.checked.season.is_locked(gameweek) else "picks"] += 1
        else:
            self.counts["refused picks"] += 1
