"""Server settings, read from `KOUPE_*` environment variables and validated at start-up."""

from pathlib import Path
from typing import Literal

from pydantic import EmailStr, Field, HttpUrl, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="KOUPE_", hide_input_in_errors=True)

    data_directory: Path
    secret_key: SecretStr = Field(min_length=32)

    smtp_host: str = Field(min_length=1)
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: EmailStr

    # Shown on the terms, the privacy notice and the contact page.
    operator_name: str = Field(min_length=1)
    operator_address: str = Field(min_length=1)
    operator_email: EmailStr

    push_relay_url: HttpUrl | None = None
    # The iOS app's bundle identifier.
    push_ios_topic: str = "app.koupe"

    code_resend_seconds: int = Field(default=30, ge=0)
    codes_per_hour: PositiveInt = 5
    wrong_codes_per_hour: PositiveInt = 10
    sign_in_calls_per_ip_per_hour: PositiveInt = 120
    max_open_requests: PositiveInt = 10
    requests_per_day: PositiveInt = 20
    offers_per_day: PositiveInt = 200
    uploads_per_day: PositiveInt = 200
    reports_per_day: PositiveInt = 50
    area_changes_per_30_days: PositiveInt = 5

    @property
    def database_path(self) -> Path:
        return self.data_directory / "koupe.sqlite3"

    @property
    def database_url(self) -> str:
        return f"sqlite:///{self.database_path}"

    @property
    def upload_directory(self) -> Path:
        return self.data_directory / "uploads"
