from apiflask import APIBlueprint

blueprint = APIBlueprint("rounds", __name__)
