"""Formats values for the PDF, the email and the tracking page."""

import unicodedata
from datetime import datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from babel.core import get_global
from babel.dates import format_datetime
from babel.numbers import format_currency, format_decimal, get_currency_precision

LOCALE = "en_US"


def format_single_line(text: str) -> str:
    """Normalize `text` to NFC, and replace each run of whitespace or controls with one space."""
    characters = unicodedata.normalize("NFC", text)
    printable = "".join(" " if unicodedata.category(char) == "Cc" else char for char in characters)
    return " ".join(printable.split())


def format_money(minor_units: int, currency: str) -> str:
    amount = Decimal(minor_units).scaleb(-get_currency_precision(currency))
    return format_currency(amount, currency, locale=LOCALE)


def format_quantity(quantity: float) -> str:
    return format_decimal(quantity, format="#,##0.####", locale=LOCALE)


def format_local_time(instant: datetime, time_zone: str) -> str:
    return format_datetime(instant, "MMM d, y 'at' h:mm a", ZoneInfo(time_zone), LOCALE)


def get_territory(time_zone: str) -> str | None:
    """Return the ISO 3166 code of the country that `time_zone` belongs to."""
    canonical_time_zone = get_global("zone_aliases").get(time_zone, time_zone)
    return get_global("zone_territories").get(canonical_time_zone)
