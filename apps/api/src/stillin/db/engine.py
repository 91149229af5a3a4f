from sqlalchemy import URL, Engine, create_engine, make_url

from stillin.db.pool import FairQueuePool

POOL_SIZE = 15
SESSION_SETTINGS = {
    "timezone": "UTC",
    # Just-in-time compilation costs more than any of the server's statements takes to run.
    "jit": "off",
    # The default, 4, models a rotating disk, and makes a game's 100 lookups scan whole tables.
    "random_page_cost": "1.1",
}


def parse_database_url(database_url: str) -> URL:
    """Parse a standard `postgresql://` address and select the psycopg driver."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> Engine:
    options = " ".join(f"-c {name}={value}" for name, value in SESSION_SETTINGS.items())
    return create_engine(
        parse_database_url(database_url),
        connect_args={"options": options, "connect_timeout": 5},
        poolclass=FairQueuePool,
        # An overflow connection would be closed after each use, with its prepared statements.
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_use_lifo=True,
        # Bound values hold addresses and names, which must not reach logs through exceptions.
        hide_parameters=True,
    )
