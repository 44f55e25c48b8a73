"""A loopback SMTP server that can stop and restart on the same port."""

import asyncio
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP
from anyio.from_thread import start_blocking_portal


class SmtpServer:
    def __init__(self, portal):
        self.messages = []
        self.port = 0
        self._resumed = asyncio.Event()
        self._resumed.set()
        # Replaces the reply to RCPT.
        self.recipient_reply = None
        self.is_quit_stalled = False
        # aiosmtpd looks the hooks up by these names.
        self.handle_RCPT = self._check_recipient
        self.handle_DATA = self._record_message
        self.handle_QUIT = self._reply_to_quit
        self._portal = portal

    def start(self):
        self._server = self._portal.call(self._listen)
        self.port = self._server.sockets[0].getsockname()[1]

    def stop(self):
        self._portal.call(self._server.close)

    def stall(self):
        """Until `resume`, record each message without replying to its sender."""
        self._portal.call(self._resumed.clear)

    def resume(self):
        self._portal.call(self._resumed.set)

    def list_messages(self, recipient):
        return [message for message in self.messages if message["To"] == recipient]

    async def _listen(self):
        loop = asyncio.get_running_loop()
        return await loop.create_server(lambda: SMTP(self, hostname="test"), "127.0.0.1", self.port)

    async def _check_recipient(self, _server, _session, envelope, address, _options):
        envelope.rcpt_tos.append(address)
        return self.recipient_reply or "250 OK"

    async def _reply_to_quit(self, _server, _session, _envelope):
        if self.is_quit_stalled:
            await asyncio.Event().wait()
        return "221 Bye"

    async def _record_message(self, _server, _session, envelope):
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        await self._resumed.wait()
        return "250 OK"


@contextmanager
def start_smtp_server():
    with start_blocking_portal() as portal:
        server = SmtpServer(portal)
        server.start()
        try:
            yield server
        finally:
            server.resume()
            server.stop()
