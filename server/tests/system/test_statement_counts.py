from sqlalchemy import select

from dev.api_examples.resources import ExampleAccount
from dev.benchmark_accounts import create_benchmark_account
from ikemori.core.database import db_session
from ikemori.koi.models import Koi
from tests.support.statements import record_statements


def count_statements_of_reads(app, size_name):
    """Return the statement count of each GET operation, for a koi with history and its pond."""
    with app.app_context():
        profile = create_benchmark_account(size_name)
        koi = db_session.scalars(select(Koi).filter_by(owner_id=profile.id, name="Koi 3")).one()
        db_session.commit()
    account = ExampleAccount(app, profile.id).add_all_resources()
    resources = account.resources | {"koi": str(koi.id), "pond": str(koi.pond_id)}

    counts = {}
    for operation_id, request in account.requests.items():
        if request.method == "GET":
            with record_statements(app) as statements:
                assert request.send(account.client, resources).status_code < 300, operation_id
            counts[operation_id] = len(statements)
    return counts


def test_no_read_needs_more_statements_for_breeder_than_for_keeper(app):
    keeper_counts = count_statements_of_reads(app, "keeper")

    breeder_counts = count_statements_of_reads(app, "breeder")

    assert [name for name, count in breeder_counts.items() if count > keeper_counts[name]] == []
