"""The interfaces through which the server sends SMS and mail. Entry points implement them."""

from typing import Annotated, Protocol

from fastapi import Depends, Request


class DeliveryError(Exception):
    """The provider is unreachable or refused the message. Holds no recipient or text."""


class SmsGateway(Protocol):
    def send_sms(self, *, to: str, text: str) -> None:
        """Send `text` to the E.164 number `to`, or raise DeliveryError."""


class Mailer(Protocol):
    def send_mail(self, *, to: str, subject: str, text: str) -> None:
        """Send a plain-text mail to the address `to`, or raise DeliveryError."""


async def get_sms_gateway(request: Request) -> SmsGateway | None:
    sms_gateway: SmsGateway | None = request.app.state.sms_gateway
    return sms_gateway


async def get_mailer(request: Request) -> Mailer | None:
    mailer: Mailer | None = request.app.state.mailer
    return mailer


OptionalSmsGateway = Annotated[SmsGateway | None, Depends(get_sms_gateway)]
OptionalMailer = Annotated[Mailer | None, Depends(get_mailer)]
