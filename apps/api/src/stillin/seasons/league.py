"""How the league dates its matches and names its seasons."""

from zoneinfo import ZoneInfo

LEAGUE_TIME_ZONE = ZoneInfo("Europe/London")


def format_season(start_year: int) -> str:
    return f"{start_year}-{(start_year + 1) % 100:02}"
