from sqlalchemy import URL, Engine, create_engine, make_url

from stillin.db.pool import FairQueuePool

POOL_SIZE = 15


def parse_database_url(database_url: str) -> URL:
    """Parse a standard `postgresql://` address and select the psycopg driver."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        parse_database_url(database_url),
        # Just-in-time compilation costs more than any of the server's statements takes to run.
        connect_args={"options": "-c timezone=UTC -c jit=off", "connect_timeout": 5},
        poolclass=FairQueuePool,
        # An overflow connection would be closed after each use, with its prepared statements.
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_use_lifo=True,
        # Bound values hold addresses and names, which must not reach logs through exceptions.
        hide_parameters=True,
    )
