"""A blueprint whose replies Pydantic serialises in one pass."""

from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar

from apiflask import APIBlueprint
from flask import Response

from stillin.web.schemas import ResponseSchema

Parameters = ParamSpec("Parameters")
Model = TypeVar("Model", bound=ResponseSchema)


class JsonBlueprint(APIBlueprint):
    def output_model(
        self, schema: type[Model], status_code: int = 200
    ) -> Callable[[Callable[Parameters, Model]], Callable[Parameters, Response]]:
        """Like `output`, which would copy the model to dicts and then encode those."""

        def decorate(view: Callable[Parameters, Model]) -> Callable[Parameters, Response]:
            @self.output(schema, status_code=status_code)
            @wraps(view)
            def respond(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Response:
                content = view(*args, **kwargs).model_dump_json(by_alias=True)
                return Response(content, status_code, content_type="application/json")

            return respond

        return decorate
