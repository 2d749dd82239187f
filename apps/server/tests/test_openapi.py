import json

import pytest
import schemathesis
from hypothesis import settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.openapi import OPENAPI_PATH, render_openapi_document

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_dict(json.loads(OPENAPI_PATH.read_text()))


def test_openapi_file_is_current(app):
    assert OPENAPI_PATH.read_text() == render_openapi_document(app), "run `python -m dev.openapi`"


@pytest.fixture
def authorization(user):
    return {"Authorization": f"Bearer {user.token}"}


@schema.parametrize()
@settings(max_examples=50)
def test_responses_to_generated_requests_match_the_document(case, app, authorization):
    case.call_and_validate(app=app, headers=authorization, checks=CHECKS)
