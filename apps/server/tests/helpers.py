import re
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime
from threading import Barrier
from uuid import uuid4

from sqlalchemy import text

from dev.processes import PROCESS_TIMEOUT_SEC, SERVER_DIRECTORY
from repless_api.database import db

EMAIL = "lena@example.com"
# A Wednesday.
NOW = datetime(2027, 1, 13, 12, tzinfo=UTC)
WEEK_START = datetime(2027, 1, 11, tzinfo=UTC)
HOUR_SEC = 3600


class RecordingMailer:
    def __init__(self):
        self.messages = []
        self.error = None

    def send_mail(self, recipient, subject, body):
        if self.error:
            raise self.error
        self.messages.append((recipient, body))

    def get_last_code(self, email=EMAIL):
        return extract_code([body for recipient, body in self.messages if recipient == email][-1])


class ApiClient:
    """Sends requests to an in-process app, with a token after sign_in."""

    def __init__(self, app):
        self.app = app
        self.token = None
        self.user_id = None

    def send(self, method, path, **options):
        if self.token:
            options.setdefault("headers", {"Authorization": f"Bearer {self.token}"})
        return self.app.test_client().open(path, method=method, **options)

    def request_code(self, email=EMAIL, **options):
        return self.send("POST", "/auth/code", json={"email": email}, **options)

    def verify_code(self, code, email=EMAIL):
        return self.send("POST", "/auth/verify", json={"email": email, "code": code})

    def sign_in(self, email=EMAIL):
        self.request_code(email)
        body = self.verify_code(self.app.extensions["mailer"].get_last_code(email), email).json
        self.token, self.user_id = body["token"], body["userId"]
        return self

    def update_account(self, display_name, country_code=None):
        body = {"displayName": display_name, "countryCode": country_code}
        return self.send("PUT", "/me", json=body)

    def upload_sessions(self, body):
        return self.send("POST", "/sessions", json=body)

    def get_leaderboard(self, period="weekly"):
        return self.send("GET", "/leaderboard", query_string={"period": period}).json

    def get_score(self, period="weekly"):
        return self.get_leaderboard(period)["currentUser"]["score"]

    def get_rank(self, period="weekly"):
        return self.get_leaderboard(period)["currentUser"]["rank"]


def extract_code(mail_body):
    return re.search(r"\b\d{6}\b", mail_body).group()


def build_wrong_code(code):
    return f"{(int(code) + 1) % 10**6:06}"


def build_session(active_sec=600, ended_at=None, **fields):
    ended_at = ended_at or datetime.now(UTC)
    return {"id": str(uuid4()), "endedAt": ended_at.isoformat(), "activeSec": active_sec, **fields}


def get_invalid_fields(response):
    assert response.status_code == 422
    return [error["field"] for error in response.json["fields"]]


def execute_sql(app, statement):
    with app.app_context():
        result = db.session.execute(text(statement))
        rows = result.all() if result.returns_rows else None
        db.session.commit()
        return rows


def count_rows(app, table_name):
    return execute_sql(app, f"SELECT count(*) FROM {table_name}")[0][0]


def assert_score_counts_match_scores(app):
    expected = execute_sql(app, "SELECT board, score, count(*) FROM scores GROUP BY 1, 2")
    actual = execute_sql(
        app, "SELECT board, score, user_count FROM score_counts WHERE user_count <> 0"
    )
    assert sorted(actual) == sorted(expected)


def run_concurrently(functions):
    barrier = Barrier(len(functions))

    def call_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_after_barrier, functions))


def run_python_to_completion(arguments, environment):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
        timeout=PROCESS_TIMEOUT_SEC,
    )
