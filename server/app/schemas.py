from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    """Base of every request and response body: camelCase fields, and no unknown field."""

    model_config = ConfigDict(alias_generator=to_camel, extra="forbid")


class ResponseModel(ApiModel):
    """Base of the bodies that only the server constructs, by field name."""

    model_config = ConfigDict(validate_by_name=True)
