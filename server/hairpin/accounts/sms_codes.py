from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.orm import Session

from hairpin.accounts import code_messages, codes
from hairpin.accounts.errors import MethodUnavailableError
from hairpin.accounts.models import CodePurpose
from hairpin.config import SettingsDep
from hairpin.database import DatabaseDep
from hairpin.languages import Language
from hairpin.messaging import OptionalSmsGateway
from hairpin.rate_limiter import ClientAddress, RateLimiterDep


@dataclass(frozen=True)
class SmsCodeSender:
    """Issues a verification code and texts it, whether or not the number has an account."""

    database: DatabaseDep
    settings: SettingsDep
    rate_limiter: RateLimiterDep
    client_address: ClientAddress
    sms_gateway: OptionalSmsGateway

    async def send_code(
        self, *, purpose: CodePurpose, phone_number: str, language: Language
    ) -> None:
        if self.sms_gateway is None:
            raise MethodUnavailableError

        def issue_code(session: Session) -> str:
            codes.enforce_sending_limits(
                self.rate_limiter, recipient=phone_number, client_address=self.client_address
            )
            return codes.issue_code(session, self.settings, purpose=purpose, recipient=phone_number)

        # The transaction ends first, so that a slow gateway holds no database connection.
        code = await self.database.run_transaction(issue_code)
        await run_in_threadpool(
            code_messages.send_code_sms,
            self.sms_gateway,
            purpose=purpose,
            phone_number=phone_number,
            code=code,
            language=language,
        )


SmsCodeSenderDep = Annotated[SmsCodeSender, Depends()]
