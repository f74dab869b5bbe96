"""Random codes that people read and type, such as `K7F2-9QHM`."""

import secrets

# Crockford's base 32, which omits the letters that can be misread as digits.
CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
GROUP_LENGTH = 4


def generate_code(group_count: int) -> str:
    return "-".join(_generate_group() for _ in range(group_count))


def _generate_group() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(GROUP_LENGTH))
