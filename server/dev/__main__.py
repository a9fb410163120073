"""The development server: `python -m dev --help`."""

import copy
import signal
import socket
import sys
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

import click
import uvicorn

from app.database import CONNECT_ERRORS
from app.logs import LOG_CONFIG
from app.main import UVICORN_OPTIONS
from dev import databases
from dev.application import create_dev_app, create_dev_settings

HOST = "127.0.0.1"


def listen_on_loopback(port: int) -> socket.socket:
    try:
        return socket.create_server((HOST, port))
    except OSError as error:
        sys.exit(f"Cannot listen on {HOST}:{port} ({error.strerror}). Choose another --port.")


@click.command()
@click.option("--port", default=8000, type=click.IntRange(0, 65535), help="0 picks a free port.")
@click.option(
    "--photo-directory",
    envvar="PHOTO_DIRECTORY",
    default=databases.SERVER_DIRECTORY / ".dev-photos",
    type=click.Path(file_okay=False, path_type=Path),
)
@click.option(
    "--temporary-database",
    is_flag=True,
    help="Use a new database and photo directory, and delete both on exit.",
)
def serve_dev_api(port: int, photo_directory: Path, temporary_database: bool) -> None:
    """Serve the API on loopback with a test login, on the database of DATABASE_URL."""
    # Uvicorn raises the signal again after its shutdown. Exit normally, so that cleanup runs.
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda _number, _frame: sys.exit())

    database_url = databases.get_database_url()
    with ExitStack() as cleanup:
        try:
            if temporary_database:
                database_url = cleanup.enter_context(
                    databases.create_temporary_database(database_url)
                )
                photo_directory = Path(cleanup.enter_context(TemporaryDirectory()))
            else:
                databases.prepare_database(database_url)
        except (*CONNECT_ERRORS, ValueError) as error:
            sys.exit(databases.describe_connection_failure(database_url, error))
        photo_directory.mkdir(parents=True, exist_ok=True)
        # A parent process may forward a signal that this one already received.
        for signal_number in (signal.SIGINT, signal.SIGTERM):
            cleanup.callback(signal.signal, signal_number, signal.SIG_IGN)

        app = create_dev_app(create_dev_settings(database_url, photo_directory))
        log_config = copy.deepcopy(LOG_CONFIG)
        log_config["loggers"]["app"]["level"] = "WARNING"
        server = uvicorn.Server(uvicorn.Config(app, log_config=log_config, **UVICORN_OPTIONS))
        listener = listen_on_loopback(port)
        click.echo(f"API server: http://{HOST}:{listener.getsockname()[1]}")
        server.run(sockets=[listener])


if __name__ == "__main__":
    serve_dev_api()
