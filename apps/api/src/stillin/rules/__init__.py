"""The game rules of docs/rules.md as pure functions: no Flask, SQL or clock."""
