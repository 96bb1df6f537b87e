"""Turns a back office's order into column values. A bad contact field becomes a warning."""

from dataclasses import dataclass

from curbline.core.contacts import get_dialable_phone, normalize_email
from curbline.dispatch.order_schemas import AddressRequest, OrderRequest, OrderWarning

MAX_LATITUDE_DEGREES = 90
MAX_LONGITUDE_DEGREES = 180


@dataclass(frozen=True)
class NormalizedOrder:
    column_values: dict[str, object]
    warnings: list[OrderWarning]


def normalize_order(request: OrderRequest) -> NormalizedOrder:
    values = request.model_dump(by_alias=False, exclude={"external_id", "status"})
    warnings = []

    address = request.address
    if _has_invalid_coordinates(address):
        values["address"].update(lat=None, lng=None)
        message = f"Dropped the invalid address.lat and lng ({address.lat!r}, {address.lng!r})"
        warnings.append(OrderWarning(code="invalid_coordinates", message=message))

    email = request.customer_email
    try:
        values["customer_email"] = normalize_email(email) if email else None
    except ValueError:
        values["customer_email"] = None
        message = f"Dropped the invalid customerEmail {email!r}"
        warnings.append(OrderWarning(code="invalid_email", message=message))

    phone = request.customer_phone
    values["dialable_phone"] = get_dialable_phone(phone) if phone else None
    if phone and values["dialable_phone"] is None:
        message = f"customerPhone {phone!r} is displayed, but cannot be called or texted"
        warnings.append(OrderWarning(code="invalid_phone", message=message))

    return NormalizedOrder(values, warnings)


def _has_invalid_coordinates(address: AddressRequest) -> bool:
    match address.lat, address.lng:
        case None, None:
            return False
        case float(lat), float(lng) if (lat, lng) != (0, 0):
            return abs(lat) > MAX_LATITUDE_DEGREES or abs(lng) > MAX_LONGITUDE_DEGREES
        case _:
            return True
