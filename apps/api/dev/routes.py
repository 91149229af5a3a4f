"""The /dev routes. They exist only in the development server."""

from apiflask import APIBlueprint

from dev.database import delete_all_rows
from dev.demo.clock import OffsetClock
from dev.demo.simulation import Simulation
from dev.demo.users import TEST_LOGINS, get_address, get_or_create_user
from dev.fake_clock import FakeClock
from dev.fake_mailer import FakeMailer, get_plain_text
from stillin.auth.guard import get_user, public
from stillin.auth.sessions import create_session_token
from stillin.errors import ApiError
from stillin.jobs.run_all import run_all_jobs
from stillin.web.request_context import get_context, get_runtime
from stillin.web.schemas import Instant, RequestSchema

MAX_MAIL_COUNT = 50

Json = dict[str, object]


class ClockInput(RequestSchema):
    now: Instant


class MailQuery(RequestSchema):
    to: str | None = None


class TestLoginInput(RequestSchema):
    name: str


class PlayInput(RequestSchema):
    is_stopping_live: bool = False


def create_dev_blueprint(
    clock: FakeClock | OffsetClock, mailer: FakeMailer, simulation: Simulation | None
) -> APIBlueprint:
    blueprint = APIBlueprint("dev", __name__, url_prefix="/dev", enable_openapi=False)

    @blueprint.put("/clock")
    @public
    @blueprint.input(ClockInput)
    def set_clock(json_data: ClockInput) -> Json:
        clock.set_time(json_data.now)
        return {"now": clock.now().isoformat()}

    @blueprint.post("/job")
    @public
    def run_job() -> Json:
        run_all_jobs(get_runtime())
        return {}

    @blueprint.get("/mail")
    @public
    @blueprint.input(MailQuery, location="query")
    def list_mail(query_data: MailQuery) -> Json:
        latest = mailer.messages[::-1][:MAX_MAIL_COUNT]
        messages = mailer.list_messages_to(query_data.to) if query_data.to else latest
        return {
            "items": [
                {"to": each["To"], "subject": each["Subject"], "text": get_plain_text(each)}
                for each in messages
            ]
        }

    @blueprint.get("/demo")
    @public
    def get_demo() -> Json:
        return {
            "logins": [{**vars(each), "email": get_address(each.name)} for each in TEST_LOGINS],
            "playableGameweek": simulation.find_current_gameweek() if simulation else None,
        }

    @blueprint.post("/sessions")
    @public
    @blueprint.input(TestLoginInput)
    def create_test_session(json_data: TestLoginInput) -> Json:
        if json_data.name not in (each.name for each in TEST_LOGINS):
            raise ApiError(404, "not_found", f"No test login is named {json_data.name!r}.")
        context = get_context()
        user = get_or_create_user(context, json_data.name)
        return {"token": create_session_token(context, user.id)}

    @blueprint.post("/demo/play")
    @blueprint.input(PlayInput)
    def play_gameweek(json_data: PlayInput) -> Json:
        if simulation is None:
            raise ApiError(409, "no_demo", "Only the sample season's gameweeks can be played.")
        simulation.play_gameweek(get_user().id, is_stopping_live=json_data.is_stopping_live)
        return {}

    return blueprint


def create_reset_blueprint(mailer: FakeMailer) -> APIBlueprint:
    """Lets end-to-end tests share one server. Register it only on a temporary database."""
    blueprint = APIBlueprint("dev_reset", __name__, url_prefix="/dev", enable_openapi=False)

    @blueprint.delete("/data")
    @public
    def delete_data() -> Json:
        delete_all_rows(get_runtime().engine)
        mailer.messages.clear()
        return {}

    return blueprint
