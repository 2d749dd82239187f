from datetime import UTC, datetime, timedelta, timezone
from unittest.mock import Mock

import pytest

from repless_api.leaderboard import scores
from tests.helpers import HOUR_SEC, NOW, build_session, count_rows, get_invalid_fields

pytestmark = pytest.mark.usefixtures("clock")


def get_rejection_reason(user, session):
    rejected = user.upload_sessions(session).json["rejected"]
    return rejected[0]["reason"] if rejected else None


def build_full_day(ended_at=NOW):
    return [build_session(4 * HOUR_SEC, ended_at) for _ in range(6)]


def test_single_session_is_accepted(user):
    session = build_session()
    assert user.upload_sessions(session).json == {"acceptedIds": [session["id"]], "rejected": []}


def test_rejection_does_not_affect_the_rest_of_the_batch(user):
    first, too_long, last = build_session(), build_session(5 * HOUR_SEC), build_session()
    assert user.upload_sessions([first, too_long, last]).json == {
        "acceptedIds": [first["id"], last["id"]],
        "rejected": [{"id": too_long["id"], "reason": "too_long"}],
    }


def test_retry_after_a_lost_response_is_accepted_and_counted_once(user):
    session = build_session(600)
    user.upload_sessions(session)
    assert user.upload_sessions(session).json["acceptedIds"] == [session["id"]]
    assert user.get_score() == 10


def test_failure_in_mid_request_stores_nothing(app, user, monkeypatch):
    monkeypatch.setattr(scores, "apply_count_deltas", Mock(side_effect=RuntimeError))
    assert user.upload_sessions(build_session()).status_code == 500
    assert count_rows(app, "workout_sessions") == count_rows(app, "scores") == 0


def test_repeated_id_keeps_its_first_values(user):
    session = build_session(600)
    user.upload_sessions(session)
    user.upload_sessions({**session, "activeSec": 6000})
    assert user.get_score() == 10


def test_repeated_id_within_a_batch_is_counted_once(user):
    session = build_session(600)
    assert user.upload_sessions([session, session]).json["acceptedIds"] == [session["id"]]
    assert user.get_score() == 10


def test_same_id_from_another_user_is_a_separate_session(user, create_user):
    session = build_session(600)
    create_user("Mika").upload_sessions(session)
    user.upload_sessions(session)
    assert user.get_score() == 10


def test_backlog_of_1000_sessions_with_repeated_batches_is_counted_once(app, user):
    sessions = [build_session(60, NOW - timedelta(minutes=index)) for index in range(1000)]
    for start_index in range(0, 1000, 50):
        user.upload_sessions(sessions[start_index : start_index + 100])
    assert (count_rows(app, "workout_sessions"), user.get_score()) == (1000, 1000)


@pytest.mark.parametrize(
    ("active_sec", "expected_reason"),
    [(0, None), (4 * HOUR_SEC, None), (4 * HOUR_SEC + 1, "too_long"), (10**30, "too_long")],
)
def test_session_lasts_at_most_four_hours(user, active_sec, expected_reason):
    assert get_rejection_reason(user, build_session(active_sec)) == expected_reason


@pytest.mark.parametrize(
    ("ended_at", "expected_reason"),
    [
        (NOW + timedelta(seconds=30), None),
        (NOW + timedelta(seconds=31), "in_future"),
        (datetime.max.replace(tzinfo=timezone(timedelta(hours=-23))), "in_future"),
        (datetime(2026, 1, 1, tzinfo=UTC), None),
        (datetime(2025, 12, 31, 23, 59, 59, tzinfo=UTC), "too_old"),
        (datetime.min.replace(tzinfo=timezone(timedelta(hours=23))), "too_old"),
    ],
)
def test_session_ends_between_2026_and_now(user, ended_at, expected_reason):
    assert get_rejection_reason(user, build_session(60, ended_at)) == expected_reason


def test_utc_offset_beyond_the_range_of_postgresql_is_accepted(user):
    ended_at = NOW.astimezone(timezone(timedelta(hours=23)))
    assert get_rejection_reason(user, build_session(60, ended_at)) is None


@pytest.mark.parametrize(
    ("local_date", "expected_reason"),
    [
        ("2027-01-11", "invalid_local_date"),
        ("2027-01-12", None),
        ("2027-01-14", None),
        ("2027-01-15", "invalid_local_date"),
    ],
)
def test_local_date_existed_in_some_time_zone(user, local_date, expected_reason):
    assert get_rejection_reason(user, build_session(localDate=local_date)) == expected_reason


def test_daily_cap_applies_across_requests(user):
    assert user.upload_sessions(build_full_day()).json["rejected"] == []
    assert get_rejection_reason(user, build_session(1)) == "daily_limit_exceeded"


def test_daily_cap_rejects_the_last_session_of_a_batch(user):
    last = build_session(1)
    rejected = user.upload_sessions([*build_full_day(), last]).json["rejected"]
    assert rejected == [{"id": last["id"], "reason": "daily_limit_exceeded"}]


@pytest.mark.parametrize(
    ("ended_at", "expected_reason"),
    [
        ("2027-01-11T23:59:59Z", None),
        ("2027-01-12T23:59:59Z", "daily_limit_exceeded"),
        ("2027-01-13T08:00:00+09:00", "daily_limit_exceeded"),
        ("2027-01-13T00:00:00Z", None),
    ],
)
def test_daily_cap_uses_the_utc_date_of_the_end(user, ended_at, expected_reason):
    user.upload_sessions(build_full_day(datetime(2027, 1, 12, tzinfo=UTC)))
    assert get_rejection_reason(user, build_session(endedAt=ended_at)) == expected_reason


def test_repeated_id_is_accepted_on_a_full_day(user):
    sessions = build_full_day()
    user.upload_sessions(sessions)
    assert get_rejection_reason(user, sessions[0]) is None


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("id", "1"),
        ("endedAt", "2027-01-13T10:00:00"),
        ("endedAt", 1799800000),
        ("endedAt", "1799800000"),
        ("activeSec", -1),
        ("activeSec", 1.5),
        ("activeSec", "60"),
        ("activeSec", True),
        ("localDate", "2027-02-30"),
        ("localDate", 0),
    ],
)
def test_invalid_field_is_named(user, field, value):
    assert get_invalid_fields(user.upload_sessions({**build_session(), field: value})) == [field]


def test_invalid_field_in_a_batch_is_named_with_its_index(user):
    response = user.upload_sessions([build_session(), build_session(-1)])
    assert get_invalid_fields(response) == ["1.activeSec"]


@pytest.mark.parametrize(("session_count", "expected_status"), [(0, 422), (100, 200), (101, 422)])
def test_batch_holds_one_to_100_sessions(user, session_count, expected_status):
    sessions = [build_session() for _ in range(session_count)]
    assert user.upload_sessions(sessions).status_code == expected_status
