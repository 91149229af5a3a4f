from apiflask import APIBlueprint

blueprint = APIBlueprint("members", __name__)
