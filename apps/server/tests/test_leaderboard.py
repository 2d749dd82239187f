from datetime import UTC, datetime, timedelta
from itertools import count

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dev.sample_data import load_sample_data
from tests.helpers import NOW, WEEK_START, build_session, execute_sql, get_invalid_fields

pytestmark = pytest.mark.usefixtures("clock")

NEXT_WEEK_START = WEEK_START + timedelta(weeks=1)


def build_daily_sessions(day_offsets, active_sec=60):
    return [build_session(active_sec, NOW - timedelta(days=offset)) for offset in day_offsets]


def get_entry_values(user, key):
    return [entry[key] for entry in user.get_leaderboard()["entries"]]


def test_response_has_entries_own_row_and_reset_time(user, create_user):
    create_user("Mika", 20)
    user.upload_sessions(build_session(600))
    own_row = {"rank": 2, "displayName": "Lena", "countryCode": "DE", "score": 10}
    other_row = {"rank": 1, "displayName": "Mika", "countryCode": None, "score": 20}
    assert user.get_leaderboard() == {
        "period": "weekly",
        "entries": [{**other_row, "isCurrentUser": False}, {**own_row, "isCurrentUser": True}],
        "currentUser": own_row,
        "weeklyResetAt": "2027-01-18T00:00:00Z",
    }


@pytest.mark.parametrize("query_string", ["", "period=monthly", "period=weekly&period=alltime"])
def test_invalid_period_is_named(user, query_string):
    assert get_invalid_fields(user.send("GET", f"/leaderboard?{query_string}")) == ["period"]


def test_equal_scores_share_a_rank(create_user):
    users = [create_user(f"User {index}", score) for index, score in enumerate([30, 20, 20, 10])]
    assert get_entry_values(users[0], "rank") == [user.get_rank() for user in users] == [1, 2, 2, 4]


def test_equal_scores_are_listed_in_the_order_they_were_reached(user, create_user, clock):
    display_names = ["Zoe", "Ana", "Max", "Ben"]
    for display_name in display_names:
        clock.shift(1)
        create_user(display_name, 10)
    assert get_entry_values(user, "displayName") == display_names


def test_user_outside_the_top_100_gets_an_exact_rank(app, user):
    with app.app_context():
        load_sample_data(NOW)
    user.upload_sessions(build_session(60))
    [(higher_user_count,)] = execute_sql(
        app, "SELECT count(*) FROM scores WHERE board LIKE 'weekly:%' AND score > 1"
    )
    assert get_entry_values(user, "isCurrentUser") == [False] * 100
    assert user.get_rank() == higher_user_count + 1


def test_user_without_a_score_is_not_listed(user):
    user.upload_sessions(build_session(59))
    assert (get_entry_values(user, "rank"), user.get_rank(), user.get_score()) == ([], None, 0)


def test_user_without_a_display_name_has_a_score_and_no_rank(create_user):
    user = create_user(weekly_minutes=10)
    assert (get_entry_values(user, "rank"), user.get_rank(), user.get_score()) == ([], None, 10)


def test_user_without_a_display_name_does_not_affect_ranks(create_user):
    create_user(weekly_minutes=20)
    assert create_user("Mika", 10).get_rank() == 1


def test_first_display_name_lists_earlier_sessions(create_user):
    user = create_user(weekly_minutes=10)
    user.update_account("Mika")
    assert get_entry_values(user, "score") == [10]


def test_rank_rises_with_an_upload(create_user):
    create_user("Mika", 20)
    user = create_user("Lena", 10)
    user.upload_sessions(build_session(11 * 60))
    assert user.get_rank() == 1


def test_weekly_score_is_the_floor_of_the_total(user):
    user.upload_sessions([build_session(90), build_session(90), build_session(59)])
    assert user.get_score() == 3


def test_week_starts_on_monday_utc(user):
    sunday = WEEK_START - timedelta(seconds=1)
    user.upload_sessions([build_session(600, sunday), build_session(60, WEEK_START)])
    assert user.get_score() == 1


def test_weekly_board_resets_without_a_job(user, clock):
    user.upload_sessions(build_session())
    clock.move_to(NEXT_WEEK_START)
    assert (get_entry_values(user, "rank"), user.get_score()) == ([], 0)


def test_session_within_the_clock_skew_counts_in_the_next_week(user, clock):
    clock.move_to(NEXT_WEEK_START - timedelta(seconds=10))
    user.upload_sessions(build_session(600, NEXT_WEEK_START))
    score_before_reset = user.get_score()
    clock.move_to(NEXT_WEEK_START)
    assert (score_before_reset, user.get_score()) == (0, 10)


def test_all_time_score_is_the_best_streak(user):
    user.upload_sessions(build_daily_sessions([0, 1, 5, 6, 7]))
    assert user.get_score("alltime") == 3


def test_late_upload_joins_two_streaks(user):
    user.upload_sessions(build_daily_sessions([0, 1, 3, 4]))
    user.upload_sessions(build_daily_sessions([2]))
    assert user.get_score("alltime") == 5


@pytest.mark.parametrize(("second_active_sec", "expected_score"), [(29, 0), (30, 1)])
def test_day_counts_from_a_total_of_60_seconds(user, second_active_sec, expected_score):
    user.upload_sessions([build_session(30), build_session(second_active_sec)])
    assert user.get_score("alltime") == expected_score


def test_sessions_around_local_midnight_are_two_streak_days(user):
    user.upload_sessions(
        [
            build_session(60, endedAt="2027-01-13T00:00:00+09:00", localDate="2027-01-12"),
            build_session(60, endedAt="2027-01-13T00:02:00+09:00", localDate="2027-01-13"),
        ]
    )
    assert user.get_score("alltime") == 2


def test_default_local_date_is_the_utc_date_of_the_start(user):
    after_midnight = datetime(2027, 1, 13, 0, 5, tzinfo=UTC)
    user.upload_sessions([build_session(600, after_midnight), build_session(600, NOW)])
    assert user.get_score("alltime") == 2


@settings(max_examples=20)
@given(day_offsets=st.lists(st.integers(0, 20), min_size=1, max_size=20))
def test_best_streak_equals_the_longest_sequence_of_consecutive_dates(create_user, day_offsets):
    user = create_user()
    user.upload_sessions(build_daily_sessions(day_offsets))
    expected_score = max(
        next(length for length in count() if offset + length not in day_offsets)
        for offset in day_offsets
    )
    assert user.get_score("alltime") == expected_score
