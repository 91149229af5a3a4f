"""Checks the server against feeds that were recorded around six real schedule changes.

Usage: python -m dev.replay.feed_changes DATA_DIRECTORY
"""

from argparse import ArgumentParser
from pathlib import Path

from dev.replay import scenarios
from dev.replay.recording import Recording
from dev.replay.server import MismatchError, start_server

SCENARIOS = (
    ("changes/2022-09-round-7-postponed", scenarios.check_void_gameweek),
    ("changes/2023-12-bournemouth-luton-abandoned", scenarios.check_abandoned_match),
    ("changes/2024-12-everton-liverpool-postponed", scenarios.check_postponement_before_lock),
    ("changes/2024-12-everton-liverpool-postponed", scenarios.check_postponement_after_lock),
    ("changes/2025-02-villa-liverpool-brought-forward", scenarios.check_match_brought_forward),
    ("changes/2026-11-tv-moves", scenarios.check_moved_kickoffs),
    ("changes/2026-12-same-day-delay", scenarios.check_delayed_kickoff),
    ("seasons/2026-27", scenarios.check_current_lock),
)


def main() -> None:
    parser = ArgumentParser(prog="python -m dev.replay.feed_changes")
    parser.add_argument("data_directory", type=Path, help="holds changes/ and seasons/")
    data_directory: Path = parser.parse_args().data_directory
    failure_count = 0
    for name, check in SCENARIOS:
        if not (data_directory / name).is_dir():
            parser.error(f"{data_directory / name} is not a directory")
        with start_server() as server:
            try:
                check(Recording(server, data_directory / name))
                print(f"ok      {name}: {check.__doc__}")
            except MismatchError as error:
                print(f"FAILED  {name}: {error}")
                failure_count += 1
    raise SystemExit(1 if failure_count else 0)


if __name__ == "__main__":
    main()
