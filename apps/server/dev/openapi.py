"""Regenerate openapi.json: `python -m dev.openapi`."""

import json
from pathlib import Path

from flask import Flask

from dev.app import create_app
from repless_api.openapi import api

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def render_openapi_document(app: Flask) -> str:
    with app.app_context():
        return json.dumps(api.spec, indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi_document(create_app()), encoding="utf-8")
