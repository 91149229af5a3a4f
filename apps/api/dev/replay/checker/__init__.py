"""A second, deliberately simple implementation of docs/rules.md. It imports no server code."""
