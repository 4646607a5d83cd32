import pytest

from tests.access.scenario import build_scenario, restore_rows


@pytest.fixture(scope="module")
def scenario_cache():
    return {}


@pytest.fixture
def scenario(scenario_cache, session, settings, create_rider):
    if "scenario" in scenario_cache:
        restore_rows(session, scenario_cache["scenario"].rows)
    else:
        scenario_cache["scenario"] = build_scenario(session, settings, create_rider)
    return scenario_cache["scenario"]
