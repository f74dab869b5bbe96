from string import Formatter

import pytest

from ikemori.core.translations import LOCALES_DIRECTORY, load_messages

NAMESPACES = sorted(path.stem for path in (LOCALES_DIRECTORY / "en").iterdir())


def get_placeholders(language, namespace):
    return {
        key: {name for _text, name, *_format in Formatter().parse(message) if name}
        for key, message in load_messages(language, namespace).items()
    }


@pytest.mark.parametrize("namespace", NAMESPACES)
@pytest.mark.parametrize("language", ["no", "de", "nl", "ja"])
def test_language_has_keys_and_placeholders_of_english(language, namespace):
    assert get_placeholders(language, namespace) == get_placeholders("en", namespace)
