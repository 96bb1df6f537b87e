from uuid import UUID

from pydantic import Field

from curbline.core.schemas import ApiModel, Timestamp


class MessageRequest(ApiModel):
    id: UUID = Field(description="The idempotency key, and the id of the queued message.")
    requested_at: Timestamp
