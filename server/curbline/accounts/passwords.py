"""bcrypt, run in a thread: one hash would block the event loop for about 200 ms."""

import asyncio
import os
from concurrent.futures import ThreadPoolExecutor

import bcrypt

BCRYPT_ROUNDS = 12
MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_BYTES = 72
# The cost is limited to 16, because each step doubles the time of every sign-in. The salt's last
# character encodes two bits, and bcrypt raises on any but these four.
BCRYPT_HASH_PATTERN = r"^\$2[aby]\$(0[4-9]|1[0-6])\$[./A-Za-z0-9]{21}[.Oeu][./A-Za-z0-9]{31}$"

# In the default executor, a burst of sign-ins would delay file writes and DNS lookups.
_bcrypt_executor = ThreadPoolExecutor(os.cpu_count(), thread_name_prefix="bcrypt")


async def hash_password(password: str) -> str:
    salt = bcrypt.gensalt(BCRYPT_ROUNDS)
    future = _bcrypt_executor.submit(bcrypt.hashpw, password.encode(), salt)
    return (await asyncio.wrap_future(future)).decode()


async def verify_password(password: str, password_hash: str | None) -> bool:
    """`password_hash` is None for an unknown account, which must take as long as a known one."""
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        return False
    if password_hash is None:
        await hash_password(password)
        return False
    future = _bcrypt_executor.submit(bcrypt.checkpw, password.encode(), password_hash.encode())
    return await asyncio.wrap_future(future)
