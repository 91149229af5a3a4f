class PlanDriver:
    """One member's plan in one game, driven through the API."""

    def __init__(self, game, name):
        self.user = game.users[name]
        self.path = f"{game.path}/plans"

    def get_view(self):
        return self.user.get_json(self.path)

    def get_week(self, gameweek):
        return next(each for each in self.get_view()["items"] if each["gameweek"] == gameweek)

    def get_planned_teams(self):
        items = self.get_view()["items"]
        return {each["gameweek"]: each["plan"]["teamId"] for each in items if each["plan"]}

    def put(self, gameweek, team_id, **body):
        return self.user.request("PUT", f"{self.path}/{gameweek}", {"teamId": team_id, **body})

    def save(self, gameweek, team_id, **body):
        response = self.put(gameweek, team_id, **body)
        assert response.status_code == 200, response.text
        return response.json

    def delete(self, gameweek):
        return self.user.request("DELETE", f"{self.path}/{gameweek}")

    def enable_fallback(self):
        return self.user.request_json("PATCH", self.path, {"usesPlanFallback": True})

    def get_suggestion(self, week_count):
        return self.user.get_json(f"{self.path}/suggestion?weekCount={week_count}")

    def accept(self, *gameweek_team_pairs):
        items = [{"gameweek": number, "teamId": team} for number, team in gameweek_team_pairs]
        return self.user.request("POST", f"{self.path}/suggestion/accept", {"items": items})
