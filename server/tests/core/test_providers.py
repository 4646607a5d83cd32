"""The production providers, against HTTP and SMTP servers on loopback."""

import email.policy
import json
import socket
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import pytest
from aiosmtpd.controller import Controller
from pydantic import SecretStr

from hairpin.messaging import DeliveryError
from hairpin.providers import create_mailer, create_sms_gateway


class SmsHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        self.server.bodies.append(json.loads(self.rfile.read(int(self.headers["Content-Length"]))))
        self.send_response(202 if self.headers["Authorization"] == "Bearer valid" else 401)
        self.end_headers()


class MailHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"


@pytest.fixture
def sms_server():
    with HTTPServer(("127.0.0.1", 0), SmsHandler) as server:
        server.bodies = []
        Thread(target=server.handle_request, daemon=True).start()
        yield server


@pytest.fixture
def smtp_server():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    controller = Controller(MailHandler(), hostname="127.0.0.1", port=port)
    controller.start()
    yield controller
    controller.stop()


def send_sms(settings, sms_server, *, token):
    overrides = {
        "sms_gateway_url": f"http://127.0.0.1:{sms_server.server_port}/sms",
        "sms_gateway_token": SecretStr(token),
        "sms_sender": "15880000",
    }
    gateway = create_sms_gateway(settings.model_copy(update=overrides))
    gateway.send_sms(to="+821012345678", text="인증번호")


def send_mail(settings, smtp_server, *, security):
    overrides = {
        "smtp_host": "127.0.0.1",
        "smtp_port": smtp_server.port,
        "smtp_security": security,
        "mail_sender": "Hairpin <no-reply@example.com>",
    }
    mailer = create_mailer(settings.model_copy(update=overrides))
    mailer.send_mail(to="rider@example.com", subject="비밀번호 재설정", text="인증번호")


def test_sms_gateway_posts_the_message(settings, sms_server):
    send_sms(settings, sms_server, token="valid")

    assert sms_server.bodies == [{"from": "15880000", "to": "+821012345678", "text": "인증번호"}]


def test_sms_gateway_refusal_is_a_delivery_error(settings, sms_server):
    with pytest.raises(DeliveryError, match="401"):
        send_sms(settings, sms_server, token="revoked")


def test_mailer_delivers_korean_text(settings, smtp_server):
    send_mail(settings, smtp_server, security="none")

    [message] = smtp_server.handler.messages
    assert (message["Subject"], message.get_content().strip()) == ("비밀번호 재설정", "인증번호")


def test_mailer_never_falls_back_to_plain_text(settings, smtp_server):
    with pytest.raises(DeliveryError):
        send_mail(settings, smtp_server, security="starttls")

    assert smtp_server.handler.messages == []
