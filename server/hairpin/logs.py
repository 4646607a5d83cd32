"""Log output that holds no token, code, phone number or coordinate."""

import logging
import re
import traceback
from typing import Any

QUERY_STRING = re.compile(r"\?\S+")


class RedactingFormatter(logging.Formatter):
    """Omits query strings and exception messages, the two places where request values appear.

    A signed URL's query is a credential, and MySQL and Pydantic quote values in their errors.
    """

    def formatMessage(self, record: logging.LogRecord) -> str:  # noqa: N802
        return QUERY_STRING.sub("", super().formatMessage(record))

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        exception_class, _, stack = exc_info
        if exception_class is None:
            return ""
        frames = "".join(traceback.format_tb(stack))
        return f"{frames}{exception_class.__module__}.{exception_class.__qualname__}"


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter("%(asctime)s %(levelname)s %(name)s %(message)s"))
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    for name in ("uvicorn", "uvicorn.access"):
        uvicorn_logger = logging.getLogger(name)
        # `--no-access-log` leaves its logger without handlers, and must stay in effect.
        if uvicorn_logger.handlers:
            uvicorn_logger.handlers = [handler]
