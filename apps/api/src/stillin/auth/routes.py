from stillin.auth.guard import get_identity, public
from stillin.auth.schemas import Session, SessionRequest, SignInCodeReceipt, SignInCodeRequest
from stillin.auth.sessions import create_session_token, end_session
from stillin.auth.sign_in import CODE_LIFETIME, RESEND_INTERVAL, consume_code, send_code
from stillin.users.schemas import User
from stillin.users.service import get_or_create_user
from stillin.web.json_blueprint import JsonBlueprint
from stillin.web.request_context import get_context, get_runtime

blueprint = JsonBlueprint("auth", __name__)


@blueprint.post("/auth/codes")
@public
@blueprint.input(SignInCodeRequest, arg_name="body")
@blueprint.output_model(SignInCodeReceipt, status_code=202)
def request_sign_in_code(body: SignInCodeRequest) -> SignInCodeReceipt:
    """Mail a sign-in code.

    Refusals: 429 `rate_limited`, 503 `mail_unavailable`.
    """
    send_code(get_context(), get_runtime().mailer, body.email)
    return SignInCodeReceipt(
        expires_in_seconds=int(CODE_LIFETIME.total_seconds()),
        resend_in_seconds=int(RESEND_INTERVAL.total_seconds()),
    )


@blueprint.post("/auth/sessions")
@public
@blueprint.input(SessionRequest, arg_name="body")
@blueprint.output_model(Session)
def create_session(body: SessionRequest) -> Session:
    """Exchange a sign-in code for a session token.

    Refusals: 422 `code_invalid`, 422 `code_expired`, 429 `rate_limited`.
    """
    context = get_context()
    consume_code(context, body.email, body.code)
    user = get_or_create_user(context, body.email)
    return Session(token=create_session_token(context, user.id), user=User.model_validate(user))


@blueprint.delete("/auth/sessions/current")
@blueprint.output({}, status_code=204)
def delete_current_session() -> str:
    end_session(get_context(), get_identity())
    return ""
