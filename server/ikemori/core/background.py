"""The Celery application. Tasks are declared with `celery.shared_task` in each `tasks.py`."""

from collections.abc import Sequence
from typing import Any

from celery import Celery, Task
from flask import Flask

from ikemori.core.feature import Feature
from ikemori.core.settings import Settings

# Must exceed the longest countdown of a task, which is Celery's retry backoff of 10 minutes.
REDELIVERY_DELAY_SECONDS = 15 * 60


def init_celery(app: Flask, settings: Settings, features: Sequence[Feature]) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    task_class: type[Task[Any, Any]] = AppContextTask
    celery_app = Celery("ikemori", broker=settings.redis_url, task_cls=task_class)
    celery_app.conf.update(
        beat_schedule={
            task.name: {"task": task.name, "schedule": interval}
            for feature in features
            for task, interval in feature.periodic_tasks.items()
        },
        broker_connection_max_retries=None,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:celery:",
            "visibility_timeout": REDELIVERY_DELAY_SECONDS,
        },
        # Tasks are idempotent, so one that a killed worker held is delivered again.
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        task_ignore_result=True,
    )
    celery_app.set_default()
    app.extensions["celery"] = celery_app
    return celery_app
