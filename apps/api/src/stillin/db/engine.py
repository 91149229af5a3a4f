from sqlalchemy import URL, Engine, create_engine, make_url


def parse_database_url(database_url: str) -> URL:
    """Parse a standard `postgresql://` address and select the psycopg driver."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        parse_database_url(database_url),
        connect_args={"options": "-c timezone=UTC", "connect_timeout": 5},
        # Bound values hold addresses and names, which must not reach logs through exceptions.
        hide_parameters=True,
    )
