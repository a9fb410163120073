"""Settings, read from environment variables. Each process loads only the class that it needs."""

import os
from pathlib import Path
from typing import Annotated, Literal, Self, TypeVar

from pydantic import (
    AfterValidator,
    DirectoryPath,
    EmailStr,
    PositiveInt,
    SecretStr,
    StringConstraints,
    ValidationError,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

from app.auth.schemas import Provider


def require_writable(directory: Path) -> Path:
    if not os.access(directory, os.W_OK | os.X_OK):
        raise ValueError("Directory is not writable")
    return directory


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: Annotated[str, StringConstraints(pattern=r"^postgres(ql)?://")]


class StorageSettings(DatabaseSettings):
    photo_directory: Annotated[DirectoryPath, AfterValidator(require_writable)]


class ServerSettings(StorageSettings):
    apple_client_id: str | None = None
    google_client_id: str | None = None
    database_pool_size: PositiveInt = 10
    session_requests_per_minute: PositiveInt = 30
    event_requests_per_minute: PositiveInt = 120

    @property
    def client_ids(self) -> dict[Provider, str]:
        candidates = {Provider.APPLE: self.apple_client_id, Provider.GOOGLE: self.google_client_id}
        return {provider: client_id for provider, client_id in candidates.items() if client_id}

    @model_validator(mode="after")
    def require_provider(self) -> Self:
        if not self.client_ids:
            raise ValueError("APPLE_CLIENT_ID or GOOGLE_CLIENT_ID must be set")
        return self


class WorkerSettings(StorageSettings):
    broker_url: str
    mail_server: str | None = None
    mail_port: PositiveInt = 587
    mail_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_username: str = ""
    mail_password: SecretStr = SecretStr("")
    mail_from: EmailStr | None = None
    mail_to: EmailStr | None = None

    @model_validator(mode="after")
    def require_complete_mail_settings(self) -> Self:
        values = {
            "MAIL_SERVER": self.mail_server,
            "MAIL_FROM": self.mail_from,
            "MAIL_TO": self.mail_to,
        }
        missing_names = [name for name, value in values.items() if value is None]
        if 0 < len(missing_names) < len(values):
            raise ValueError(f"{' and '.join(missing_names)} must be set to send mail")
        return self


SettingsType = TypeVar("SettingsType", bound=EnvironmentSettings)


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = ["Invalid settings:"]
        for detail in error.errors():
            prefix = "".join(f"{str(name).upper()}: " for name in detail["loc"])
            lines.append(f"  {prefix}{detail['msg'].removeprefix('Value error, ')}")
        raise SystemExit("\n".join(lines)) from None
