from apiflask import APIBlueprint

blueprint = APIBlueprint("games", __name__)
