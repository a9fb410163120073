from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from app.config import WorkerSettings
from app.jobs.tasks import create_celery_app
from tests.support.servers import find_free_port


class Mailbox:
    def __init__(self):
        self.port = find_free_port()
        self.messages = []
        self.is_refusing = False

    async def handle_DATA(self, _server, _session, envelope):
        if self.is_refusing:
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def mailbox():
    mailbox = Mailbox()
    controller = Controller(mailbox, hostname="127.0.0.1", port=mailbox.port)
    controller.start()
    yield mailbox
    controller.stop()


@pytest.fixture
def worker_settings(settings):
    return WorkerSettings(
        database_url=settings.database_url,
        photo_directory=settings.photo_directory,
        broker_url="memory://",
        mail_server=None,
        mail_from=None,
        mail_to=None,
    )


@pytest.fixture
def run_task(worker_settings):
    """Run a task in this thread, without a broker."""
    celery_app = create_celery_app(worker_settings)
    return lambda name: celery_app.tasks[f"app.jobs.tasks.{name}"]()
