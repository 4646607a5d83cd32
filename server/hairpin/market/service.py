"""A seller's changes to their listings."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from hairpin.accounts.locking import lock_user
from hairpin.catalog.brands import resolve_brand_key
from hairpin.catalog.models import Brand, CatalogModel, split_aliases
from hairpin.clock import get_current_time
from hairpin.errors import FieldErrorCode, NotFoundError, ValidationFailedError
from hairpin.garage.models import VehicleKind
from hairpin.garage.service import find_and_lock_vehicle
from hairpin.limits.market import MAX_LISTING_PHOTOS, MAX_LISTINGS_PER_USER
from hairpin.maintenance.entries import list_service_records
from hairpin.market.errors import ListingIdConflictError, TooManyListingsError
from hairpin.market.models import AccidentDeclaration, Listing, ListingPhoto
from hairpin.market.schemas import CreateListingRequest, UpdateListingRequest
from hairpin.market.search_text import build_listing_search_text
from hairpin.moderation.reports import require_unmoderated
from hairpin.photos.links import list_photo_ids, replace_public_photos


def create_listing(session: Session, *, seller_id: UUID, request: CreateListingRequest) -> None:
    """A repeated request.id updates that listing: the seller may have edited before retrying."""
    lock_user(session, user_id=seller_id)
    if existing := session.get(Listing, request.id):
        if existing.author_id != seller_id or existing.deleted_at is not None:
            raise ListingIdConflictError
        update_listing(session, seller_id=seller_id, listing_id=request.id, request=request)
        return

    listing_count = session.execute(
        select(func.count()).where(Listing.author_id == seller_id, Listing.deleted_at.is_(None))
    )
    if listing_count.scalar_one() >= MAX_LISTINGS_PER_USER:
        raise TooManyListingsError
    now = get_current_time()
    listing = Listing(id=request.id, author_id=seller_id, created_at=now, updated_at=now)
    _apply_fields(session, listing, seller_id=seller_id, request=request)
    session.add(listing)
    _set_photos(session, listing, seller_id=seller_id, photo_ids=request.photo_ids)


def update_listing(
    session: Session, *, seller_id: UUID, listing_id: UUID, request: UpdateListingRequest
) -> None:
    listing = _lock_own_listing(session, seller_id=seller_id, listing_id=listing_id)
    require_unmoderated(listing)
    with session.no_autoflush:
        _apply_fields(session, listing, seller_id=seller_id, request=request)
    has_changed_fields = session.is_modified(listing)
    photo_ids = list_photo_ids(session, ListingPhoto, parent_id=listing.id)
    if has_changed_fields or photo_ids != request.photo_ids:
        listing.updated_at = get_current_time()
        _set_photos(session, listing, seller_id=seller_id, photo_ids=request.photo_ids)


def delete_listing(session: Session, *, seller_id: UUID, listing_id: UUID) -> None:
    listing = _lock_own_listing(session, seller_id=seller_id, listing_id=listing_id)
    listing.deleted_at = get_current_time()
    listing.vehicle_id = None
    listing.service_records = []
    _set_photos(session, listing, seller_id=seller_id, photo_ids=[])


def _lock_own_listing(session: Session, *, seller_id: UUID, listing_id: UUID) -> Listing:
    lock_user(session, user_id=seller_id)
    statement = select(Listing).filter_by(id=listing_id, author_id=seller_id, deleted_at=None)
    listing = session.scalar(statement.with_for_update().execution_options(populate_existing=True))
    if listing is None:
        raise NotFoundError(f"The user has no listing {listing_id}.")
    return listing


def _apply_fields(
    session: Session, listing: Listing, *, seller_id: UUID, request: UpdateListingRequest
) -> None:
    is_repaired = request.accident_declaration is AccidentDeclaration.REPAIRED
    if is_repaired and not request.accident_history:
        raise ValidationFailedError(
            "accidentHistory must not be empty when accidentDeclaration is repaired.",
            fields={"accidentHistory": FieldErrorCode.REQUIRED},
        )
    _apply_model(session, listing, request)
    listing.vehicle_id = _find_owned_vehicle_id(session, seller_id, request.vehicle_id)
    listing.year = request.year
    listing.mileage_km = request.mileage_km
    listing.price_krw = request.price_krw
    listing.region = request.region
    listing.accident_declaration = request.accident_declaration
    listing.accident_history = request.accident_history
    listing.maintenance_notes = request.maintenance_notes
    listing.description = request.description
    if not request.includes_service_history:
        listing.service_records = []
    elif listing.vehicle_id:
        records = list_service_records(session, vehicle_id=listing.vehicle_id)
        listing.service_records = [record.model_dump(mode="json") for record in records]


def _apply_model(session: Session, listing: Listing, request: UpdateListingRequest) -> None:
    brand_name, model_names = _get_names(session, request)
    listing.model_id = request.model_id
    listing.model_text = model_names[0]
    listing.brand_key = resolve_brand_key(session, brand_name)
    brand = session.get(Brand, listing.brand_key)
    listing.brand = brand.name if brand else brand_name
    listing.search_text = build_listing_search_text(
        brand_names=brand.spellings if brand else [brand_name],
        model_names=model_names,
        year=request.year,
    )


def _get_names(session: Session, request: UpdateListingRequest) -> tuple[str, list[str]]:
    """Return the brand, and the model's name followed by its aliases."""
    if request.model_id:
        model = session.get(CatalogModel, request.model_id)
        if model is None:
            raise ValidationFailedError(
                f"Model {request.model_id} does not exist.",
                fields={"modelId": FieldErrorCode.INVALID},
            )
        return model.brand, [model.name, *split_aliases(model.aliases)]
    if request.brand and request.model_text:
        return request.brand, [request.model_text]
    names = {"brand": request.brand, "modelText": request.model_text}
    raise ValidationFailedError(
        "A listing without modelId needs brand and modelText.",
        fields={field: FieldErrorCode.REQUIRED for field, name in names.items() if not name},
    )


def _find_owned_vehicle_id(
    session: Session, seller_id: UUID, vehicle_id: UUID | None
) -> UUID | None:
    """A draft can outlive its vehicle, so an unknown vehicle_id gives no link and no error."""
    if vehicle_id is None:
        return None
    vehicle = find_and_lock_vehicle(session, owner_id=seller_id, vehicle_id=vehicle_id)
    return vehicle.id if vehicle and vehicle.kind is VehicleKind.OWNED else None


def _set_photos(
    session: Session, listing: Listing, *, seller_id: UUID, photo_ids: list[UUID]
) -> None:
    replace_public_photos(
        session,
        ListingPhoto,
        parent_id=listing.id,
        owner_id=seller_id,
        photo_ids=photo_ids,
        max_count=MAX_LISTING_PHOTOS,
    )
