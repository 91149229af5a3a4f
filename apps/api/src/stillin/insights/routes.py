from apiflask import APIBlueprint

blueprint = APIBlueprint("insights", __name__)
