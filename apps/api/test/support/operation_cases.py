"""A valid call of every operation in openapi.json. A new operation must be added to `CASES`."""

from dataclasses import dataclass

from stillin.jobs.run_all import run_all_jobs
from test.support.operations import OPERATIONS
from test.support.season_driver import A, B, C, D, F

OK = "ok"
NOT_FOUND, REMOVED, FORBIDDEN = "404 game_not_found", "403 member_removed", "403 organiser_only"

# The results for a stranger, a removed member, a player and the organiser.
ANY_USER = (OK, OK, OK, OK)
MEMBERS = (NOT_FOUND, REMOVED, OK, OK)
ORGANISER = (NOT_FOUND, REMOVED, FORBIDDEN, OK)
NON_MEMBERS = (OK, "409 member_removed", "409 already_member", "409 already_member")

REASON = {"reason": "Agreed"}
DEADLINE = {"joinDeadline": "2026-08-28T12:00:00Z", "startGameweek": 3}
USAGE_EVENT = {"kind": "screen", "name": "home", "occurredAt": "2026-08-10T09:00:00Z"}


@dataclass(frozen=True)
class Case:
    expected: tuple[str, str, str, str]
    # A value that is a string in braces is replaced by that path parameter.
    body: dict | None = None
    stage: str = "open"


CASES = {
    "requestSignInCode": Case(ANY_USER, {"email": "maya@example.com"}),
    "createSession": Case(("422 code_expired",) * 4, {"email": "a@example.com", "code": "123456"}),
    "deleteCurrentSession": Case(ANY_USER),
    "getMe": Case(ANY_USER),
    "updateMe": Case(ANY_USER, {"shareUsage": True}),
    "deleteMe": Case(ANY_USER),
    "createUsageEvents": Case(ANY_USER, {"events": [USAGE_EVENT]}),
    "listNotifications": Case(ANY_USER),
    "markNotificationsRead": Case(ANY_USER, {"upToId": "1"}),
    # The notification is the removed member's.
    "markNotificationRead": Case(("404 not_found", OK, "404 not_found", "404 not_found")),
    "listTeams": Case(ANY_USER),
    "listGameweeks": Case(ANY_USER),
    "listFixtures": Case(ANY_USER),
    "listUpcomingFixtures": Case(ANY_USER),
    "getFixtureInsights": Case(ANY_USER),
    "getLeagueTable": Case(ANY_USER),
    "listGames": Case(ANY_USER),
    "createGame": Case(ANY_USER, {"name": "Family Cup", **DEADLINE}),
    "getInvite": Case(ANY_USER),
    "acceptInvite": Case(NON_MEMBERS),
    "getClaim": Case(ANY_USER),
    "acceptClaim": Case(NON_MEMBERS),
    # A removed member sees that they were removed, and why.
    "getGame": Case((NOT_FOUND, OK, OK, OK)),
    "leaveGame": Case((NOT_FOUND, REMOVED, OK, "409 organiser_cannot_leave")),
    "listMembers": Case(MEMBERS),
    "listAuditEntries": Case(MEMBERS),
    "listRounds": Case(MEMBERS),
    "getRound": Case(MEMBERS),
    "getRecap": Case(MEMBERS, stage="active"),
    "listPickOptions": Case(MEMBERS),
    "putPick": Case(MEMBERS, {"teamId": A}),
    "putOrganiserPicks": Case(MEMBERS, {"isAllowed": True}),
    "getMemberPlan": Case(MEMBERS),
    "updatePlanSettings": Case(MEMBERS, {"usesPlanFallback": True}),
    "putPlan": Case(MEMBERS, {"teamId": A}),
    "deletePlan": Case(MEMBERS),
    "getPlanSuggestion": Case(MEMBERS),
    "acceptPlanSuggestion": Case(MEMBERS, {"items": [{"gameweek": 2, "teamId": A}]}),
    "getRematch": Case(MEMBERS, stage="finished"),
    "acceptRematch": Case(MEMBERS, stage="finished"),
    "getConsole": Case(ORGANISER),
    "exportGame": Case(ORGANISER),
    "updateGame": Case(ORGANISER, {"name": "Family Cup"}),
    "resetJoinCode": Case(ORGANISER, {"joinCode": "{code}"}),
    "putAnnouncement": Case(ORGANISER, {"text": "Hello"}),
    "deleteAnnouncement": Case(ORGANISER),
    "sendReminders": Case(ORGANISER),
    "updateMember": Case(ORGANISER, {"status": "removed", **REASON}),
    "addGuest": Case(ORGANISER, {"displayName": "Granny"}),
    "createClaimLink": Case(ORGANISER),
    "revokeClaimLink": Case(ORGANISER),
    "listMemberPicks": Case(ORGANISER),
    "listMemberPickOptions": Case(ORGANISER),
    "putMemberPick": Case(ORGANISER, {"teamId": A}),
    "handOverGame": Case(ORGANISER, {"memberId": "{player_id}"}),
    "previewRuling": Case(ORGANISER, {"type": "cancellation"}),
    "cancelGame": Case(ORGANISER, REASON),
    "overrideOutcome": Case(ORGANISER, {"outcome": "win", **REASON}, stage="active"),
    "voidRound": Case(ORGANISER, REASON, stage="active"),
    "shareWin": Case(ORGANISER, REASON, stage="active"),
    "applyCorrection": Case(ORGANISER, {}, stage="corrected"),
    "createRematch": Case(ORGANISER, DEADLINE, stage="finished"),
}
STAGES = sorted({case.stage for case in CASES.values()})


def create_parameters(game, console, runtime):
    """Add the guest Grandad to `game`, remove its member Dan, and return path parameters."""
    run_all_jobs(runtime)
    guest_id = console.add_guest("Grandad").json["id"]
    console.set_status("Dan", "removed")
    return {
        "game_id": game.id,
        "code": game.join_code,
        "member_id": guest_id,
        "player_id": console.get_member_id("Bob"),
        "token": console.create_claim_link("Grandad")["token"],
        "notification_id": console.list_notifications("Dan", "statusChanged")[0]["id"],
        "fixture_id": game.get_round(1)["fixtures"][0]["id"],
        "gameweek": 1,
    }


def play_to_stage(stage, game, console, season):
    if stage == "open":
        return
    game.save_picks(1, Ann=A, Bob=B, Cat=C)
    console.enter_pick("Grandad", 1, F)
    season.play(1)
    if stage == "corrected":
        season.lock(2)
        season.set_result(1, D, 1, 0)
        season.run_job()
    if stage == "finished":
        console.post_ruling("/shared-win")
        console.request_json("POST", "/rematch", DEADLINE)


def create_body(operation_id, parameters):
    body = CASES[operation_id].body
    if body is None:
        return None
    return {
        name: value.format(**parameters) if isinstance(value, str) else value
        for name, value in body.items()
    }


def call_operation(user, operation_id, parameters):
    operation, body = OPERATIONS[operation_id], create_body(operation_id, parameters)
    response = user.request(operation.method, operation.path.format(**parameters), body)
    if response.status_code < 300:
        return OK
    return f"{response.status_code} {response.json['error']['code']}"
