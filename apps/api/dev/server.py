"""The development server: `python -m dev.server`. Like production, it runs on gevent."""

from gevent import monkey

if __name__ == "__main__":
    # psycopg blocks the whole process on each query if it is imported before the patches.
    monkey.patch_all()
    from dev.server_process import run_server

    run_server()
