"""The daily tasks. Each is idempotent, so the broker may deliver it more than once."""

from collections.abc import Callable
from datetime import timedelta

from celery import Celery
from celery.schedules import crontab

from app.auth import sessions
from app.config import WorkerSettings
from app.database import run_with_database
from app.events import counters
from app.jobs import report_mail
from app.photos import orphans
from app.photos.storage import PhotoStorage

# Celery's clock is UTC: 04:00 and 07:00 in Japan.
CLEANUP_SCHEDULE = crontab(hour=19, minute=0)
REPORT_SCHEDULE = crontab(hour=22, minute=0)


def create_celery_app(settings: WorkerSettings) -> Celery:
    celery_app = Celery("ichinomichi", broker=settings.broker_url)
    database_url = settings.database_url

    def mail_daily_report() -> bool:
        yesterday = counters.get_current_day() - timedelta(days=1)
        return run_with_database(database_url, report_mail.mail_usage_report, settings, yesterday)

    def delete_expired_sessions() -> int:
        return run_with_database(database_url, sessions.delete_expired_sessions)

    def delete_old_counters() -> int:
        today = counters.get_current_day()
        return run_with_database(database_url, counters.delete_old_counters, today)

    def delete_orphan_files() -> int:
        storage = PhotoStorage(settings.photo_directory)
        return run_with_database(database_url, orphans.delete_orphan_files, storage)

    schedules: dict[Callable[[], int], crontab] = {
        mail_daily_report: REPORT_SCHEDULE,
        delete_expired_sessions: CLEANUP_SCHEDULE,
        delete_old_counters: CLEANUP_SCHEDULE,
        delete_orphan_files: CLEANUP_SCHEDULE,
    }
    for function, schedule in schedules.items():
        task = celery_app.task(
            shared=False,
            acks_late=True,
            autoretry_for=(Exception,),
            retry_backoff=60,
            max_retries=8,
        )(function)
        celery_app.add_periodic_task(schedule, task.s())
    return celery_app
