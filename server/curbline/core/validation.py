"""Input checks, and the text of their errors in API responses and on the command line."""

import re
from collections import Counter
from collections.abc import Hashable, Iterable, Mapping, Sequence
from typing import Any

MAX_REPORTED_ERRORS = 10
MAX_REPORTED_VALUE_LENGTH = 60
SECRET_FIELD_PATTERN = re.compile(r"(password|hash|token|secret|api_?key|url)$", re.IGNORECASE)


def validate_unique(field_name: str, values: Iterable[Hashable]) -> None:
    for value, count in Counter(values).items():
        if count > 1:
            raise ValueError(f"{field_name} '{value}' appears {count} times")


def format_validation_errors(errors: Sequence[Mapping[str, Any]]) -> str:
    descriptions = [_format_error(error) for error in errors[:MAX_REPORTED_ERRORS]]
    if len(errors) > MAX_REPORTED_ERRORS:
        descriptions.append(f"and {len(errors) - MAX_REPORTED_ERRORS} more")
    return "; ".join(descriptions)


def _format_error(error: Mapping[str, Any]) -> str:
    if error["type"] == "json_invalid":
        return f"body: Invalid JSON ({error['ctx']['error']})"
    if error["loc"] == ("body",) and isinstance(error["input"], bytes):
        return "body: expected the header Content-Type: application/json"

    field_path = ".".join(str(part) for part in error["loc"]).removeprefix("body.")
    description = f"{field_path}: {error['msg'].removeprefix('Value error, ')}"
    # An object, a list or the raw body can contain a secret at any depth.
    is_scalar = isinstance(error["input"], str | int | float) and field_path != "body"
    if not is_scalar or SECRET_FIELD_PATTERN.search(field_path):
        return description
    return f"{description} (received {error['input']!r:.{MAX_REPORTED_VALUE_LENGTH}})"
