"""Start the development server. It needs PostgreSQL, and neither Redis nor an SMTP server."""

import argparse
import signal
import sys
from contextlib import suppress

from flask import Flask
from flask_migrate import upgrade
from sqlalchemy import URL
from sqlalchemy.exc import DBAPIError
from werkzeug.serving import make_server

from dev.app import ConsoleMailer, create_app, get_database_url
from dev.databases import create_database_if_missing, drop_database, is_test_database
from dev.sample_data import register_sample_data
from repless_api.config import SmtpSettings, parse_database_url
from repless_api.mail import Mailer, SmtpMailer


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--host", default="0.0.0.0")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument(
        "--smtp-port", type=int, help="send mail to this port of 127.0.0.1 instead of printing it"
    )
    parser.add_argument(
        "--reset-database", action="store_true", help="drop the database first; test databases only"
    )
    parser.add_argument("--no-sample-data", action="store_true", help="omit the sample leaderboard")
    return parser.parse_args()


def create_mailer(smtp_port: int | None) -> Mailer:
    if smtp_port is None:
        return ConsoleMailer()
    return SmtpMailer(
        SmtpSettings(
            smtp_host="127.0.0.1",
            smtp_port=smtp_port,
            smtp_security="none",
            mail_from="Repless <sign-in@repless.test>",
        )
    )


def read_database_url() -> URL:
    try:
        return parse_database_url(get_database_url())
    except ValueError as error:
        sys.exit(f"DATABASE_URL {error}.")


def prepare_database(app: Flask, url: URL, should_reset: bool) -> None:
    if should_reset and not is_test_database(url):
        sys.exit(
            f"--reset-database refuses to drop '{url.database}': the database name must contain "
            "'test' as an underscore-separated word, as in 'repless_test'."
        )
    try:
        if should_reset:
            drop_database(url)
        create_database_if_missing(url)
    except DBAPIError as error:
        cause = str(error.orig).splitlines()[0]
        sys.exit(
            f"Cannot open the database '{url.database}'. Start PostgreSQL, or set DATABASE_URL to "
            f"postgresql://user:password@host:5432/{url.database} ({cause})"
        )
    with app.app_context():
        upgrade()


def run_server(arguments: argparse.Namespace) -> None:
    database_url = read_database_url()
    app = create_app(create_mailer(arguments.smtp_port))
    prepare_database(app, database_url, arguments.reset_database)
    if not arguments.no_sample_data:
        register_sample_data(app)
    server = make_server(arguments.host, arguments.port, app, threaded=True)
    print(f"Repless API listening on http://{arguments.host}:{server.port}", flush=True)
    server.serve_forever()


if __name__ == "__main__":
    # SIGINT is set too, because a background process of a shell script inherits it as ignored.
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, signal.default_int_handler)
    with suppress(KeyboardInterrupt):
        run_server(parse_arguments())
