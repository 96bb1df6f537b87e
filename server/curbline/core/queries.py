from collections.abc import Iterable
from typing import Any

from sqlalchemy import ARRAY, ColumnElement, any_, literal
from sqlalchemy.orm import InstrumentedAttribute


def is_any_of(column: InstrumentedAttribute[Any], values: Iterable[object]) -> ColumnElement[bool]:
    """Like `column.in_(values)`, but one prepared statement serves any number of values."""
    return column == any_(literal(list(values), ARRAY(column.type, dimensions=1)))
