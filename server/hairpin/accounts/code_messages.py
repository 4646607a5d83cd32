"""The SMS and mail that carry a verification code."""

import logging

from hairpin.accounts.errors import SmsDeliveryFailedError
from hairpin.accounts.models import CodePurpose
from hairpin.languages import Language
from hairpin.limits.accounts import VERIFICATION_CODE_LIFETIME_SECONDS
from hairpin.messaging import DeliveryError, Mailer, SmsGateway

logger = logging.getLogger(__name__)

LIFETIME_MINUTES = VERIFICATION_CODE_LIFETIME_SECONDS // 60

# Korean carriers bill a text of more than 90 EUC-KR bytes as a long message.
SMS_TEXTS = {
    CodePurpose.PHONE_SIGN_IN: {
        Language.ENGLISH: "[Hairpin] Your code is {code}. Don't share it with anyone.",
        Language.KOREAN: "[Hairpin] 인증번호는 {code}입니다. 다른 사람에게 알려주지 마세요.",
    },
    CodePurpose.ACCOUNT_DELETION: {
        Language.ENGLISH: "[Hairpin] {code} is the code that deletes your account. Don't share it.",
        Language.KOREAN: "[Hairpin] 계정 삭제 인증번호는 {code}입니다. 타인에게 알려주지 마세요.",
    },
}
RESET_SUBJECTS = {
    Language.ENGLISH: "Reset your Hairpin password",
    Language.KOREAN: "Hairpin 비밀번호 재설정 인증번호",
}
RESET_TEXTS = {
    Language.ENGLISH: (
        "Your Hairpin code is {code}.\n\n"
        "Enter it in the app within {minutes} minutes to choose a new password.\n"
        "If you didn't ask for it, ignore this mail. Your password stays the same.\n"
    ),
    Language.KOREAN: (
        "Hairpin 인증번호: {code}\n\n"
        "{minutes}분 안에 앱에 입력하고 새 비밀번호를 정해 주세요.\n"
        "요청한 적이 없다면 이 메일을 무시해 주세요. 비밀번호는 바뀌지 않아요.\n"
    ),
}


def send_code_sms(
    sms_gateway: SmsGateway,
    *,
    purpose: CodePurpose,
    phone_number: str,
    code: str,
    language: Language,
) -> None:
    text = SMS_TEXTS[purpose][language].format(code=code)
    try:
        sms_gateway.send_sms(to=phone_number, text=text)
    except DeliveryError as error:
        logger.error("Verification SMS not sent: %s", error)
        raise SmsDeliveryFailedError from error


def send_reset_mail(mailer: Mailer, *, email: str, code: str, language: Language) -> None:
    """A failure is only logged: reporting it would reveal that `email` has an account."""
    text = RESET_TEXTS[language].format(code=code, minutes=LIFETIME_MINUTES)
    try:
        mailer.send_mail(to=email, subject=RESET_SUBJECTS[language], text=text)
    except DeliveryError as error:
        logger.error("Password reset mail not sent: %s", error)
