from typing import Annotated, Any, TypeVar

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

Value = TypeVar("Value")


def remove_null_option(schema: dict[str, Any]) -> None:
    schema.update(schema.pop("anyOf")[0])


# A field that is absent, never null, in responses and in the OpenAPI document.
Omittable = Annotated[
    Value | None,
    Field(exclude_if=lambda value: value is None, json_schema_extra=remove_null_option),
]


class ApiModel(BaseModel):
    """Base of every request and response body: camelCase fields, and no unknown field."""

    model_config = ConfigDict(alias_generator=to_camel, extra="forbid")


class ResponseModel(ApiModel):
    """Base of the bodies that only the server constructs, by field name."""

    model_config = ConfigDict(validate_by_name=True)
