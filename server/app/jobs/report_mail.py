from datetime import date

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from pydantic import NameEmail
from sqlalchemy.dialects.postgresql import insert

from app.config import WorkerSettings
from app.database import Database
from app.events.report import build_usage_report
from app.models import SentReportRow


async def mail_usage_report(database: Database, settings: WorkerSettings, day: date) -> bool:
    """Mail the report of `day`. Return False if mail is not configured or it was already sent."""
    if not (settings.mail_server and settings.mail_from and settings.mail_to):
        return False
    mailer = FastMail(
        ConnectionConfig(
            MAIL_SERVER=settings.mail_server,
            MAIL_PORT=settings.mail_port,
            MAIL_STARTTLS=settings.mail_security == "starttls",
            MAIL_SSL_TLS=settings.mail_security == "tls",
            USE_CREDENTIALS=bool(settings.mail_username),
            MAIL_USERNAME=settings.mail_username,
            MAIL_PASSWORD=settings.mail_password,
            MAIL_FROM=settings.mail_from,
        )
    )
    report = await build_usage_report(database, day, day)
    message = MessageSchema(
        recipients=[NameEmail("Operator", settings.mail_to)],
        subject=report.title,
        body=report.body,
        subtype=MessageType.plain,
    )
    # The row commits only after the mail is accepted, and a concurrent run waits for it.
    async with database.begin() as connection:
        result = await connection.execute(
            insert(SentReportRow).values(day=day).on_conflict_do_nothing()
        )
        if result.rowcount == 0:
            return False
        await mailer.send_message(message)
    return True
