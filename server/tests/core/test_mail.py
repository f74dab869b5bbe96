import pytest

from ikemori.core.mail import send_email


@pytest.mark.parametrize(
    "prefix", ["", "Hana " * 20, "紅葉 " * 20], ids=["short", "folded", "encoded"]
)
def test_encoded_word_in_subject_stays_text(app, emails, prefix):
    with app.app_context():
        send_email("keeper@example.test", f"{prefix}=?utf-8?q?a=0D=0AReply-To:_b?=", "Body")

    assert emails[0].subject.endswith("?utf-8?q?a=0D=0AReply-To:_b?=")
