# APScheduler 3 ships no types. These stubs declare the part that the project uses.

from collections.abc import Callable, Mapping, Sequence
from datetime import datetime, tzinfo
from typing import Literal

from apscheduler.executors.pool import ThreadPoolExecutor

class BackgroundScheduler:
    def __init__(
        self, *, executors: Mapping[str, ThreadPoolExecutor], timezone: tzinfo
    ) -> None: ...
    def add_job(
        self,
        func: Callable[..., object],
        trigger: Literal["interval"],
        *,
        args: Sequence[object],
        name: str,
        seconds: float,
        next_run_time: datetime,
        max_instances: int,
        coalesce: bool,
        misfire_grace_time: int | None,
    ) -> object: ...
    def start(self) -> None: ...
    def shutdown(self, wait: bool = ...) -> None: ...
