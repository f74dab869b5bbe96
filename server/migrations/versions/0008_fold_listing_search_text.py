"""Fold the letters without a decomposition in the search text of listings"""

from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.execute(
        """
        UPDATE listings
        SET search_text = translate(
            replace(replace(search_text, 'æ', 'ae'), 'œ', 'oe'), 'øđłı', 'odli'
        )
        WHERE search_text ~ '[æœøđłı]'
        """
    )


def downgrade() -> None:
    """The folded text is valid in revision 0007."""
