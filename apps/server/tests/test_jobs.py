from datetime import timedelta

import pytest

from repless_api.auth.codes import delete_expired_codes
from repless_api.auth.tokens import delete_expired_tokens
from repless_api.jobs import create_celery_app
from repless_api.leaderboard.recompute import recompute_leaderboard
from tests.helpers import NOW, assert_score_counts_match_scores, count_rows, execute_sql

pytestmark = pytest.mark.usefixtures("clock")


def run_job(app, job, now=NOW, **options):
    with app.app_context():
        job(now, **options)


@pytest.mark.parametrize(
    ("age_minutes", "expected_rows"), [(9, [(True,)]), (10, [(False,)]), (60, [])]
)
def test_cleanup_clears_the_code_and_later_deletes_the_row(app, client, age_minutes, expected_rows):
    client.request_code()
    run_job(app, delete_expired_codes, NOW + timedelta(minutes=age_minutes))
    assert execute_sql(app, "SELECT code_hash IS NOT NULL FROM sign_in_states") == expected_rows


def test_cleanup_does_not_reset_the_limits(app, client, clock):
    for _ in range(5):
        client.request_code()
    clock.shift(timedelta(minutes=59))
    run_job(app, delete_expired_codes, NOW + timedelta(minutes=59))
    assert client.request_code().status_code == 429


@pytest.mark.parametrize(("age_days", "expected_count"), [(364, 1), (365, 0)])
def test_cleanup_deletes_only_expired_tokens(app, user, age_days, expected_count):
    run_job(app, delete_expired_tokens, NOW + timedelta(days=age_days))
    assert count_rows(app, "auth_tokens") == expected_count


@pytest.mark.parametrize(
    "corruption",
    [
        "DELETE FROM scores",
        "UPDATE scores SET score = 99",
        "DELETE FROM score_counts",
        "INSERT INTO score_counts VALUES ('weekly:2027-01-11', 500, 3)",
    ],
)
def test_recomputation_repairs_the_derived_tables(app, create_user, corruption):
    users = [create_user(f"User {minutes}", minutes) for minutes in (30, 20, 10)]
    execute_sql(app, corruption)
    run_job(app, recompute_leaderboard, batch_size=2)
    assert [(user.get_rank(), user.get_score()) for user in users] == [(1, 30), (2, 20), (3, 10)]
    assert_score_counts_match_scores(app)


def test_recomputation_keeps_correct_rows_unchanged(app, create_user):
    create_user("Lena", 10)
    expected_rows = execute_sql(app, "SELECT * FROM scores ORDER BY board")
    run_job(app, recompute_leaderboard, NOW + timedelta(hours=1))
    assert execute_sql(app, "SELECT * FROM scores ORDER BY board") == expected_rows


def test_recomputation_deletes_past_weeks(app, create_user):
    create_user("Lena", 10)
    run_job(app, recompute_leaderboard, NOW + timedelta(weeks=1))
    boards = execute_sql(app, "SELECT board FROM scores UNION SELECT board FROM score_counts")
    assert boards == [("alltime",)]


def test_every_task_is_scheduled(app, settings):
    celery_app = create_celery_app(app, settings)
    task_names = {name for name in celery_app.tasks if not name.startswith("celery.")}
    assert {entry["task"] for entry in celery_app.conf.beat_schedule.values()} == task_names
