"""The sign-in rate limit per client IP address, shared between processes through Redis."""

import time
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network
from typing import NoReturn

from flask import Blueprint, Flask
from flask_limiter import Limiter, RequestLimit
from flask_limiter.util import get_remote_address

from repless_api.config import AppSettings
from repless_api.errors import RateLimitError

REDIS_TIMEOUT_SEC = 1
# One IPv6 subscriber controls at least a whole /64 network.
IPV6_CLIENT_PREFIX_LENGTH = 64


def get_client_key() -> str:
    remote_address = get_remote_address()
    try:
        address = IPv6Address(remote_address)
    except ValueError:
        return remote_address
    network = IPv6Network((int(address), IPV6_CLIENT_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


def raise_rate_limit_error(limit: RequestLimit) -> NoReturn:
    raise RateLimitError(retry_after=timedelta(seconds=limit.reset_at - time.time()))


def register_client_limit(app: Flask, blueprint: Blueprint, settings: AppSettings) -> None:
    """Limit each POST route of `blueprint`. While Redis is down, they raise StorageError."""
    app.config["RATELIMIT_STORAGE_OPTIONS"] = {
        "key_prefix": f"{settings.redis_key_prefix}:limits",
        "socket_connect_timeout": REDIS_TIMEOUT_SEC,
        "socket_timeout": REDIS_TIMEOUT_SEC,
        "wrap_exceptions": True,
    }
    limiter = Limiter(
        get_client_key, app=app, storage_uri=settings.redis_url, on_breach=raise_rate_limit_error
    )
    limit = f"{settings.sign_in_requests_per_client_hour} per hour"
    limiter.limit(limit, methods=["POST"])(blueprint)
