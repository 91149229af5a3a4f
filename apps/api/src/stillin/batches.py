from collections.abc import Iterator, Sequence
from typing import TypeVar

T = TypeVar("T")


def split_into_batches(items: Sequence[T], batch_size: int) -> Iterator[Sequence[T]]:
    for start in range(0, len(items), batch_size):
        yield items[start : start + batch_size]
