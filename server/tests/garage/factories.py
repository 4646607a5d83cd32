from uuid import uuid4

from hairpin.garage.models import Vehicle, VehicleKind
from tests.factories import save


def build_vehicle_body(**overrides):
    defaults = {"kind": "owned", "manualBrand": "Yamaha", "manualModel": "MT-07"}
    return {"id": str(uuid4()), **defaults, **overrides}


def create_vehicle(session, rider, **overrides):
    """Takes `Vehicle` attributes. Without mileage_set_at, no ride is covered by the odometer."""
    defaults = {"kind": VehicleKind.OWNED, "brand": "Yamaha", "model": "MT-07"}
    return save(session, Vehicle(owner_id=rider.id, **defaults | overrides))


def fetch_vehicle(rider, vehicle):
    return rider.client.get(f"/vehicles/{vehicle.id}").raise_for_status().json()
