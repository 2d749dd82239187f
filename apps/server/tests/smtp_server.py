from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from dev.processes import LOOPBACK_HOST, PROCESS_TIMEOUT_SEC, find_free_port


class Inbox:
    def __init__(self):
        self.port = find_free_port()
        self.messages = []
        self.rejects_recipients = False

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if self.rejects_recipients:
            return f"550 No mailbox for {address}"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextmanager
def run_smtp_server(**options):
    inbox = Inbox()
    controller = Controller(
        inbox, LOOPBACK_HOST, inbox.port, ready_timeout=PROCESS_TIMEOUT_SEC, **options
    )
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()
