from typing import Generic, TypeVar

from pydantic import JsonValue, TypeAdapter
from sqlalchemy import Dialect, Text, TypeDecorator
from sqlalchemy.dialects.postgresql import JSONB

T = TypeVar("T")


class TypedJson(TypeDecorator[T], Generic[T]):
    """A JSONB column whose Python value is validated and serialised by `adapter`."""

    impl = JSONB
    cache_ok = True

    def __init__(self, adapter: TypeAdapter[T]) -> None:
        super().__init__(none_as_null=True)
        self.adapter = adapter

    def process_bind_param(self, value: T | None, dialect: Dialect) -> JsonValue:
        if value is None:
            return None
        json_value: JsonValue = self.adapter.dump_python(value, mode="json", exclude_defaults=True)
        return json_value

    def process_result_value(self, value: JsonValue, dialect: Dialect) -> T | None:
        return None if value is None else self.adapter.validate_python(value)


class JsonText(TypeDecorator[T], Generic[T]):
    """Cast a JSON expression to this type to have `adapter` parse and validate it in one pass."""

    impl = Text
    cache_ok = True

    def __init__(self, adapter: TypeAdapter[T]) -> None:
        super().__init__()
        self.adapter = adapter

    def process_result_value(self, value: str | None, dialect: Dialect) -> T | None:
        return None if value is None else self.adapter.validate_json(value)
