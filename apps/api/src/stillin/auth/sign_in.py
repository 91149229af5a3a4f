"""Sign-in by one-time code. No table holds the code, or the address of a pending sign-in."""

import hmac
import secrets
from datetime import timedelta

import structlog
from sqlalchemy import ColumnElement, delete, select

from stillin.auth.digests import compute_digest
from stillin.auth.models import SignInCodeRecord
from stillin.errors import ApiError
from stillin.mail.compose import compose_message
from stillin.mail.mailer import MailDeliveryError, Mailer
from stillin.rate_limits.client_address import list_client_counters
from stillin.rate_limits.limiter import Counter, Limit, check_limits, delete_hits, record_hits
from stillin.runtime import Context

CODE_LIFETIME = timedelta(minutes=10)
RESEND_INTERVAL = timedelta(minutes=1)
MAX_WRONG_ATTEMPTS_PER_CODE = 5

CODES_PER_EMAIL = (
    Limit("codes_per_email_minute", 1, RESEND_INTERVAL),
    Limit("codes_per_email_hour", 5, timedelta(hours=1)),
)
WRONG_ATTEMPTS_PER_EMAIL = Limit("wrong_attempts_per_email", 20, timedelta(days=1))
# High enough for several 100-member games to sign in from one office network.
CODES_PER_IP = Limit("codes_per_ip", 500, timedelta(hours=1))
WRONG_ATTEMPTS_PER_IP = Limit("wrong_attempts_per_ip", 500, timedelta(hours=1))

logger = structlog.get_logger()


def send_code(context: Context, mailer: Mailer, email: str) -> None:
    """Mail a new code to `email`. A failed send leaves the previous code and limits unchanged."""
    client_counters = list_client_counters(context, CODES_PER_IP)
    email_counters = [Counter(limit, email) for limit in CODES_PER_EMAIL]
    check_limits(context, client_counters + email_counters)
    record_hits(context, client_counters)
    email_hit_ids = record_hits(context, email_counters)

    code = f"{secrets.randbelow(1_000_000):06d}"
    record = SignInCodeRecord(
        email_digest=_compute_email_digest(context, email),
        code_digest=_compute_code_digest(context, email, code),
        expires_at=context.clock.now() + CODE_LIFETIME,
    )
    context.db.add(record)
    # The commit releases the locks and the connection before the SMTP exchange.
    context.db.commit()

    message = compose_message(
        context.settings,
        context.clock.now(),
        recipient=email,
        subject=f"{code} is your Still In code",
        template="auth/templates/sign_in",
        values={"code": code, "lifetime_minutes": CODE_LIFETIME // timedelta(minutes=1)},
    )
    try:
        with mailer.open_session() as mail_session:
            mail_session.send(message)
    except MailDeliveryError as error:
        logger.warning("sign_in_mail_failed", reason=str(error))
        context.db.execute(delete(SignInCodeRecord).where(SignInCodeRecord.id == record.id))
        delete_hits(context, email_hit_ids)
        context.db.commit()
        raise ApiError(503, "mail_unavailable", "The sign-in e-mail could not be sent.") from error


def consume_code(context: Context, email: str, code: str) -> None:
    """Use up the code of `email`, or raise `ApiError`. Holds a lock on `email` until commit."""
    counters = list_client_counters(context, WRONG_ATTEMPTS_PER_IP)
    counters.append(Counter(WRONG_ATTEMPTS_PER_EMAIL, email))
    check_limits(context, counters)

    record = context.db.scalar(
        select(SignInCodeRecord)
        .where(_match_email(context, email))
        .order_by(SignInCodeRecord.id.desc())
        .limit(1)
        .with_for_update()
    )
    if record is None or not _is_usable(context, record):
        raise _create_code_error(is_usable=False)
    if not hmac.compare_digest(record.code_digest, _compute_code_digest(context, email, code)):
        record.wrong_attempt_count += 1
        record_hits(context, counters)
        # The failing request would otherwise roll the attempt back.
        context.db.commit()
        raise _create_code_error(is_usable=_is_usable(context, record))
    delete_codes(context, email)


def delete_codes(context: Context, email: str) -> None:
    context.db.execute(delete(SignInCodeRecord).where(_match_email(context, email)))


def prune_sign_in_codes(context: Context) -> None:
    now = context.clock.now()
    context.db.execute(delete(SignInCodeRecord).where(SignInCodeRecord.expires_at <= now))


def _is_usable(context: Context, record: SignInCodeRecord) -> bool:
    has_attempts_left = record.wrong_attempt_count < MAX_WRONG_ATTEMPTS_PER_CODE
    return has_attempts_left and context.clock.now() < record.expires_at


def _create_code_error(*, is_usable: bool) -> ApiError:
    # Not 401, which tells a client that its session has ended.
    if is_usable:
        error_code, message = "code_invalid", "The code does not match."
    else:
        error_code, message = "code_expired", "The address has no valid code. Request a new one."
    return ApiError(422, error_code, message, fields={"code": message})


def _match_email(context: Context, email: str) -> ColumnElement[bool]:
    return SignInCodeRecord.email_digest == _compute_email_digest(context, email)


def _compute_email_digest(context: Context, email: str) -> bytes:
    return compute_digest(context.settings, "sign_in_email", email)


def _compute_code_digest(context: Context, email: str, code: str) -> bytes:
    return compute_digest(context.settings, "sign_in_code", f"{email}:{code}")
