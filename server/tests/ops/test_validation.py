import json
from uuid import uuid4

import pytest

from tests.support.api import get_error
from tests.support.ops import (
    build_clock_op,
    build_message_op,
    build_note_op,
    build_outcome_op,
    build_photo_op,
    build_signature_op,
    submit_ops,
)

ORDER_ID = uuid4()


@pytest.mark.parametrize(
    ("field_name", "op"),
    [
        ("id", build_note_op(ORDER_ID) | {"id": "1"}),
        ("kind", build_note_op(ORDER_ID) | {"kind": "refund"}),
        ("payload", build_note_op(ORDER_ID) | {"payload": None}),
        ("orderId", build_note_op("1001")),
        ("text", build_note_op(ORDER_ID, text=" \n ")),
        ("text", build_note_op(ORDER_ID, text="a" * 1001)),
        ("text", build_note_op(ORDER_ID, text="a\x00b")),
        ("text", build_note_op(ORDER_ID, text="a\ud83d")),
        ("createdAt", build_note_op(ORDER_ID, createdAt="2026-03-02T10:00:00")),
        ("createdAt", build_note_op(ORDER_ID, createdAt="0001-01-01T00:00:00+14:00")),
        ("createdAt", build_note_op(ORDER_ID, createdAt="9999-12-31T23:59:59-12:00")),
        ("remoteKey", build_photo_op(ORDER_ID, "\x00")),
        ("width", build_photo_op(ORDER_ID, "key", width=0)),
        ("height", build_photo_op(ORDER_ID, "key", height=2**31)),
        ("height", build_photo_op(ORDER_ID, "key", height=float("nan"))),
        ("signerName", build_signature_op(ORDER_ID, "key", signerName=" ")),
        ("signerName", build_signature_op(ORDER_ID, "key", signerName="a" * 81)),
        ("source", build_clock_op(ORDER_ID, source="Automatic")),
        ("clockInId", build_clock_op(ORDER_ID, type="Out")),
        ("clockInId", build_clock_op(ORDER_ID, type="In", clockInId=str(uuid4()))),
        ("type", build_outcome_op(ORDER_ID, "OnTruck")),
        ("reasonCode", build_outcome_op(ORDER_ID, "Undeliverable", reasonCode=None)),
        ("reasonCode", build_outcome_op(ORDER_ID, "Undeliverable", reasonCode="Weather")),
        ("reasonText", build_outcome_op(ORDER_ID, "Undeliverable", reasonCode="Other")),
        ("reasonText", build_outcome_op(ORDER_ID, reasonCode="Other", reasonText=" ")),
        ("reasonText", build_outcome_op(ORDER_ID, "Undeliverable", reasonText="a" * 501)),
        ("orderRevision", build_outcome_op(ORDER_ID, orderRevision=2**63)),
        ("channel", build_message_op(ORDER_ID, "Fax")),
    ],
)
async def test_invalid_op_is_rejected_with_the_field_name(driver_client, field_name, op):
    # The client's own JSON encoder refuses NaN and unpaired surrogates.
    headers = {"Content-Type": "application/json"}

    response = await driver_client.post("/ops", content=json.dumps(op), headers=headers)

    assert get_error(response) == (422, "validation_error")
    assert field_name in response.json()["message"]


async def test_note_limit_counts_code_points_after_trimming(
    driver_client, assigned_order, fetch_stored_order
):
    await submit_ops(driver_client, build_note_op(assigned_order.id, text=f" {'📦' * 1000}\n"))

    [note] = (await fetch_stored_order())["notes"]
    assert note["text"] == "📦" * 1000


async def test_signer_name_of_80_characters_is_accepted(driver_client, assigned_order, remote_key):
    op = build_signature_op(assigned_order.id, remote_key, signerName="a" * 80)

    assert (await driver_client.post("/ops", json=op)).status_code == 200


async def test_reason_text_of_500_characters_is_accepted(driver_client, assigned_order):
    op = build_outcome_op(assigned_order.id, "Undeliverable", reasonText="a" * 500)

    assert (await driver_client.post("/ops", json=op)).status_code == 200


async def test_blank_reason_text_is_stored_as_null(
    driver_client, assigned_order, fetch_stored_order
):
    op = build_outcome_op(assigned_order.id, "Undeliverable", reasonText=" ")

    await submit_ops(driver_client, op)

    [outcome] = (await fetch_stored_order())["outcomes"]
    assert outcome["reasonText"] is None


@pytest.mark.parametrize("device_time", ["1970-01-01T00:00:00Z", "2099-12-31T23:59:59Z"])
async def test_order_completed_with_a_wrong_clock_stays_readable(
    driver_client, assigned_order, device_time
):
    await submit_ops(driver_client, build_outcome_op(assigned_order.id, at=device_time))

    [order] = (await driver_client.get("/orders")).json()["orders"]
    assert (order["status"], order["outcomes"][0]["at"]) == ("Complete", device_time)
