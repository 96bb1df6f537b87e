from datetime import datetime
from typing import Literal
from uuid import UUID

from curbline.core.schemas import ApiModel, Timestamp


class ShiftRequest(ApiModel):
    on_clock: bool
    sharing: bool
    changed_at: Timestamp


class ShiftMessage(ApiModel):
    type: Literal["shift"] = "shift"
    driver_id: UUID
    on_clock: bool
    sharing: bool
    changed_at: datetime
