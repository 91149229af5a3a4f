from apiflask import APIBlueprint

blueprint = APIBlueprint("usage", __name__)
