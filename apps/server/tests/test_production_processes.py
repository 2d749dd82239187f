"""Tests of the production entry points, each in a real process."""

import requests

from dev.processes import LOOPBACK_HOST, run_gunicorn, run_python_module, wait_until
from repless_api.jobs import (
    DELETE_EXPIRED_CREDENTIALS_TASK,
    RECOMPUTE_LEADERBOARD_TASK,
    create_celery_app,
)
from tests.helpers import (
    EMAIL,
    build_session,
    count_rows,
    execute_sql,
    extract_code,
    run_python_to_completion,
)


def post(port, path, **options):
    return requests.post(f"http://{LOOPBACK_HOST}:{port}{path}", timeout=60, **options)


def test_production_refuses_to_start_without_settings():
    result = run_python_to_completion(["-c", "import repless_api.wsgi"], {})
    assert result.returncode == 1
    assert "SECRET_KEY: Field required" in result.stderr


def test_gunicorn_signs_in_with_a_code_sent_by_smtp(environment, inbox):
    with run_gunicorn({**environment, "SMTP_PORT": str(inbox.port)}, worker_count=2) as port:
        post(port, "/auth/code", json={"email": EMAIL})
        code = extract_code(inbox.messages[0].get_content())
        assert post(port, "/auth/verify", json={"email": EMAIL, "code": code}).status_code == 200


def test_gunicorn_rejects_a_chunked_body_over_64_kb(environment):
    with run_gunicorn(environment, worker_count=1) as port:
        chunks = iter([b"{}", b" " * 70_000])
        headers = {"Content-Type": "application/json"}
        assert post(port, "/auth/code", data=chunks, headers=headers).status_code == 413


def test_queue_repeated_after_a_restart_is_counted_once(environment, user):
    sessions = [build_session(60) for _ in range(20)]
    headers = {"Authorization": f"Bearer {user.token}"}
    for batch in (sessions[:10], sessions):
        with run_gunicorn(environment, worker_count=1) as port:
            post(port, "/sessions", json=batch, headers=headers)
    assert user.get_score() == 20


def test_celery_worker_runs_the_queued_jobs(app, settings, environment, create_user):
    create_user("Lena", 10)
    execute_sql(app, "DELETE FROM scores")
    execute_sql(app, "UPDATE auth_tokens SET expires_at = now()")
    with create_celery_app(app, settings) as celery_app:
        celery_app.send_task(RECOMPUTE_LEADERBOARD_TASK)
        celery_app.send_task(DELETE_EXPIRED_CREDENTIALS_TASK)

    arguments = ["celery", "-A", "repless_api.worker", "worker", "--concurrency=1"]
    with run_python_module([*arguments, "--without-mingle"], environment):
        wait_until(lambda: count_rows(app, "auth_tokens") == 0)
    assert count_rows(app, "scores") == 2
