"""A sample leaderboard, stored as ordinary users and sessions."""

import random
from collections.abc import Iterator
from datetime import UTC, date, datetime, time, timedelta
from functools import cache
from itertools import product
from uuid import NAMESPACE_DNS, UUID, uuid5

from flask import Flask
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from repless_api.database import db
from repless_api.leaderboard.scores import refresh_scores
from repless_api.sessions.models import WorkoutSession
from repless_api.users.display_names import build_display_name_key
from repless_api.users.models import User

ANIMALS = ("Otter", "Lynx", "Heron", "Gecko", "Bison", "Koala", "Puffin", "Ibex", "Marten", "Orca")
USERS_PER_ANIMAL = 12
COUNTRY_CODES = ("DE", "JP", "ES", "PT", "FR", "BR", "NL", "US", "GB", "KE", "IN", "MX", None)
MEAN_STREAK_DAYS = 25
MAX_SESSION_MINUTES = 45
EMAIL_DOMAIN = "sample.invalid"


def build_sample_users() -> Iterator[dict[str, object]]:
    for index, (number, animal) in enumerate(product(range(1, USERS_PER_ANIMAL + 1), ANIMALS)):
        display_name = f"Sample {animal} {number}"
        email = f"{animal.lower()}{number}@{EMAIL_DOMAIN}"
        yield {
            "id": uuid5(NAMESPACE_DNS, email),
            "email": email,
            "display_name": display_name,
            "display_name_key": build_display_name_key(display_name),
            "country_code": COUNTRY_CODES[index % len(COUNTRY_CODES)],
        }


def build_sample_sessions(user_id: UUID, today: date) -> Iterator[dict[str, object]]:
    """Yield one session per day of a streak that ends on `today`."""
    generator = random.Random(user_id.int)
    streak_days = 1 + int(generator.expovariate(1 / MEAN_STREAK_DAYS))
    for day_offset in range(streak_days):
        local_date = today - timedelta(days=day_offset)
        yield {
            "user_id": user_id,
            "id": uuid5(user_id, local_date.isoformat()),
            "ended_at": datetime.combine(local_date, time.min, UTC),
            "active_sec": generator.randint(1, MAX_SESSION_MINUTES) * 60,
            "local_date": local_date,
        }


def load_sample_data(now: datetime) -> None:
    """Insert the sample users if they are missing, and replace their sessions."""
    db.session.execute(insert(User).on_conflict_do_nothing(), list(build_sample_users()))
    users = db.session.scalars(
        select(User)
        .where(User.email.endswith(f"@{EMAIL_DOMAIN}"))
        .order_by(User.id)
        .with_for_update()
    ).all()
    user_ids = [user.id for user in users]
    db.session.execute(delete(WorkoutSession).where(WorkoutSession.user_id.in_(user_ids)))
    db.session.execute(
        insert(WorkoutSession),
        [session for user_id in user_ids for session in build_sample_sessions(user_id, now.date())],
    )
    refresh_scores(users, now)
    db.session.commit()


def register_sample_data(app: Flask) -> None:
    """Load the sample data on the first request of each UTC day, so that no week is empty."""

    @cache
    def load_once_per_day(_today: date) -> None:
        load_sample_data(datetime.now(UTC))

    app.before_request(lambda: load_once_per_day(datetime.now(UTC).date()))
