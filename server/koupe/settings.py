"""Server settings, read from `KOUPE_*` environment variables and validated at start-up."""

from ipaddress import IPv4Network
from pathlib import Path
from typing import Literal

from pydantic import (
    EmailStr,
    Field,
    FilePath,
    HttpUrl,
    IPvAnyNetwork,
    PositiveInt,
    SecretStr,
    ValidationInfo,
    field_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

APP_VERSION_PATTERN = r"^[0-9]{1,6}\.[0-9]{1,6}\.[0-9]{1,6}$"
MIN_SECRET_LENGTH = 32
# A random value of MIN_SECRET_LENGTH hexadecimal digits exceeds both minimums.
MIN_DISTINCT_CHARACTERS = 8
MIN_DISTINCT_TRIGRAMS = 20


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="KOUPE_", env_ignore_empty=True, hide_input_in_errors=True
    )

    data_directory: Path
    secret_key: SecretStr
    # The only peer whose X-Forwarded-For header is trusted.
    trusted_proxy: IPvAnyNetwork = IPv4Network("127.0.0.1")
    log_level: Literal["info", "warning", "error"] = "info"

    smtp_host: str = Field(min_length=1)
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: EmailStr

    # Shown on the terms, the privacy notice and the contact page.
    operator_name: str = Field(min_length=1)
    operator_address: str = Field(min_length=1)
    operator_email: EmailStr

    # Replaces the bundled moderation/word_list.txt.
    word_list_path: FilePath | None = None

    push_relay_url: HttpUrl | None = None
    # The iOS app's bundle identifier.
    push_ios_topic: str = "app.koupe"

    # An older app shows an update screen, which links to its store's URL.
    min_app_version: str | None = Field(default=None, pattern=APP_VERSION_PATTERN)
    app_store_url: HttpUrl | None = None
    play_store_url: HttpUrl | None = None

    code_resend_seconds: int = Field(default=30, ge=0)
    codes_per_hour: PositiveInt = 5
    codes_per_mailbox_per_hour: PositiveInt = 20
    wrong_codes_per_hour: PositiveInt = 10
    sign_in_calls_per_ip_per_hour: PositiveInt = 120
    max_open_requests: PositiveInt = 10
    requests_per_day: PositiveInt = 20
    offers_per_day: PositiveInt = 200
    conversations_per_day: PositiveInt = 100
    messages_per_day: PositiveInt = 500
    uploads_per_day: PositiveInt = 200
    storage_mb_per_account: PositiveInt = 200
    # Uploads stop below this, which leaves the remaining space to the database.
    min_free_disk_mb: int = Field(default=1000, ge=0)
    reports_per_day: PositiveInt = 50
    area_changes_per_30_days: PositiveInt = 5

    @field_validator("secret_key")
    @classmethod
    def check_secret_strength(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        trigrams = {value[index : index + 3] for index in range(len(value) - 2)}
        if (
            len(value) < MIN_SECRET_LENGTH
            or len(set(value)) < MIN_DISTINCT_CHARACTERS
            or len(trigrams) < MIN_DISTINCT_TRIGRAMS
        ):
            raise ValueError(
                f"expected at least {MIN_SECRET_LENGTH} random characters, "
                "such as the output of `openssl rand -hex 32`"
            )
        return secret_key

    @field_validator("smtp_password")
    @classmethod
    def check_smtp_credentials(
        cls, smtp_password: SecretStr | None, info: ValidationInfo
    ) -> SecretStr | None:
        if (smtp_password is None) != (info.data.get("smtp_username") is None):
            raise ValueError("expected both this and KOUPE_SMTP_USERNAME, or neither")
        return smtp_password

    @property
    def database_path(self) -> Path:
        return self.data_directory / "koupe.sqlite3"

    @property
    def database_url(self) -> str:
        return f"sqlite:///{self.database_path}"

    @property
    def upload_directory(self) -> Path:
        return self.data_directory / "uploads"

    @property
    def address_register_path(self) -> Path:
        return self.data_directory / "addresses.sqlite3"
