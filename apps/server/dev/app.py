"""The development app. Also the target of `flask --app dev.app db ...`."""

import os

from flask import Flask
from flask_cors import CORS
from pydantic import SecretStr

from repless_api import app as production_app
from repless_api.config import AppSettings
from repless_api.mail import Mailer

# Without a host and a user, libpq connects through the local socket as the OS user.
DEFAULT_DATABASE_URL = "postgresql:///repless"
# Constant, so that tokens survive a restart. Too short to be accepted in production.
SECRET_KEY = "development-only"


class ConsoleMailer:
    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        print(f"Mail to {recipient}: {body.splitlines()[0]}", flush=True)


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def create_app(mailer: Mailer | None = None) -> Flask:
    settings = AppSettings(
        database_url=get_database_url(), redis_url="memory://", secret_key=SecretStr(SECRET_KEY)
    )
    app = production_app.create_app(settings, mailer or ConsoleMailer())
    # The browser preview is served from another origin.
    CORS(app, expose_headers=["Date", "Retry-After"])
    return app
