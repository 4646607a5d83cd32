"""Stores reminders and finds their baselines. The app calculates when each is due."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from hairpin.garage.models import Vehicle
from hairpin.limits.maintenance import MAX_REMINDERS_PER_VEHICLE
from hairpin.maintenance.errors import ReminderExistsError, TooManyRemindersError
from hairpin.maintenance.models import Reminder, ServiceEntry
from hairpin.maintenance.records import count_records, find_record, store_record
from hairpin.maintenance.schemas import ReminderRequest, ReminderResponse, ServiceRecord


def save_reminder(
    session: Session, vehicle: Vehicle, *, reminder_id: UUID, request: ReminderRequest
) -> None:
    """Create or replace a reminder of a locked vehicle."""
    reminder = find_record(session, Reminder, vehicle, reminder_id)
    if reminder is None and count_records(session, Reminder, vehicle) >= MAX_REMINDERS_PER_VEHICLE:
        raise TooManyRemindersError
    same_kind = select(Reminder.id).filter_by(
        vehicle_id=vehicle.id, service_type=request.service_type, custom_name=request.custom_name
    )
    if session.scalar(same_kind.where(Reminder.id != reminder_id)):
        raise ReminderExistsError
    store_record(session, reminder or Reminder(id=reminder_id, vehicle_id=vehicle.id), request)


def list_reminders(session: Session, *, owner_id: UUID) -> list[ReminderResponse]:
    """The last service is not stored, so it follows every change to the log."""
    last_service_id = (
        select(ServiceEntry.id)
        .where(
            ServiceEntry.vehicle_id == Reminder.vehicle_id,
            ServiceEntry.service_type == Reminder.service_type,
            ServiceEntry.custom_name == Reminder.custom_name,
        )
        # MySQL reads a correlated subquery in index order only when all columns are named.
        .order_by(
            ServiceEntry.vehicle_id.desc(),
            ServiceEntry.service_type.desc(),
            ServiceEntry.custom_name.desc(),
            ServiceEntry.occurred_on.desc(),
            ServiceEntry.mileage_km.desc(),
        )
        .limit(1)
        .scalar_subquery()
    )
    rows = session.execute(
        select(Reminder, last_service_id)
        .join(Vehicle)
        .where(Vehicle.owner_id == owner_id)
        .order_by(Reminder.created_at, Reminder.id)
    ).all()
    entries = session.scalars(
        select(ServiceEntry).where(ServiceEntry.id.in_(entry_id for _, entry_id in rows))
    )
    records = {entry.id: ServiceRecord.model_validate(entry) for entry in entries}
    return [
        ReminderResponse.model_validate(reminder).model_copy(
            update={"last_service": records.get(entry_id)}
        )
        for reminder, entry_id in rows
    ]
