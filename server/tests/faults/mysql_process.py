import getpass
import subprocess
import time

import pymysql

from tests.worker_process import STARTUP_TIMEOUT_SECONDS, find_free_port


class MysqlProcess:
    """A MySQL 8 server of the tests' own, with its default durability settings."""

    def __init__(self, mysqld_path, directory):
        self.port = find_free_port()
        self.command = [
            mysqld_path,
            "--no-defaults",
            f"--user={getpass.getuser()}",
            f"--datadir={directory / 'data'}",
            f"--log-error={directory / 'error.log'}",
            f"--socket={directory / 'socket'}",
            f"--port={self.port}",
            "--bind-address=127.0.0.1",
            "--mysqlx=OFF",
        ]
        subprocess.run([*self.command, "--initialize-insecure"], check=True)

    def start(self):
        self.process = subprocess.Popen(self.command)
        deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
        while True:
            try:
                return pymysql.connect(host="127.0.0.1", port=self.port, user="root").close()
            except pymysql.OperationalError:
                if time.monotonic() > deadline:
                    raise
                time.sleep(0.2)

    def kill(self):
        self.process.kill()
        self.process.wait()
