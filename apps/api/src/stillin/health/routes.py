from apiflask import APIBlueprint

blueprint = APIBlueprint("health", __name__, enable_openapi=False)
