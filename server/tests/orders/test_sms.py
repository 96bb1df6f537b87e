from datetime import UTC, datetime

import pytest

from curbline.accounts.models import Tenant
from curbline.orders.enums import MessageChannel, MessageStatus
from curbline.orders.history_models import CustomerMessage
from curbline.orders.models import Order
from curbline.orders.sms import build_sms_text, get_first_name, get_sms_available_at


def build_message(minute, channel=MessageChannel.SMS, status=MessageStatus.SENT):
    received_at = datetime(2026, 3, 2, 9, minute, tzinfo=UTC)
    return CustomerMessage(channel=channel, status=status, received_at=received_at)


@pytest.mark.parametrize(
    ("full_name", "expected"),
    [
        ("Sam Rivera", "Sam"),
        ("Sam", "Sam"),
        ("Sam\nRivera", "Sam"),
        ("Acme, Inc.", "Acme"),
        ("Dr. Okafor", "Dr. Okafor"),
        ("The Corner Cafe", "The Corner Cafe"),
    ],
)
def test_first_name_is_the_first_word_unless_that_is_a_prefix(full_name, expected):
    assert get_first_name(full_name) == expected


def test_text_is_one_line_of_composed_characters():
    order = Order(customer_name="Jose\u0301 Ortiz", tracking_token="abc")

    text = build_sms_text(order, Tenant(name="Lee\n& Co"), "https://example.com")

    assert text == (
        "Hi Jos\u00e9, we're on our way with your Lee & Co order. "
        "Track it here: https://example.com/t/abc"
    )


def test_next_text_is_available_15_minutes_after_the_latest():
    messages = [build_message(0), build_message(20, status=MessageStatus.QUEUED)]

    assert get_sms_available_at(messages) == datetime(2026, 3, 2, 9, 35, tzinfo=UTC)


def test_failed_text_does_not_delay_the_next():
    assert get_sms_available_at([build_message(0, status=MessageStatus.FAILED)]) is None


def test_email_does_not_delay_a_text():
    assert get_sms_available_at([build_message(0, channel=MessageChannel.EMAIL)]) is None
