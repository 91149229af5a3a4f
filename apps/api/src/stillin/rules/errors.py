class RuleViolationError(Exception):
    """A game rule refuses an action. `field` names the request field at fault, if one is."""

    def __init__(self, code: str, message: str, field: str | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field = field
