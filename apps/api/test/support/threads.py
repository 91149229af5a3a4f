from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_concurrently(calls):
    """Start each of `calls` in its own thread at the same moment, and return their results."""
    barrier = Barrier(len(calls))

    def run(call):
        barrier.wait()
        return call()

    with ThreadPoolExecutor(len(calls)) as executor:
        return list(executor.map(run, calls))
