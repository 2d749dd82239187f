"""Periodic maintenance. No request depends on these jobs having run."""

from datetime import UTC, datetime

from celery import Celery
from celery.schedules import crontab
from flask import Flask

from repless_api.auth.codes import delete_expired_codes
from repless_api.auth.tokens import delete_expired_tokens
from repless_api.config import AppSettings
from repless_api.leaderboard.recompute import recompute_leaderboard

DELETE_EXPIRED_CREDENTIALS_TASK = "delete_expired_credentials"
RECOMPUTE_LEADERBOARD_TASK = "recompute_leaderboard"

SCHEDULE_BY_TASK = {
    DELETE_EXPIRED_CREDENTIALS_TASK: crontab(minute="*/15"),
    RECOMPUTE_LEADERBOARD_TASK: crontab(hour=3, minute=5),
}


def create_celery_app(flask_app: Flask, settings: AppSettings) -> Celery:
    celery_app = Celery("repless_api", broker=settings.redis_url)
    celery_app.conf.update(
        broker_transport_options={"global_keyprefix": f"{settings.redis_key_prefix}:"},
        task_ignore_result=True,
        timezone="UTC",
        beat_schedule={
            task_name: {"task": task_name, "schedule": schedule}
            for task_name, schedule in SCHEDULE_BY_TASK.items()
        },
    )

    @celery_app.task(name=DELETE_EXPIRED_CREDENTIALS_TASK, shared=False)
    def run_credential_cleanup() -> None:
        with flask_app.app_context():
            now = datetime.now(UTC)
            delete_expired_codes(now)
            delete_expired_tokens(now)

    @celery_app.task(name=RECOMPUTE_LEADERBOARD_TASK, shared=False)
    def run_leaderboard_recomputation() -> None:
        with flask_app.app_context():
            recompute_leaderboard(datetime.now(UTC))

    return celery_app
