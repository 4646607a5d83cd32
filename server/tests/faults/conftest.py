"""A real worker and a MySQL server that the tests may kill: `npm run test:faults`."""

import os
from contextlib import ExitStack
from dataclasses import replace

import httpx
import pytest

from hairpin import provisioning
from tests.faults.mysql_process import MysqlProcess
from tests.worker_process import WorkerProcess, find_free_port


@pytest.fixture(scope="session")
def mysql(tmp_path_factory):
    mysqld_path = os.environ.get("MYSQLD_PATH") or pytest.fail(
        "MYSQLD_PATH must be the path of MySQL 8's mysqld", pytrace=False
    )
    server = MysqlProcess(mysqld_path, tmp_path_factory.mktemp("mysql"))
    server.start()
    yield server
    server.kill()


@pytest.fixture(scope="session")
def database_url(mysql):
    url = f"mysql+pymysql://root@127.0.0.1:{mysql.port}/hairpin"
    provisioning.create_database(url)
    provisioning.migrate_database(url)
    return url


@pytest.fixture(scope="session")
def log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("logs") / "worker.log"


@pytest.fixture(scope="session")
def worker(settings, log_path):
    """Its SMS gateway is a closed loopback port, so sending a code fails and is logged."""
    gateway = {"SMS_GATEWAY_URL": f"http://127.0.0.1:{find_free_port()}", "SMS_SENDER": "1588"}
    with log_path.open("w") as log_file, WorkerProcess(settings, log_file, **gateway) as process:
        yield process


@pytest.fixture
def create_remote_rider(create_rider, worker):
    """Creates a rider whose client calls the worker process."""
    with ExitStack() as stack:

        def create():
            rider = create_rider()
            client = httpx.Client(
                base_url=worker.url, headers=rider.client.headers, timeout=60, trust_env=False
            )
            return replace(rider, client=stack.enter_context(client))

        yield create
