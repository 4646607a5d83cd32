"""The service log and the fuel log."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from hairpin.garage.models import Vehicle
from hairpin.limits.maintenance import MAX_LISTING_SERVICE_RECORDS, MAX_LOG_ENTRIES
from hairpin.maintenance.errors import LogFullError
from hairpin.maintenance.mileage_checks import check_mileage
from hairpin.maintenance.models import LogEntry, ServiceEntry
from hairpin.maintenance.records import count_records, find_record, store_record
from hairpin.maintenance.schemas import LogEntryRequest, ServiceRecord
from hairpin.pagination import PageQuery, PageResult, fetch_page

EntryT = TypeVar("EntryT", bound=LogEntry)


def save_entry(
    session: Session,
    model: type[EntryT],
    vehicle: Vehicle,
    *,
    entry_id: UUID,
    request: LogEntryRequest,
) -> None:
    """Create or replace an entry of a locked vehicle."""
    entry = find_record(session, model, vehicle, entry_id)
    if entry is None:
        if count_records(session, model, vehicle) >= MAX_LOG_ENTRIES:
            raise LogFullError
        entry = model(id=entry_id, vehicle_id=vehicle.id)
    if (entry.occurred_on, entry.mileage_km) != (request.occurred_on, request.mileage_km):
        check_mileage(session, vehicle, entry_id, request)
    store_record(session, entry, request)


def list_entries(
    session: Session, model: type[EntryT], *, vehicle_id: UUID, query: PageQuery
) -> PageResult[EntryT]:
    """Latest first, by date and then by mileage."""
    return fetch_page(
        session,
        select(model).where(model.vehicle_id == vehicle_id),
        order_by=[model.occurred_on, model.mileage_km, model.created_at, model.id],
        query=query,
        index_name=f"ix_{model.__tablename__}_order",
    )


def list_service_records(session: Session, *, vehicle_id: UUID) -> list[ServiceRecord]:
    """The latest services, without their costs and notes."""
    query = PageQuery.model_construct(limit=MAX_LISTING_SERVICE_RECORDS)
    page = list_entries(session, ServiceEntry, vehicle_id=vehicle_id, query=query)
    return [ServiceRecord.model_validate(entry) for entry in page.items]
