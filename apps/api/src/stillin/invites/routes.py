from apiflask import APIBlueprint

blueprint = APIBlueprint("invites", __name__)
