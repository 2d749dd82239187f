from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, DateTime, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from repless_api.database import Base
from repless_api.users.models import User


class SignInState(Base):
    """The current code and the recent attempts of one e-mail address, with or without account."""

    __tablename__ = "sign_in_states"

    email_hash: Mapped[bytes] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes | None]
    code_expires_at: Mapped[datetime | None]
    code_failure_count: Mapped[int] = mapped_column(default=0)
    request_times: Mapped[list[datetime]] = mapped_column(
        ARRAY(DateTime(timezone=True)), default=list
    )
    failure_times: Mapped[list[datetime]] = mapped_column(
        ARRAY(DateTime(timezone=True)), default=list
    )
    updated_at: Mapped[datetime]


class AuthToken(Base):
    """A JWT is valid only while the row with its `jti` claim as id exists."""

    __tablename__ = "auth_tokens"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
