def get_plan(keeper):
    return keeper.client.get("/profile").json["plan"]


def get_credits(keeper):
    return keeper.client.get("/profile").json["studioCredits"]
