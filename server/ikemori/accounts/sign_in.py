"""Sign-in with an emailed six-digit code."""

import logging
import secrets
from datetime import timedelta
from functools import partial

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from werkzeug.security import check_password_hash, generate_password_hash

from ikemori.accounts.models import Profile, SignInCode
from ikemori.accounts.sessions import create_session_token
from ikemori.core.blocking import run_in_subprocess
from ikemori.core.database import db_session, get_current_time
from ikemori.core.errors import ApiError
from ikemori.core.mail import send_email
from ikemori.core.rate_limits import check_rate_limit, consume_rate_limit
from ikemori.core.translations import Language, translate_text

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS_PER_CODE = 5
CODES_PER_ADDRESS = "10/hour"
WRONG_CODES_PER_ADDRESS = "20/day"

logger = logging.getLogger(__name__)


def send_sign_in_code(email: str, language: Language) -> None:
    """Replace the code of `email` with a new one and mail it."""
    consume_rate_limit(CODES_PER_ADDRESS, "signInCodes", email)
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        # scrypt allocates 32 MB, which concurrent sign-ins would add to the web worker.
        "code_hash": run_in_subprocess(partial(generate_password_hash, code)),
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        "failed_attempt_count": 0,
    }
    db_session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    db_session.commit()
    subject = translate_text(language, "accounts:signInSubject", code=code)
    body = translate_text(language, "accounts:signInBody", code=code, minutes=CODE_LIFETIME_MINUTES)
    try:
        send_email(email, subject, body)
    except OSError as error:
        logger.exception("Sending a sign-in code failed")
        raise ApiError(503, "mailUnavailable", "The SMTP server did not accept the mail") from error


def verify_sign_in_code(email: str, code: str, language: Language) -> tuple[str, Profile]:
    """Consume `code` and return a new token and the profile, which is created if absent."""
    # The row lock serializes concurrent guesses, so none escapes the attempt counters.
    stored_code = db_session.get(SignInCode, email, with_for_update=True)
    check_rate_limit(WRONG_CODES_PER_ADDRESS, "wrongCodes", email)
    if (
        stored_code is None
        or stored_code.expires_at <= get_current_time()
        or stored_code.failed_attempt_count >= MAX_ATTEMPTS_PER_CODE
    ):
        raise ApiError(422, "codeExpired", "No usable code exists for this email")
    if not run_in_subprocess(partial(check_password_hash, stored_code.code_hash, code)):
        stored_code.failed_attempt_count += 1
        consume_rate_limit(WRONG_CODES_PER_ADDRESS, "wrongCodes", email)
        db_session.commit()
        raise ApiError(422, "wrongCode", "code does not match the code that was sent")

    db_session.delete(stored_code)
    profile = db_session.scalar(select(Profile).where(Profile.email == email))
    if profile is None:
        profile = Profile(email=email, language=language)
        db_session.add(profile)
        db_session.flush()
    token = create_session_token(profile)
    db_session.commit()
    return token, profile


def delete_expired_codes() -> None:
    db_session.execute(delete(SignInCode).where(SignInCode.expires_at <= get_current_time()))
    db_session.commit()
