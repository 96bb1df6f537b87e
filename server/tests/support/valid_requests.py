"""A valid value for each parameter of the API, and valid bodies that use each field."""

from uuid import uuid4

from tests.support import ops
from tests.support.builders import PASSWORD, PASSWORD_HASH
from tests.support.locations import build_ping, build_timestamp
from tests.support.requests import ADDRESS_REQUEST, LINE_ITEM_REQUEST, build_order_request

DRIVER_REQUEST = {
    "username": "lee",
    "email": "lee@example.com",
    "displayName": "Lee",
    "active": True,
}
ORDER_REQUEST = build_order_request(
    externalId="pos-7",
    customerPhone="202-555-0143",
    customerEmail="sam@example.com",
    address=ADDRESS_REQUEST
    | {"line2": "Unit 3", "region": "CT", "postalCode": "06103", "country": "US"}
    | {"lat": 41.7, "lng": -72.6},
    lineItems=[LINE_ITEM_REQUEST | {"sku": "MULCH-2"}],
    dispatchNotes="Side door",
    status="Ready",
)


def build_valid_parameters(order, remote_key):
    return {
        "driver_id": str(order.assigned_driver_id),
        "order_id": str(order.id),
        "remote_key": remote_key,
        "tracking_token": order.tracking_token,
        "since": "0",
        "limit": "10",
        "from": build_timestamp("09:00"),
        "to": build_timestamp("11:00"),
    }


def build_valid_bodies(route, parameters):
    order_id = parameters["order_id"]
    message = {"id": str(uuid4()), "requestedAt": ops.DEVICE_TIME}
    return {
        "POST /auth/login": [{"usernameOrEmail": "dana", "password": PASSWORD}],
        "POST /auth/refresh": [{"refreshToken": "token"}],
        "POST /auth/logout": [{"refreshToken": "token"}],
        "POST /ops": build_op_of_each_kind(order_id, parameters["remote_key"]),
        "POST /orders/{order_id}/email-pdf": [message],
        "POST /orders/{order_id}/sms-on-my-way": [message],
        "PUT /shift": [{"onClock": True, "sharing": True, "changedAt": ops.DEVICE_TIME}],
        "POST /location": [{"pings": [build_ping("10:00")]}],
        "POST /dispatch/drivers": [
            DRIVER_REQUEST | {"password": PASSWORD},
            DRIVER_REQUEST | {"passwordHash": PASSWORD_HASH},
        ],
        "POST /dispatch/orders": [{"orders": [ORDER_REQUEST]}],
        "PUT /dispatch/drivers/{driver_id}/route": [{"orderIds": [order_id], "startSequence": 1}],
        "PUT /dispatch/orders/{order_id}/assignment": [
            {"driverId": parameters["driver_id"], "sequence": 1}
        ],
    }[route]


def build_op_of_each_kind(order_id, remote_key):
    return [
        ops.build_note_op(order_id),
        ops.build_photo_op(order_id, remote_key),
        ops.build_signature_op(order_id, remote_key),
        ops.build_clock_op(order_id, type="Out", clockInId=str(uuid4())),
        ops.build_message_op(order_id, "Email"),
        ops.build_mark_on_truck_op(order_id),
        ops.build_outcome_op(order_id, "Undeliverable", reasonText="Closed", orderRevision=1),
    ]
