from curbline.core.schemas import ApiModel


class MediaResponse(ApiModel):
    remote_key: str
