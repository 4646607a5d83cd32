from pathlib import Path

from pydantic import SecretStr

from hairpin.config import Settings

BUILD_DIRECTORY = Path(__file__).resolve().parents[2] / "build"


class DevSettings(Settings):
    """Defaults for one developer's computer. Environment variables still override them."""

    database_url: str = "mysql+pymysql://root@127.0.0.1:3306/hairpin"
    secret_key: SecretStr = SecretStr("hairpin-development-secret-key-0123456789")
    admin_key: SecretStr | None = SecretStr("hairpin-development-admin-key-0123456789")
    media_directory: Path = BUILD_DIRECTORY / "media"
    operator_name: str = "Hairpin (development)"
    operator_contact: str = "operator@example.com"
    # End-to-end tests create hundreds of accounts from one address.
    bcrypt_rounds: int = 4
    address_rate_limit_multiplier: int = 10_000
