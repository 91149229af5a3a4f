from apiflask import APIBlueprint

blueprint = APIBlueprint("organiser", __name__)
