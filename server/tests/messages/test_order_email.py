from dataclasses import replace
from email import message_from_bytes, policy
from uuid import UUID

import pytest

from curbline.messages.order_email import build_order_email
from curbline.messages.pdf.document import DocumentOutcome
from tests.messages.documents import COMPANY, NOW, SPECIAL_NAMES, build_document

MESSAGE_ID = UUID("0b0e6f0e-7a52-4c0b-9d57-3f6f1c2a9e11")
LONG_NAME = (
    "Lee, Okafor, Rivera and Natarajan, Attorneys at Law, Hartford and New Haven, Connecticut"
)
HEADER_NAMES = [
    *SPECIAL_NAMES,
    ("Nguyễn, Ánh <Annie>", "Nguyễn, Ánh <Annie>"),
    (LONG_NAME, LONG_NAME),
    ("=?utf-8?q?Sam=0ABcc:_eve?=", "= ?utf-8?q?Sam=0ABcc:_eve?="),
]


def build_parsed_email(**overrides):
    email = build_order_email(MESSAGE_ID, build_document(**overrides), "sam@example.com")
    return message_from_bytes(email.as_bytes(), policy=policy.default)


@pytest.mark.parametrize(("name", "expected_name"), HEADER_NAMES)
def test_customer_name_stays_text_in_the_to_header(name, expected_name):
    [recipient] = build_parsed_email(customer_name=name)["To"].addresses

    assert (recipient.display_name, recipient.addr_spec) == (expected_name, "sam@example.com")


@pytest.mark.parametrize(("name", "expected_name"), HEADER_NAMES)
def test_company_name_stays_text_in_the_from_and_subject_headers(name, expected_name):
    email = build_parsed_email(company=replace(COMPANY, name=name))

    assert [sender.display_name for sender in email["From"].addresses] == [expected_name]
    assert email["Subject"] == f"Your order #1001 from {expected_name}"


def test_html_body_escapes_names():
    email = build_parsed_email(customer_name="<b>Lee & Co")

    assert "Hello &lt;b&gt;Lee &amp; Co," in email.get_body(["html"]).get_content()


def test_plain_body_does_not_escape_names():
    email = build_parsed_email(customer_name="<b>Lee & Co")

    assert "Hello <b>Lee & Co," in email.get_body(["plain"]).get_content()


def test_body_of_a_delivered_order_has_the_local_time():
    email = build_parsed_email(outcome=DocumentOutcome(is_delivered=True, at=NOW))

    assert "Delivered: Jan 8, 2027 at 2:42 PM" in email.get_body(["plain"]).get_content()


def test_message_id_header_is_derived_from_the_message_id():
    email = build_parsed_email()

    assert email["Message-ID"] == "<0b0e6f0e-7a52-4c0b-9d57-3f6f1c2a9e11@acme.example.com>"


def test_internationalized_domain_is_sent_as_ascii():
    email = build_order_email(MESSAGE_ID, build_document(), "sam@müller.example.com")

    assert email["To"].addresses[0].addr_spec == "sam@xn--mller-kva.example.com"
