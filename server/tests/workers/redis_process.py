import os
import subprocess

import redis

from tests.crews.sockets import wait_until
from tests.worker_process import STARTUP_TIMEOUT_SECONDS, find_free_port


class RedisProcess:
    """A Redis server of the tests' own, on a loopback port that restarts keep."""

    def __init__(self, directory):
        port = find_free_port()
        self.url = f"redis://127.0.0.1:{port}"
        self.command = [
            os.environ.get("REDIS_SERVER_PATH", "redis-server"),
            *("--bind", "127.0.0.1", "--port", str(port), "--save", ""),
            *("--dir", str(directory), "--logfile", "redis.log"),
        ]

    def start(self):
        self.process = subprocess.Popen(self.command)
        wait_until(lambda: self.count_subscribers() is not None, STARTUP_TIMEOUT_SECONDS)

    def kill(self):
        self.process.kill()
        self.process.wait()

    def count_subscribers(self):
        """Returns the number of subscribed workers, or None while Redis is unreachable."""
        try:
            with redis.Redis.from_url(self.url) as client:
                return len(client.client_list(_type="pubsub"))
        except redis.ConnectionError:
            return None
