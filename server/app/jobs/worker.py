"""Celery's entry point: `celery --app app.jobs.worker worker --beat`."""

from app.config import WorkerSettings, load_settings
from app.jobs.tasks import create_celery_app

app = create_celery_app(load_settings(WorkerSettings))
