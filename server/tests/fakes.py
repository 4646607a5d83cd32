import re
from dataclasses import dataclass

from hairpin.messaging import DeliveryError


@dataclass
class SentMessage:
    to: str
    text: str

    @property
    def code(self):
        return re.search(r"\d{6}", self.text).group()


class FakeOutbox:
    """An SMS gateway and a mailer that keep what they are given."""

    def __init__(self):
        self.reset()

    def reset(self):
        self.messages = []
        self.is_failing = False

    def send_sms(self, *, to, text):
        if self.is_failing:
            raise DeliveryError("the fake provider is failing")
        self.messages.append(SentMessage(to, text))

    def send_mail(self, *, to, subject, text):
        self.send_sms(to=to, text=text)
