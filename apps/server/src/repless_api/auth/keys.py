"""Keyed hashes and the token signing key, derived from SECRET_KEY."""

import hashlib
import hmac

import jwt
from flask import current_app


def compute_hmac(message: str) -> bytes:
    secret_key: str = current_app.config["SECRET_KEY"]
    return hmac.digest(secret_key.encode(), message.encode(), hashlib.sha256)


def hash_email(email: str) -> bytes:
    return compute_hmac(f"email:{email}")


def hash_code(email: str, code: str) -> bytes:
    return compute_hmac(f"code:{code}:{email}")


def derive_token_key() -> jwt.Key:
    return jwt.Key.from_secret(compute_hmac("token-key"), "HS256")
