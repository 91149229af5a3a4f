"""The organiser's CSV export: one row per player, with two columns per gameweek."""

import csv
import io
import re
import unicodedata
from datetime import datetime

from stillin.games.access import Access
from stillin.games.loading import load_whole_game
from stillin.members.schemas import MemberView
from stillin.members.service import get_member_list
from stillin.rules.calendar import Calendar
from stillin.rules.enums import Absence, Verdict
from stillin.rules.state import Pick
from stillin.rules.visibility import is_pick_visible
from stillin.runtime import Context

MEMBER_HEADINGS = ("Name", "Role", "Status", "Out in gameweek", "Extra lives left", "Note")
FORMULA_PREFIXES = ("=", "+", "-", "@")
LABEL_BY_ABSENCE = {Absence.BYE: "Bye", Absence.MISSED: "No pick"}


def generate_csv(context: Context, access: Access) -> bytes:
    """Return UTF-8 with a byte order mark, without which Excel garbles accents."""
    game, now = load_whole_game(context.db, access.game), context.clock.now()
    picks_by_member = {member.id: member.picks for member in game.members}
    numbers = [each.gameweek for each in game.rounds]
    if game.pick_gameweek is not None:
        numbers.append(game.pick_gameweek)

    output = io.StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    round_headings = (f"GW{number} {each}" for number in numbers for each in ("pick", "outcome"))
    writer.writerow([*MEMBER_HEADINGS, *round_headings])
    for member in get_member_list(context, access).items:
        cells = _format_member(member)
        for number in numbers:
            cells.extend(_format_pick(picks_by_member[member.id].get(number), access.calendar, now))
        writer.writerow(map(escape_formula, cells))
    return output.getvalue().encode("utf-8-sig")


def get_file_name(game_name: str) -> str:
    stem = "-".join(re.findall(r"\w+", game_name.lower()))
    return f"{stem or 'game'}.csv"


def escape_formula(cell: str) -> str:
    """Prefix an apostrophe if a spreadsheet could evaluate `cell`, also in full-width form."""
    is_formula = unicodedata.normalize("NFKC", cell).lstrip().startswith(FORMULA_PREFIXES)
    return f"'{cell}" if is_formula else cell


def _format_member(member: MemberView) -> list[str]:
    return [
        member.display_name,
        "Guest" if member.is_guest else member.role.capitalize(),
        member.status.capitalize(),
        str(member.eliminated_gameweek or ""),
        str(member.lives_left),
        member.organiser_note or "",
    ]


def _format_pick(pick: Pick | None, calendar: Calendar, now: datetime) -> tuple[str, str]:
    if pick is None:
        return "", ""
    gameweek = calendar.gameweeks[pick.gameweek]
    # The file gets passed around, so it hides even the picks that the organiser can see.
    if not is_pick_visible(pick, gameweek, now, is_own=False, is_viewer_organiser=False):
        return "" if pick.is_void else "Hidden", ""
    team_name = next((team.name for team in calendar.teams if team.id == pick.team_id), "")
    remarks = [
        remark
        for remark, applies in (
            (pick.outcome or "", pick.outcome is not None),
            ("life lost", pick.verdict is Verdict.LIFE_LOST),
            ("overridden", pick.is_overridden),
            ("put back in", pick.is_reinstated),
        )
        if applies
    ]
    label = LABEL_BY_ABSENCE[pick.absence] if pick.absence else team_name
    return label, ", ".join(remarks).capitalize()
