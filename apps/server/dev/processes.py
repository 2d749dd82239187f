"""Production processes on loopback, for the tests and the benchmark."""

import os
import secrets
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager
from pathlib import Path
from urllib.request import urlopen

SERVER_DIRECTORY = Path(__file__).parents[1]
LOOPBACK_HOST = "127.0.0.1"
DEFAULT_REDIS_URL = f"redis://{LOOPBACK_HOST}:6379/0"
PROCESS_TIMEOUT_SEC = 60
POLL_INTERVAL_SEC = 0.05


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until(predicate: Callable[[], bool]) -> None:
    deadline = time.monotonic() + PROCESS_TIMEOUT_SEC
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"predicate is still false after {PROCESS_TIMEOUT_SEC} s")
        time.sleep(POLL_INTERVAL_SEC)


def is_server_healthy(port: int) -> bool:
    try:
        with urlopen(f"http://{LOOPBACK_HOST}:{port}/health", timeout=PROCESS_TIMEOUT_SEC):
            return True
    except OSError:
        return False


def build_production_environment(database_url: str) -> dict[str, str]:
    """Return valid settings with a unique Redis key prefix and no reachable SMTP server."""
    return {
        "DATABASE_URL": database_url,
        "REDIS_URL": os.environ.get("REDIS_URL") or DEFAULT_REDIS_URL,
        "REDIS_KEY_PREFIX": f"repless-test-{secrets.token_hex(8)}",
        "SECRET_KEY": secrets.token_hex(32),
        "SMTP_HOST": LOOPBACK_HOST,
        "SMTP_PORT": str(find_free_port()),
        "SMTP_SECURITY": "none",
        "MAIL_FROM": "Repless <sign-in@repless.test>",
    }


@contextmanager
def run_python_module(
    arguments: Sequence[str], environment: Mapping[str, str]
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `python -m` with `arguments`, and send it SIGTERM on exit."""
    command = [sys.executable, "-m", *arguments]
    with subprocess.Popen(
        command, cwd=SERVER_DIRECTORY, env={**os.environ, **environment}
    ) as child:
        try:
            yield child
        finally:
            child.terminate()


@contextmanager
def run_gunicorn(
    environment: Mapping[str, str], worker_count: int, app_path: str = "repless_api.wsgi:app"
) -> Iterator[int]:
    """Yield the port of a gunicorn server that has passed its health check."""
    port = find_free_port()
    arguments = [
        "gunicorn",
        f"--bind={LOOPBACK_HOST}:{port}",
        f"--workers={worker_count}",
        "--preload",
        "--log-level=warning",
        app_path,
    ]
    with run_python_module(arguments, environment):
        wait_until(lambda: is_server_healthy(port))
        yield port
