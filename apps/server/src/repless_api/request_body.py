"""Size limit and JSON parsing of request bodies."""

from typing import Any

from flask import Flask, request
from flask.json.provider import DefaultJSONProvider
from pydantic_core import from_json
from werkzeug.exceptions import RequestEntityTooLarge

MAX_BODY_BYTES = 64 * 1024


class StrictJsonProvider(DefaultJSONProvider):
    """Unlike the json module, raises ValueError for NaN, lone surrogates and deep nesting."""

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        return from_json(s, allow_inf_nan=False)


def enforce_body_size_limit() -> None:
    if len(request.get_data()) > MAX_BODY_BYTES:
        raise RequestEntityTooLarge


def register_body_parsing(app: Flask) -> None:
    app.json = StrictJsonProvider(app)
    # Werkzeug truncates a chunked body at MAX_CONTENT_LENGTH without an error. The extra byte
    # lets enforce_body_size_limit detect that.
    app.config["MAX_CONTENT_LENGTH"] = MAX_BODY_BYTES + 1
    app.before_request(enforce_body_size_limit)
