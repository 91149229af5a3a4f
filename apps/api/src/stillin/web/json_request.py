"""Refuses the request bodies that Werkzeug would truncate or fail to parse."""

from flask import Request
from werkzeug.exceptions import BadRequest, RequestEntityTooLarge


class JsonRequest(Request):
    def get_json(self, force: bool = False, silent: bool = False, cache: bool = True) -> object:
        # Werkzeug stops reading a chunked body at `max_content_length`, without an error.
        if self.content_length is None and len(self.get_data()) == self.max_content_length:
            raise RequestEntityTooLarge
        try:
            return super().get_json(force, silent, cache)
        except RecursionError:
            raise BadRequest("The JSON body is nested too deeply.") from None
