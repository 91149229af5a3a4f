"""URL converters that admit only values which PostgreSQL can compare. Others give 404."""

from werkzeug.routing import BaseConverter, IntegerConverter


class IdConverter(BaseConverter):
    regex = "[0-9a-f]{1,32}"


class BoundedIntegerConverter(IntegerConverter):
    regex = "[0-9]{1,9}"


class TextConverter(BaseConverter):
    """Pasted text, which can hold slashes and line ends. It is parsed, never stored."""

    regex = r"[\s\S]+?"
    part_isolating = False
