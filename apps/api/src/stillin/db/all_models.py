"""Imports every `models` module, so that `metadata` holds the whole schema."""

from importlib import import_module
from pathlib import Path

from stillin.db.base import Base

for path in sorted(Path(__file__).parents[1].glob("*/models.py")):
    import_module(f"stillin.{path.parent.name}.models")

metadata = Base.metadata
