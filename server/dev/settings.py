from pathlib import Path

from koupe.settings import Settings

RAISED_LIMIT = 100_000


def build_dev_settings(data_directory: Path) -> Settings:
    return Settings(
        data_directory=data_directory,
        secret_key="development-secret-key-not-for-production",
        smtp_host="localhost",
        smtp_sender="koupe@example.com",
        operator_name="Example Operator B.V.",
        operator_address="Voorbeeldstraat 1, 1011 AB Amsterdam",
        operator_email="support@example.com",
        code_resend_seconds=0,
        codes_per_hour=RAISED_LIMIT,
        codes_per_mailbox_per_hour=RAISED_LIMIT,
        sign_in_calls_per_ip_per_hour=RAISED_LIMIT,
    )
