from apiflask import APIBlueprint

blueprint = APIBlueprint("picks", __name__)
