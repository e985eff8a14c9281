from sqlalchemy import event


def count_queries(engine, action):
    """Return how many SQL statements `action()` runs."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement)
    try:
        action()
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
    return len(statements)
