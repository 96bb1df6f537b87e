"""Limits failed sign-ins for each pair of account name and client address."""

import hashlib
import math
from datetime import UTC, datetime, timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.accounts.models import SignInAttemptCounter
from curbline.core.errors import RateLimitedError

MAX_FAILED_SIGN_INS = 10
SIGN_IN_WINDOW = timedelta(minutes=15)


def get_counter_key(username_or_email: str, client_address: str) -> str:
    return hashlib.sha256(f"{client_address} {username_or_email}".encode()).hexdigest()


async def count_sign_in_attempt(session: AsyncSession, counter_key: str) -> None:
    """Count an attempt before its password is checked, so parallel guesses share the limit."""
    now = datetime.now(UTC)
    counter = SignInAttemptCounter
    is_expired = counter.expires_at <= now
    result = await session.execute(
        insert(counter)
        .values(key_hash=counter_key, attempt_count=1, expires_at=now + SIGN_IN_WINDOW)
        .on_conflict_do_update(
            index_elements=[counter.key_hash],
            set_={
                "attempt_count": case((is_expired, 1), else_=counter.attempt_count + 1),
                "expires_at": case((is_expired, now + SIGN_IN_WINDOW), else_=counter.expires_at),
            },
        )
        .returning(counter.attempt_count, counter.expires_at)
    )
    attempt_count, expires_at = result.one()
    if attempt_count > MAX_FAILED_SIGN_INS:
        raise RateLimitedError(
            "sign_in_rate_limited",
            f"This usernameOrEmail has {MAX_FAILED_SIGN_INS} failed sign-ins from this address",
            seconds_remaining=math.ceil((expires_at - now).total_seconds()),
        )


async def reset_sign_in_attempts(session: AsyncSession, counter_key: str) -> None:
    await session.execute(
        delete(SignInAttemptCounter).where(SignInAttemptCounter.key_hash == counter_key)
    )


async def delete_expired_sign_in_attempts(session: AsyncSession, now: datetime) -> None:
    await session.execute(
        delete(SignInAttemptCounter).where(SignInAttemptCounter.expires_at <= now)
    )
