"""Phone numbers and email addresses, as people type them."""

import re
import unicodedata

from email_validator import validate_email

MIN_PHONE_DIGITS = 7
MAX_PHONE_DIGITS = 15
MAX_PHONE_LENGTH = 64
MAX_EMAIL_LENGTH = 254

PHONE_PATTERN = re.compile(
    r"""
    [^\d+]*                                            # a label, as in "Cell: "
    (?P<plus>\+?)
    (?P<number>[^a-z+#,;]*\d)\)?
    (?:\W*(?:extension|ext|x|[#,;])\W*\d+)?            # an extension
    (?:\W*(?:cell|mobile|home|work|office|\(\D*\)))?   # a label, as in " (evenings)"
    \W*
    """,
    re.ASCII | re.IGNORECASE | re.VERBOSE,
)


def get_dialable_phone(phone: str) -> str | None:
    """Return the digits of `phone` with any leading plus sign, or None if it is not one number."""
    if len(phone) > MAX_PHONE_LENGTH:
        return None
    match = PHONE_PATTERN.fullmatch(unicodedata.normalize("NFKC", phone))
    if match is None:
        return None
    # In "+44 (0)20 …", the trunk prefix is not dialed after the country code.
    number = match["number"].replace("(0)", "")
    # These can separate two numbers, but a slash also follows the area code in some countries.
    digit_groups = [re.sub(r"[^0-9]", "", group) for group in re.split(r"[/&|\n]", number)]
    if sum(len(group) >= MIN_PHONE_DIGITS for group in digit_groups) > 1:
        return None
    digits = "".join(digit_groups)
    if not MIN_PHONE_DIGITS <= len(digits) <= MAX_PHONE_DIGITS:
        return None
    return match["plus"] + digits


def normalize_email(email: str) -> str:
    """Return `email` with its domain in lowercase. Raise ValueError if it is invalid."""
    # validate_email takes quadratic time, and checks the length last.
    if len(email) > MAX_EMAIL_LENGTH:
        raise ValueError(f"An email address has at most {MAX_EMAIL_LENGTH} characters.")
    return validate_email(email, check_deliverability=False).normalized
