import re
from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, BeforeValidator, Field

from stillin.users.schemas import User
from stillin.web.schemas import SINGLE_LINE, RequestSchema, ResponseSchema


def normalise_email(value: str) -> str:
    """Return the address in lower-case ASCII, with an international domain in Punycode."""
    # A mail header parser decodes RFC 2047 encoded words, which would change the recipient.
    if "=?" in value:
        raise ValueError("email must not contain an encoded word")
    # `test_environment` skips the DNS lookup and admits the `.test` domains of staging servers.
    address = validate_email(value, allow_smtputf8=False, test_environment=True)
    return f"{address.local_part}@{address.ascii_domain}".lower()


def remove_separators(value: object) -> object:
    return re.sub(r"[\s-]", "", value) if isinstance(value, str) else value


EmailAddress = Annotated[
    str,
    Field(max_length=254, json_schema_extra={"format": "email"}),
    AfterValidator(normalise_email),
    SINGLE_LINE,
]
SignInCode = Annotated[str, Field(pattern="^[0-9]{6}$"), BeforeValidator(remove_separators)]


class SignInCodeRequest(RequestSchema):
    email: EmailAddress


class SignInCodeReceipt(ResponseSchema):
    expires_in_seconds: int
    resend_in_seconds: int


class SessionRequest(RequestSchema):
    email: EmailAddress
    code: SignInCode


class Session(ResponseSchema):
    token: str
    user: User
