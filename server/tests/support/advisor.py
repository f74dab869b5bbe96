from uuid import uuid4

REPLY = {
    "topic": "Water check",
    "headline": "Your pH is crashing",
    "text": "KH is too low.",
    "steps": ["Add air."],
    "followUpQuestions": ["When do I retest?"],
    "needsVet": False,
}


def ask_advisor(keeper, **fields):
    body = {"id": uuid4(), "threadId": uuid4(), "text": "Is my water fine?", **fields}
    return keeper.client.post("/advisor/messages", json=body)
