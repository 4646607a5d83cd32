import pytest

from tests.garage.factories import create_vehicle


@pytest.fixture
def vehicle(session, rider):
    return create_vehicle(session, rider, mileage_m=1_000_000)
