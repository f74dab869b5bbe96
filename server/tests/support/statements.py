from contextlib import contextmanager

from sqlalchemy import event


@contextmanager
def record_statements(app):
    """Yield a list that collects the SQL statements executed inside the block."""
    statements = []

    def append_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    engine = app.extensions["engine"]
    event.listen(engine, "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", append_statement)
