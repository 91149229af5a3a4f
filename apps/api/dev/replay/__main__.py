"""Replays a finished season and exits with status 1 if the checker disagrees with the server."""

from argparse import ArgumentParser
from pathlib import Path

from dev.replay.season_replay import SeasonReplay
from dev.replay.server import MismatchError, start_server
from stillin.feed.source import FeedDocuments


def main() -> None:
    parser = ArgumentParser(prog="python -m dev.replay", description=__doc__)
    parser.add_argument("season_directory", type=Path, help="holds teams.json and fixtures.json")
    parser.add_argument("--seed", type=int, default=1, help="seeds the players and postponements")
    arguments = parser.parse_args()
    directory: Path = arguments.season_directory

    with start_server() as server:
        try:
            documents = FeedDocuments(
                (directory / "teams.json").read_bytes(), (directory / "fixtures.json").read_bytes()
            )
            replay = SeasonReplay(server, documents, arguments.seed)
        except (OSError, ValueError, KeyError, TypeError) as error:
            parser.error(f"cannot replay {directory}: {error}")
        print(f"Replaying {directory.name} with seed {arguments.seed}. The 100-member game:")
        try:
            counts = replay.play_season()
        except MismatchError as error:
            raise SystemExit(f"The checker disagrees. {error}") from None
    summary = ", ".join(f"{count} {name}" for name, count in counts.items())
    print(f"The checker agrees under all 24 rule combinations: {summary}.")


if __name__ == "__main__":
    main()
