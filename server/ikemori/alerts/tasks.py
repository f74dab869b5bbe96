from celery import shared_task

from ikemori.alerts import delivery


# A run that waits longer is dropped, because the next one sends the same alerts.
@shared_task(expires=60)
def deliver_due_alerts() -> None:
    delivery.deliver_due_alerts()
