REASON = "Agreed in the group chat"


class ConsoleDriver:
    """The organiser's calls on a `GameDriver`'s game. Members are addressed by display name."""

    def __init__(self, game):
        self.game = game

    def request(self, method, path, body=None):
        return self.game.organiser.request(method, self.game.path + path, body)

    def request_json(self, method, path, body=None):
        return self.game.organiser.request_json(method, self.game.path + path, body)

    def get_member_id(self, name):
        return self.game.get_members()[name]["id"]

    def get_view(self):
        return self.request_json("GET", "/console")

    def list_audit_entries(self, viewer=None):
        """Return the entries, oldest first."""
        user = self.game.users.get(viewer, self.game.organiser)
        return user.get_json(f"{self.game.path}/audit")["items"][::-1]

    def list_audit_details(self):
        """Return each entry's sentence, without its reason."""
        entries = self.list_audit_entries()
        return ["".join(segment["text"] for segment in entry["segments"]) for entry in entries]

    def list_notifications(self, name, notice_type):
        items = self.game.users[name].get_json("/notifications")["items"]
        return [item for item in items if item["type"] == notice_type]

    def patch_member(self, name, **body):
        return self.request("PATCH", f"/members/{self.get_member_id(name)}", body)

    def set_status(self, name, status):
        return self.patch_member(name, status=status, reason=REASON)

    def override_outcome(self, name, gameweek, outcome, **body):
        path = f"/rounds/{gameweek}/overrides/{self.get_member_id(name)}"
        return self.request("PUT", path, {"outcome": outcome, "reason": REASON, **body})

    def post_ruling(self, path):
        return self.request("POST", path, {"reason": REASON})

    def preview_ruling(self, ruling_type, name=None, **body):
        member_id = self.get_member_id(name) if name else None
        body = {"type": ruling_type, "memberId": member_id, **body}
        return self.request_json("POST", "/preview", body)

    def add_guest(self, name):
        return self.request("POST", "/guests", {"displayName": name})

    def allow_picks(self, name, is_allowed=True):
        path = f"{self.game.path}/membership/organiser-picks"
        return self.game.users[name].request_json("PUT", path, {"isAllowed": is_allowed})

    def enter_pick(self, name, gameweek, team_id):
        path = f"/members/{self.get_member_id(name)}/picks/{gameweek}"
        return self.request("PUT", path, {"teamId": team_id})

    def request_options(self, name, gameweek):
        return self.request("GET", f"/members/{self.get_member_id(name)}/picks/{gameweek}/options")

    def create_claim_link(self, name):
        return self.request_json("POST", f"/members/{self.get_member_id(name)}/claim-link")

    def hand_over(self, name):
        return self.request("PUT", "/organiser", {"memberId": self.get_member_id(name)})


def list_names(members):
    return [member["displayName"] for member in members]
