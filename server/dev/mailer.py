from koupe.mailer import Email


class FakeMailer:
    """Records each email and prints its subject, which holds the code of a sign-in email."""

    def __init__(self) -> None:
        self.emails: list[Email] = []

    async def send(self, email: Email) -> None:
        self.emails.append(email)
        print(f"Email to {email.recipient}: {email.subject}", flush=True)

    def list_emails(self, recipient: str) -> list[Email]:
        return [email for email in self.emails if email.recipient == recipient]
