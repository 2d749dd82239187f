"""The application factory."""

from flask import Flask, Response
from werkzeug.middleware.proxy_fix import ProxyFix

from repless_api import health
from repless_api.auth import routes as auth_routes
from repless_api.auth.client_limit import register_client_limit
from repless_api.config import AppSettings
from repless_api.database import register_database
from repless_api.errors import register_error_handlers
from repless_api.leaderboard import routes as leaderboard_routes
from repless_api.mail import Mailer
from repless_api.request_body import register_body_parsing
from repless_api.sessions import routes as session_routes
from repless_api.users import routes as user_routes


def disable_caching(response: Response) -> Response:
    """Keep tokens and account data out of the phone's HTTP cache and out of proxies."""
    response.cache_control.no_store = True
    return response


def create_app(settings: AppSettings, mailer: Mailer) -> Flask:
    app = Flask("repless_api", static_folder=None)
    app.config["SECRET_KEY"] = settings.secret_key.get_secret_value()
    app.extensions["mailer"] = mailer
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )

    register_database(app, settings.database_url)
    register_error_handlers(app)
    register_body_parsing(app)
    register_client_limit(app, auth_routes.blueprint, settings)
    app.after_request(disable_caching)

    app.register_blueprint(health.blueprint)
    app.register_blueprint(auth_routes.blueprint)
    app.register_blueprint(user_routes.blueprint)
    app.register_blueprint(session_routes.blueprint)
    app.register_blueprint(leaderboard_routes.blueprint)
    return app
