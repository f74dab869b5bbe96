from celery import shared_task

from ikemori.energy import service


@shared_task
def delete_old_prices() -> None:
    service.delete_old_prices()
