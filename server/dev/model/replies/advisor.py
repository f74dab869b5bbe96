"""Picks a canned answer by the question's keywords and the pond's water."""

import re
from typing import Any

from babel.numbers import format_decimal

from dev.model.canned_answers import load_answers
from ikemori.integrations.prompts import ChatPrompt

WATER_CHANGE_FRACTION = 0.2
TOPIC_BY_RISK_FLAG = {
    "freeAmmoniaHigh": "ammonia",
    "nitriteTooHigh": "nitrite",
    "phFalling": "lowKh",
    "khTooLow": "lowKh",
    "nitriteWarm": "nitrite",
}
TOPIC_BY_PARAMETER = {"ammoniaMgL": "ammonia", "nitriteMgL": "nitrite", "khDh": "lowKh"}


def build_reply(prompt: ChatPrompt) -> dict[str, Any]:
    answers = load_answers(prompt.language)["advisor"]
    pond = prompt.data["pond"]
    keyword_topic = _find_keyword_topic(answers, prompt.data["question"])
    values = {}
    if pond and pond["attachedTest"]:
        topic = _choose_water_topic(pond)
        numbers = {name: reading["value"] for name, reading in pond["readings"].items()}
        numbers["changeL"] = round(pond["volumeL"] * WATER_CHANGE_FRACTION)
        values = {
            name: format_decimal(number, locale=prompt.language) for name, number in numbers.items()
        }
    else:
        topic = keyword_topic or ("symptoms" if prompt.jpeg_images else "general")
    answer = answers[topic]
    return {
        "topic": answer["topic"],
        "headline": answer["headline"],
        "text": answer["text"].format(**values),
        "steps": [step.format(**values) for step in answer["steps"]],
        "followUpQuestions": answer["followUpQuestions"],
        "needsVet": keyword_topic == "emergency",
    }


def _find_keyword_topic(answers: dict[str, Any], question: str) -> str | None:
    for topic, answer in answers.items():
        if "keywords" in answer and re.search(answer["keywords"], question, re.IGNORECASE):
            return topic
    return None


def _choose_water_topic(pond: dict[str, Any]) -> str:
    if pond["highRiskFlags"]:
        return TOPIC_BY_RISK_FLAG[pond["highRiskFlags"][0]]
    for color in ("red", "amber"):
        for parameter, reading in pond["readings"].items():
            if reading["colour"] == color:
                return TOPIC_BY_PARAMETER.get(parameter, "waterOutOfRange")
    return "waterGood"
