from collections import deque
from functools import cached_property
from threading import Event, Lock

from sqlalchemy import PoolProxiedConnection, QueuePool, exc


class FairQueuePool(QueuePool):
    """Hands out connections in the order that they were asked for.

    `QueuePool` lets a new caller overtake those that wait. Under load, a pick sent well before
    the lock could then time out while later ones are saved.
    """

    _waiters_lock = Lock()

    @cached_property
    def waiters(self) -> deque[Event]:
        """One event per caller, which is set when that caller is first."""
        return deque()

    def connect(self) -> PoolProxiedConnection:
        is_first = Event()
        with self._waiters_lock:
            self.waiters.append(is_first)
            self.waiters[0].set()
        try:
            if not is_first.wait(self.timeout()):
                raise exc.TimeoutError(f"No connection was free within {self.timeout():g} seconds.")
            return super().connect()
        finally:
            with self._waiters_lock:
                self.waiters.remove(is_first)
                if self.waiters:
                    self.waiters[0].set()
