"""Access and refresh tokens: JWTs whose subject is a DriverSession id."""

from datetime import datetime, timedelta
from typing import Literal
from uuid import UUID

import jwt

from curbline.core.errors import UnauthorizedError
from curbline.core.settings import Settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=30)
JWT_ALGORITHM = "HS256"

TokenType = Literal["access", "refresh"]


def encode_token(
    settings: Settings, token_type: TokenType, driver_session_id: UUID, expires_at: datetime
) -> str:
    claims = {"sub": str(driver_session_id), "aud": token_type, "exp": expires_at}
    return jwt.encode(claims, settings.jwt_secret.get_secret_value(), JWT_ALGORITHM)


def decode_token(settings: Settings, token_type: TokenType, token: str) -> UUID:
    """Return the id of the DriverSession that `token` names."""
    secret = settings.jwt_secret.get_secret_value()
    try:
        claims = jwt.decode(token, secret, [JWT_ALGORITHM], audience=token_type)
    except jwt.InvalidTokenError as error:
        message = f"The {token_type} token is invalid or expired"
        raise UnauthorizedError("invalid_token", message) from error
    return UUID(claims["sub"])
