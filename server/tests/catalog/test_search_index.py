from concurrent.futures import ThreadPoolExecutor

import pytest

from hairpin.catalog import search_index, service
from hairpin.catalog.search_index import SearchIndexCache, build_search_index
from tests.catalog.factories import import_models

DEADLOCK_TIMEOUT_SECONDS = 30


def fail_index_build(session):
    raise RuntimeError("build_search_index was called")


def test_first_search_uses_index_built_at_startup(session, start_worker, monkeypatch):
    import_models(session, {"name": "MT-07"})
    monkeypatch.setattr(service, "_index_cache", SearchIndexCache())
    client = start_worker()
    monkeypatch.setattr(search_index, "build_search_index", fail_index_build)

    response = client.get("/models")

    assert [model["name"] for model in response.json()["items"]] == ["MT-07"]


def test_get_index_returns_previous_index_during_rebuild(session, monkeypatch):
    cache = SearchIndexCache()
    import_models(session, {"name": "MT-07"})
    previous_index = cache.get_index(session)
    import_models(session, {"name": "MT-09"})
    concurrent_indexes = []

    def build_with_concurrent_search(session):
        search = executor.submit(cache.get_index, session)
        concurrent_indexes.append(search.result(timeout=DEADLOCK_TIMEOUT_SECONDS))
        return build_search_index(session)

    monkeypatch.setattr(search_index, "build_search_index", build_with_concurrent_search)

    with ThreadPoolExecutor() as executor:
        cache.get_index(session)

    assert concurrent_indexes[0] is previous_index


def test_get_index_rebuilds_after_failed_rebuild(session, monkeypatch):
    cache = SearchIndexCache()
    cache.get_index(session)
    import_models(session, {"name": "MT-07"})
    monkeypatch.setattr(search_index, "build_search_index", fail_index_build)
    with pytest.raises(RuntimeError):
        cache.get_index(session)
    monkeypatch.undo()

    assert len(cache.get_index(session).model_ids) == 1
