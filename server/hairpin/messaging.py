"""The interfaces through which the server sends SMS and mail. Entry points implement them."""

from typing import Protocol


class DeliveryError(Exception):
    """The provider is unreachable or refused the message. Holds no recipient or text."""


class SmsGateway(Protocol):
    def send_sms(self, *, to: str, text: str) -> None:
        """Send `text` to the E.164 number `to`, or raise DeliveryError."""


class Mailer(Protocol):
    def send_mail(self, *, to: str, subject: str, text: str) -> None:
        """Send a plain-text mail to the address `to`, or raise DeliveryError."""
