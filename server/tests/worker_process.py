import os
import socket
import subprocess
import sys

import httpx

STARTUP_TIMEOUT_SECONDS = 90


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


class WorkerProcess:
    """The production entry point in its own process, on a loopback port that restarts keep."""

    def __init__(self, settings, log_file=None, **environment):
        self.port = find_free_port()
        self.url = f"http://127.0.0.1:{self.port}"
        self.log_file = log_file
        self.environment = os.environ | {
            "DATABASE_URL": settings.database_url,
            "SECRET_KEY": settings.secret_key.get_secret_value(),
            "ADMIN_KEY": settings.admin_key.get_secret_value(),
            "MEDIA_DIRECTORY": str(settings.media_directory),
            "OPERATOR_NAME": settings.operator_name,
            "OPERATOR_CONTACT": settings.operator_contact,
            "BCRYPT_ROUNDS": str(settings.bcrypt_rounds),
            **environment,
        }

    def start(self):
        with socket.create_server(("127.0.0.1", self.port)) as listener:
            command = [sys.executable, "-m", "uvicorn", "--fd", str(listener.fileno())]
            self.process = subprocess.Popen(
                [*command, "--factory", "hairpin.production:create_production_app"],
                env=self.environment,
                pass_fds=[listener.fileno()],
                stdout=self.log_file,
                stderr=self.log_file,
            )
        httpx.get(f"{self.url}/health", timeout=STARTUP_TIMEOUT_SECONDS, trust_env=False)

    def kill(self):
        self.process.kill()
        self.process.wait()

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *exception):
        self.kill()
