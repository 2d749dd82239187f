from collections import Counter
from functools import partial

import pytest

from repless_api.leaderboard.recompute import recompute_leaderboard, repair_score_counts
from tests.helpers import (
    HOUR_SEC,
    NOW,
    assert_score_counts_match_scores,
    build_session,
    build_wrong_code,
    count_rows,
    execute_sql,
    run_concurrently,
)

pytestmark = pytest.mark.usefixtures("clock")

THREAD_COUNT = 8


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


def upload_minutes(user, upload_count):
    return {user.upload_sessions(build_session(60)).status_code for _ in range(upload_count)}


def test_same_session_is_counted_once(user):
    responses = run_concurrently([partial(user.upload_sessions, build_session(600))] * THREAD_COUNT)
    assert (count_statuses(responses), user.get_score()) == ({200: THREAD_COUNT}, 10)


def test_uploads_do_not_exceed_the_daily_cap(user):
    sessions = [build_session(4 * HOUR_SEC) for _ in range(THREAD_COUNT)]
    responses = run_concurrently([partial(user.upload_sessions, session) for session in sessions])
    accepted_count = sum(len(response.json["acceptedIds"]) for response in responses)
    assert (accepted_count, user.get_score()) == (6, 24 * 60)


def test_users_with_equal_scores_do_not_deadlock(app, create_user):
    users = [create_user(f"User {index}") for index in range(THREAD_COUNT)]
    statuses = run_concurrently([partial(upload_minutes, user, 10) for user in users])
    assert statuses == [{200}] * THREAD_COUNT
    assert_score_counts_match_scores(app)


def test_recomputation_during_uploads_keeps_the_counts_exact(app, create_user):
    def recompute_repeatedly():
        for _ in range(5):
            with app.app_context():
                recompute_leaderboard(NOW, batch_size=2)

    users = [create_user(f"User {index}") for index in range(5)]
    run_concurrently([recompute_repeatedly, *[partial(upload_minutes, user, 10) for user in users]])
    assert [user.get_score() for user in users] == [10] * 5
    assert_score_counts_match_scores(app)


def test_concurrent_repairs_apply_the_difference_once(app, create_user):
    def repair_in_app_context():
        with app.app_context():
            repair_score_counts()

    create_user("Lena", 10)
    execute_sql(app, "UPDATE score_counts SET user_count = 7")
    run_concurrently([repair_in_app_context] * THREAD_COUNT)
    assert_score_counts_match_scores(app)


def test_deletion_during_uploads_leaves_no_rows(app, user):
    *upload_statuses, deletion = run_concurrently(
        [*[partial(upload_minutes, user, 3)] * 4, partial(user.send, "DELETE", "/me")]
    )
    assert deletion.status_code == 204
    assert set().union(*upload_statuses) <= {200, 401}
    assert count_rows(app, "workout_sessions") == count_rows(app, "scores") == 0
    assert_score_counts_match_scores(app)


def test_display_name_goes_to_one_user(create_user):
    users = [create_user() for _ in range(THREAD_COUNT)]
    responses = run_concurrently([partial(user.update_account, "Lena") for user in users])
    assert count_statuses(responses) == {200: 1, 409: THREAD_COUNT - 1}


def test_code_is_redeemed_once(client, mailer):
    client.request_code()
    responses = run_concurrently([partial(client.verify_code, mailer.get_last_code())] * 6)
    assert count_statuses(responses) == {200: 1, 401: 5}


def test_code_requests_do_not_exceed_the_limit(client):
    assert count_statuses(run_concurrently([client.request_code] * 8)) == {204: 5, 429: 3}


def test_failures_do_not_exceed_the_limit(client, mailer):
    client.request_code()
    wrong_code = build_wrong_code(mailer.get_last_code())
    responses = run_concurrently([partial(client.verify_code, wrong_code)] * 13)
    assert count_statuses(responses) == {401: 10, 429: 3}
