"""Operator commands: `python -m app.cli --help`."""

import json
import logging.config
from datetime import datetime, timedelta
from uuid import UUID

import click
import uvicorn

from app.api import create_api
from app.auth import accounts
from app.config import DatabaseSettings, ServerSettings, StorageSettings, load_settings
from app.database import DatabaseUnavailableError, run_with_database
from app.events.counters import get_current_day
from app.events.report import build_usage_report
from app.logs import LOG_CONFIG
from app.main import UVICORN_OPTIONS
from app.photos.storage import PhotoStorage


@click.group()
def cli() -> None:
    """Run and operate the Ichinomichi server. Settings come from environment variables."""


@cli.command("serve")
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=8000, show_default=True, type=click.IntRange(0, 65535))
@click.option("--workers", default=1, show_default=True, type=click.IntRange(min=1))
def serve_api(host: str, port: int, workers: int) -> None:
    """Serve the API until SIGTERM or SIGINT."""
    # Fail once here, instead of once in each worker.
    load_settings(ServerSettings)
    uvicorn.run(
        "app.main:create_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        # The default of 5 seconds kills a worker that is still importing on a busy machine.
        timeout_worker_healthcheck=30,
        log_config=LOG_CONFIG,
        **UVICORN_OPTIONS,
    )


@cli.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document."""
    click.echo(json.dumps(create_api().openapi(), indent=2))


@cli.command("report")
@click.option("--day", type=click.DateTime(["%Y-%m-%d"]), help="Last day. Default: yesterday.")
@click.option("--days", default=1, type=click.IntRange(1, 400), help="Number of days to sum.")
def print_report(day: datetime | None, days: int) -> None:
    """Print crashes and screen views by screen. Days are in Japan time."""
    last_day = day.date() if day else get_current_day() - timedelta(days=1)
    first_day = last_day - timedelta(days=days - 1)
    database_url = load_settings(DatabaseSettings).database_url
    report = run_with_database(database_url, build_usage_report, first_day, last_day)
    click.echo(f"{report.title}\n\n{report.body}")


@cli.command("after-restore")
@click.confirmation_option(prompt="Sign every device out and make it upload its records again?")
def reset_backups() -> None:
    """Give every account a new backupId and revoke every session."""
    database_url = load_settings(DatabaseSettings).database_url
    account_count = run_with_database(database_url, accounts.reset_backups)
    click.echo(f"Revoked every session and reset {account_count} backup(s).")


@cli.command("delete-accounts")
@click.argument("account_ids", nargs=-1, required=True, type=click.UUID)
def delete_accounts(account_ids: tuple[UUID, ...]) -> None:
    """Delete the backups, photo files and sessions of ACCOUNT_IDS."""
    settings = load_settings(StorageSettings)
    storage = PhotoStorage(settings.photo_directory)
    logging.config.dictConfig(LOG_CONFIG)
    for account_id in account_ids:
        run_with_database(settings.database_url, accounts.delete_account, storage, account_id)


if __name__ == "__main__":
    try:
        cli()
    except DatabaseUnavailableError as error:
        raise SystemExit(f"DATABASE_URL is unavailable: {error.__cause__}") from None
