from celery import shared_task

from ikemori.accounts import sign_in


@shared_task
def delete_expired_codes() -> None:
    sign_in.delete_expired_codes()
