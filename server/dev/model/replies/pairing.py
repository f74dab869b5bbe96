from ikemori.core.translations import Language
from ikemori.integrations.prompts import ChatPrompt
from ikemori.koi.varieties import get_variety_name

TEMPLATES: dict[Language, str] = {
    "en": "The largest group of fry from {female} and {male} should be {variety}, at about "
    "{pct} %. Koi do not breed true, so every spawn also gives fish that look like neither "
    "parent.\n\nSelect for a straight body and clean skin first. Patterns keep changing through "
    "the first two summers, so do not judge them too early.",
    "no": "Den største gruppen yngel etter {female} og {male} blir trolig {variety}, med rundt "
    "{pct} %. Hver gyting gir også fisk som ikke ligner noen av foreldrene.\n\nVelg først etter "
    "rett kropp og ren hud. Mønsteret endrer seg gjennom de to første somrene.",
    "de": "Die größte Gruppe der Brut von {female} und {male} dürfte mit etwa {pct} % {variety} "
    "sein. Jedes Gelege bringt auch Fische hervor, die keinem Elterntier ähneln.\n\nWähle zuerst "
    "nach geradem Körper und reiner Haut aus. Die Zeichnung ändert sich noch zwei Sommer lang.",
    "nl": "De grootste groep jongen van {female} en {male} wordt waarschijnlijk {variety}, "
    "ongeveer {pct} %. Elk legsel geeft ook vissen die op geen van beide ouders lijken.\n\n"
    "Selecteer eerst op een recht lichaam en een schone huid. Het patroon verandert nog twee "
    "zomers lang.",
    "ja": "{female}と{male}の稚魚で最も多いのは{variety}で、約{pct}%の見込みです。"
    "どちらの親にも似ない稚魚も必ず生まれます。\n\n"
    "まず体形と肌の質で選別しましょう。模様は二夏の間変化します。",
}


def build_reply(prompt: ChatPrompt) -> dict[str, str]:
    largest_group = prompt.data["varieties"][0]
    reasoning = TEMPLATES[prompt.language].format(
        female=prompt.data["female"]["name"],
        male=prompt.data["male"]["name"],
        variety=get_variety_name(largest_group["variety"], prompt.language),
        pct=round(largest_group["pct"]),
    )
    return {"reasoning": reasoning}
