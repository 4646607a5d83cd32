"""The fake SMS gateway and mailer, readable at `GET /dev/messages`."""

from collections import deque
from datetime import datetime
from typing import Literal

from hairpin.clock import get_current_time
from hairpin.schemas import ApiModel

MAX_STORED_MESSAGES = 500


class SentMessage(ApiModel):
    channel: Literal["sms", "mail"]
    to: str
    text: str
    sent_at: datetime


class Outbox:
    def __init__(self) -> None:
        self._messages: deque[SentMessage] = deque(maxlen=MAX_STORED_MESSAGES)

    def send_sms(self, *, to: str, text: str) -> None:
        self._store_message("sms", to, text)

    def send_mail(self, *, to: str, subject: str, text: str) -> None:
        self._store_message("mail", to, f"{subject}\n\n{text}")

    def list_messages(self) -> list[SentMessage]:
        """Newest first."""
        return list(self._messages)

    def _store_message(self, channel: Literal["sms", "mail"], to: str, text: str) -> None:
        message = SentMessage(channel=channel, to=to, text=text, sent_at=get_current_time())
        self._messages.appendleft(message)
