"""Identifies the client of the current request by its IP address."""

from ipaddress import IPv6Address, IPv6Network, ip_address

from flask import Flask, request
from werkzeug.middleware.proxy_fix import ProxyFix

from stillin.rate_limits.limiter import Counter, Limit
from stillin.runtime import Context

# One IPv6 subscriber controls at least a /64.
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def register_proxy_fix(app: Flask, trusted_proxy_count: int) -> None:
    """Take the client address from the entry that the outermost trusted proxy appended."""
    vars(app).update(wsgi_app=ProxyFix(app.wsgi_app, x_for=trusted_proxy_count, x_proto=0))


def list_client_counters(context: Context, limit: Limit) -> list[Counter]:
    """Return the client's counter for `limit`, or none if per-IP limits are disabled."""
    if not context.settings.is_ip_rate_limit_enabled:
        return []
    return [Counter(limit, _get_subscriber_address(request.remote_addr or ""))]


def _get_subscriber_address(remote_address: str) -> str:
    try:
        address = ip_address(remote_address)
    except ValueError:
        # Clients without an IP address, as on a Unix socket, share one counter.
        return "unknown"
    if isinstance(address, IPv6Address):
        network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
        return str(address.ipv4_mapped or network)
    return str(address)
