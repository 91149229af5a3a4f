from apiflask import APIBlueprint

blueprint = APIBlueprint("audit", __name__)
