from datetime import UTC, date, datetime, timedelta

import pytest

from ikemori.billing.credits import calculate_next_reset_date
from tests.support.plans import get_credits, get_plan


def run_plans_command(app, *arguments):
    return app.test_cli_runner().invoke(args=["plans", *arguments])


def test_store_without_verifier_grants_nothing(keeper):
    body = {"store": "googlePlay", "receipt": "token-1"}

    response = keeper.client.post("/subscription/verify", json=body)

    assert (response.status_code, get_plan(keeper)) == (503, "free")


def test_grant_gives_premium_without_end(app, keeper):
    run_plans_command(app, "grant", keeper.email.upper())

    status = keeper.client.get("/subscription").json
    assert status["profile"]["plan"] == "premium"
    assert status["subscription"] == {"source": "operator", "expiresAt": None}


def test_grant_with_days_expires(app, keeper, time_machine, run_periodic_task):
    run_plans_command(app, "grant", keeper.email, "--days", "7")
    plan_during_grant = get_plan(keeper)
    time_machine.move_to(datetime.now(UTC) + timedelta(days=8))

    run_periodic_task()

    assert (plan_during_grant, get_plan(keeper)) == ("premium", "free")


def test_revoke_ends_grant(app, keeper):
    run_plans_command(app, "grant", keeper.email)

    result = run_plans_command(app, "revoke", keeper.email)

    assert (result.exit_code, get_plan(keeper)) == (0, "free")


@pytest.mark.parametrize("email", ["nobody@example.test", "not-an-address"])
def test_grant_names_unusable_address(app, email):
    result = run_plans_command(app, "grant", email)

    assert result.exit_code != 0
    assert "Error:" in result.output


@pytest.mark.parametrize(
    ("today", "reset_day", "expected_date"),
    [
        (date(2027, 1, 10), 10, date(2027, 2, 10)),
        (date(2027, 1, 9), 10, date(2027, 1, 10)),
        (date(2027, 1, 31), 31, date(2027, 2, 28)),
        (date(2028, 1, 31), 31, date(2028, 2, 29)),
        (date(2027, 2, 28), 31, date(2027, 3, 31)),
        (date(2027, 12, 15), 1, date(2028, 1, 1)),
    ],
)
def test_next_reset_date(today, reset_day, expected_date):
    assert calculate_next_reset_date(today, reset_day) == expected_date


@pytest.mark.parametrize(("days_until_reset", "expected_credits"), [(1, 7), (0, 20), (-70, 20)])
def test_reset_sets_allowance_without_rollover_when_due(
    create_keeper, time_machine, run_periodic_task, days_until_reset, expected_credits
):
    time_machine.move_to(datetime(2027, 6, 15, 12, tzinfo=UTC))
    reset_date = date(2027, 6, 15) + timedelta(days=days_until_reset)
    keeper = create_keeper(plan="premium", studio_credits=7, credits_reset_at=reset_date)

    run_periodic_task()

    assert get_credits(keeper) == expected_credits


def test_reset_day_returns_after_short_month(app, keeper, time_machine, run_periodic_task):
    time_machine.move_to(datetime(2027, 1, 31, 12, tzinfo=UTC))
    run_plans_command(app, "grant", keeper.email)
    time_machine.move_to(datetime(2027, 2, 28, 12, tzinfo=UTC))

    run_periodic_task()

    assert keeper.client.get("/profile").json["creditsResetAt"] == "2027-03-31"
