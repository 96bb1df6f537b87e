"""The customer's copy of an order. It has no field for internal notes."""

import re
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path

from curbline.orders.models import LineItem


@dataclass(frozen=True)
class DocumentCompany:
    name: str
    phone: str
    email: str
    time_zone: str
    currency: str


@dataclass(frozen=True)
class DocumentOutcome:
    is_delivered: bool
    at: datetime
    reason: str | None = None


@dataclass(frozen=True)
class DocumentSignature:
    path: Path
    signer_name: str
    captured_at: datetime


@dataclass(frozen=True)
class DocumentPhoto:
    path: Path
    taken_at: datetime


@dataclass(frozen=True)
class OrderDocument:
    company: DocumentCompany
    order_number: str
    customer_name: str
    address_lines: list[str]
    line_items: list[LineItem]
    subtotal: int
    tax: int
    total: int
    outcome: DocumentOutcome | None
    signature: DocumentSignature | None
    photos: list[DocumentPhoto]
    created_at: datetime

    @property
    def filename(self) -> str:
        """Only ASCII letters and digits of `order_number` are kept, so it is safe in a header."""
        return "-".join(["order", *re.findall(r"[A-Za-z0-9]+", self.order_number)]) + ".pdf"
