"""Renders the templates of e-mails and pages. It needs no Flask context, so jobs can use it."""

from collections.abc import Mapping
from pathlib import Path

from jinja2 import Environment, FileSystemLoader, StrictUndefined, select_autoescape

ENVIRONMENT = Environment(
    loader=FileSystemLoader(Path(__file__).parent),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_template(path: str, values: Mapping[str, object]) -> str:
    """Render the template at `path`, relative to the package. HTML templates escape `values`."""
    return ENVIRONMENT.get_template(path).render(values)
