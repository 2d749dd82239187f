"""The production entry point: `gunicorn repless_api.wsgi:app`."""

from repless_api.app import create_app
from repless_api.config import load_production_settings
from repless_api.mail import SmtpMailer

settings = load_production_settings()
app = create_app(settings, SmtpMailer(settings))
