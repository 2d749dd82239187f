"""The entry point of the Celery worker and scheduler: `celery -A repless_api.worker`."""

from repless_api.jobs import create_celery_app
from repless_api.wsgi import app as flask_app
from repless_api.wsgi import settings

app = create_celery_app(flask_app, settings)
