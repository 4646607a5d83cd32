"""`python -m hairpin.export_openapi` writes server/openapi.json. It needs no database."""

import json
from pathlib import Path

from hairpin.main import create_api
from hairpin.openapi import build_openapi_document

OUTPUT_PATH = Path(__file__).parent.parent / "openapi.json"


def export_openapi() -> None:
    text = json.dumps(build_openapi_document(create_api()), indent=2, ensure_ascii=False)
    OUTPUT_PATH.write_text(f"{text}\n", encoding="utf-8")


if __name__ == "__main__":
    export_openapi()
