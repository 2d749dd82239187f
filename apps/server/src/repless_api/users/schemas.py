from typing import Annotated
from uuid import UUID

from iso3166 import countries_by_alpha2
from pydantic import AfterValidator, Field

from repless_api.schemas import ApiModel
from repless_api.users.display_names import (
    MAX_DISPLAY_NAME_LENGTH,
    MIN_DISPLAY_NAME_LENGTH,
    normalize_display_name,
)


def normalize_country_code(country_code: str) -> str:
    country_code = country_code.strip().upper()
    if country_code not in countries_by_alpha2:
        raise ValueError("must be an ISO 3166-1 alpha-2 code")
    return country_code


# The validators enforce the documented constraints after they have normalized the value.
DisplayName = Annotated[
    str,
    AfterValidator(normalize_display_name),
    Field(
        json_schema_extra={
            "minLength": MIN_DISPLAY_NAME_LENGTH,
            "maxLength": MAX_DISPLAY_NAME_LENGTH,
        }
    ),
]
CountryCode = Annotated[
    str,
    AfterValidator(normalize_country_code),
    Field(json_schema_extra={"pattern": "^[A-Za-z]{2}$"}),
]


class AccountUpdate(ApiModel):
    display_name: DisplayName
    country_code: CountryCode | None = Field(default=None, description="ISO 3166-1 alpha-2.")


class Account(ApiModel):
    user_id: UUID
    email: str
    display_name: str | None = Field(description="Null until the user has chosen one.")
    country_code: str | None
