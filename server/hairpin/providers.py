"""The production SMS gateway and mailer."""

import smtplib
import ssl
from dataclasses import dataclass, field
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import httpx

from hairpin.config import Settings
from hairpin.messaging import DeliveryError

DELIVERY_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class HttpSmsGateway:
    """Posts `{from, to, text}` as JSON; any 2xx status means accepted."""

    url: str
    sender: str
    token: str | None = field(repr=False)

    def send_sms(self, *, to: str, text: str) -> None:
        try:
            response = httpx.post(
                self.url,
                json={"from": self.sender, "to": to, "text": text},
                headers={"Authorization": f"Bearer {self.token}"} if self.token else {},
                timeout=DELIVERY_TIMEOUT_SECONDS,
            )
        except httpx.HTTPError as error:
            raise DeliveryError(f"SMS gateway request failed: {type(error).__name__}") from error
        if not response.is_success:
            raise DeliveryError(f"SMS gateway returned status {response.status_code}")


@dataclass(frozen=True)
class SmtpMailer:
    host: str
    port: int
    security: str
    sender: str
    username: str | None
    password: str = field(repr=False)

    def send_mail(self, *, to: str, subject: str, text: str) -> None:
        message = EmailMessage()
        message["From"] = self.sender
        message["To"] = to
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self.host)
        message.set_content(text, cte="base64")
        try:
            with self._connect() as smtp:
                if self.security == "starttls":
                    smtp.starttls(context=ssl.create_default_context())
                if self.username:
                    smtp.login(self.username, self.password)
                smtp.send_message(message)
        except OSError as error:  # SMTPException and SSLError are subclasses.
            raise DeliveryError(f"SMTP delivery failed: {type(error).__name__}") from error

    def _connect(self) -> smtplib.SMTP:
        if self.security == "tls":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(
                self.host, self.port, timeout=DELIVERY_TIMEOUT_SECONDS, context=context
            )
        return smtplib.SMTP(self.host, self.port, timeout=DELIVERY_TIMEOUT_SECONDS)


def create_sms_gateway(settings: Settings) -> HttpSmsGateway | None:
    if settings.sms_gateway_url is None:
        return None
    if settings.sms_sender is None:
        raise ValueError("SMS_SENDER is required when SMS_GATEWAY_URL is set")
    token = settings.sms_gateway_token
    return HttpSmsGateway(
        url=str(settings.sms_gateway_url),
        sender=settings.sms_sender,
        token=token.get_secret_value() if token else None,
    )


def create_mailer(settings: Settings) -> SmtpMailer | None:
    if settings.smtp_host is None:
        return None
    if settings.mail_sender is None:
        raise ValueError("MAIL_SENDER is required when SMTP_HOST is set")
    return SmtpMailer(
        host=settings.smtp_host,
        port=settings.smtp_port,
        security=settings.smtp_security,
        sender=settings.mail_sender,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else "",
    )
