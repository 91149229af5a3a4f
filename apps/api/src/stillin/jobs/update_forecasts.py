from stillin.insights.cache import refresh_insights
from stillin.runtime import Runtime


def update_forecasts(runtime: Runtime) -> None:
    """Recompute TeamStats and forecasts for each season that an import has changed."""
    with runtime.begin() as context:
        refresh_insights(context)
