"""Bodies for POST /ops. Keyword arguments override the payload's fields."""

from uuid import uuid4

DEVICE_TIME = "2026-03-02T10:00:00Z"


def build_op(kind, order_id, payload):
    return {"id": str(uuid4()), "kind": kind, "payload": {"orderId": str(order_id)} | payload}


def build_note_op(order_id, **overrides):
    defaults = {"text": "Left at the side door", "createdAt": DEVICE_TIME}
    return build_op("note", order_id, defaults | overrides)


def build_photo_op(order_id, remote_key, **overrides):
    defaults = {"remoteKey": remote_key, "width": 1600, "height": 1200, "takenAt": DEVICE_TIME}
    return build_op("photo", order_id, defaults | overrides)


def build_signature_op(order_id, remote_key, **overrides):
    defaults = {"remoteKey": remote_key, "signerName": "Sam Rivera", "capturedAt": DEVICE_TIME}
    return build_op("signature", order_id, defaults | overrides)


def build_clock_op(order_id, **overrides):
    defaults = {"type": "In", "at": DEVICE_TIME, "source": "Manual"}
    return build_op("clock", order_id, defaults | overrides)


def build_outcome_op(order_id, outcome_type="Complete", **overrides):
    defaults = {"type": outcome_type, "at": DEVICE_TIME}
    if outcome_type == "Undeliverable":
        defaults["reasonCode"] = "CustomerAbsent"
    return build_op("outcome", order_id, defaults | overrides)


def build_message_op(order_id, channel):
    return build_op("message", order_id, {"channel": channel, "requestedAt": DEVICE_TIME})


def build_mark_on_truck_op(order_id):
    return build_op("markOnTruck", order_id, {"at": DEVICE_TIME})


async def submit_ops(driver_client, *ops):
    for op in ops:
        response = await driver_client.post("/ops", json=op)
        assert response.status_code == 200, response.text
