from apiflask import APIBlueprint

blueprint = APIBlueprint("feed", __name__, enable_openapi=False)
