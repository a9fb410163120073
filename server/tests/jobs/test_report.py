from datetime import timedelta

import pytest
from aiosmtplib import SMTPDataError
from celery.contrib.testing.worker import start_worker

from app.events.counters import get_current_day
from app.jobs.tasks import create_celery_app
from tests.support.servers import wait_until

pytestmark = pytest.mark.usefixtures("empty_counters")


@pytest.fixture
def mail_app(worker_settings, mailbox):
    mail_settings = {
        "mail_server": "127.0.0.1",
        "mail_port": mailbox.port,
        "mail_security": "none",
        "mail_from": "server@example.com",
        "mail_to": "operator@example.com",
    }
    return create_celery_app(worker_settings.model_copy(update=mail_settings))


@pytest.fixture
def mail_daily_report(mail_app):
    return mail_app.tasks["app.jobs.tasks.mail_daily_report"]


def test_worker_mails_yesterdays_counts(mail_app, mail_daily_report, mailbox, execute_sql):
    yesterday = get_current_day() - timedelta(days=1)
    execute_sql(
        "INSERT INTO event_counters VALUES ($1, 'screenView', 'explore', 40),"
        " ($1, 'screenView', 'shrine', 1200), ($1, 'crash', 'regionMap', 3),"
        " ($1::date + 1, 'crash', 'search', 9), ($1::date - 1, 'crash', 'search', 9)",
        yesterday,
    )

    with start_worker(mail_app, perform_ping_check=False):
        mail_daily_report.delay()
        wait_until(lambda: mailbox.messages)

    [message] = mailbox.messages
    assert message["To"].addresses[0].addr_spec == "operator@example.com"
    assert message["Subject"] == (
        f"Ichinomichi usage, {yesterday} JST (crashes: 3, screen views: 1,240)"
    )
    assert message.get_body().get_content().splitlines() == [
        "Crashes: 3",
        "  regionMap                  3",
        "",
        "Screen views: 1,240",
        "  shrine                 1,200",
        "  explore                   40",
    ]


def test_report_is_sent_once(mail_daily_report, mailbox):
    assert [mail_daily_report(), mail_daily_report()] == [True, False]
    assert len(mailbox.messages) == 1


def test_refused_report_is_sent_by_the_next_run(mail_daily_report, mailbox):
    mailbox.is_refusing = True
    with pytest.raises(SMTPDataError):
        mail_daily_report()
    mailbox.is_refusing = False

    mail_daily_report()

    assert len(mailbox.messages) == 1


def test_no_report_without_mail_settings(run_task):
    assert run_task("mail_daily_report") is False


def test_every_task_is_scheduled(mail_app):
    task_names = {name for name in mail_app.tasks if name.startswith("app.")}

    assert {entry["task"] for entry in mail_app.conf.beat_schedule.values()} == task_names
    assert len(task_names) == 4
