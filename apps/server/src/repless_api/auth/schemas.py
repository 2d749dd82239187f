import unicodedata
from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, BeforeValidator, Field, StringConstraints

from repless_api.schemas import ApiModel

CODE_LENGTH = 6
MAX_EMAIL_LENGTH = 254
# The email package decodes this sequence in a header, which would change the recipient.
ENCODED_WORD_PREFIX = "=?"


def normalize_email(email: str) -> str:
    """Return the lower-case form of `email`, with its domain in ASCII where possible."""
    email = unicodedata.normalize("NFKC", email).strip().lower()
    if ENCODED_WORD_PREFIX in email:
        raise ValueError(f"must not contain '{ENCODED_WORD_PREFIX}'")
    # test_environment admits the .test domain, which staging mail servers use.
    result = validate_email(email, check_deliverability=False, test_environment=True)
    return result.ascii_email or result.normalized


def normalize_code(code: object) -> object:
    """Convert full-width digits and remove whitespace, as in a pasted `123 456`."""
    if not isinstance(code, str):
        return code
    return "".join(unicodedata.normalize("NFKC", code).split())


Email = Annotated[
    str,
    StringConstraints(max_length=MAX_EMAIL_LENGTH),
    AfterValidator(normalize_email),
    Field(json_schema_extra={"format": "email"}),
]
SignInCode = Annotated[
    str, StringConstraints(pattern=rf"^[0-9]{{{CODE_LENGTH}}}$"), BeforeValidator(normalize_code)
]


class CodeRequest(ApiModel):
    email: Email


class CodeVerification(ApiModel):
    email: Email
    code: SignInCode


class Credentials(ApiModel):
    token: str = Field(description="Bearer token, valid for one year.")
    user_id: UUID
