from apiflask import APIBlueprint

blueprint = APIBlueprint("seasons", __name__)
