from apiflask import APIBlueprint

blueprint = APIBlueprint("plans", __name__)
