"""What a feature package adds to the application."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import timedelta
from typing import Any

from click import Command
from flask import Blueprint


@dataclass(frozen=True)
class Feature:
    """Each package declares one as `FEATURE` in its `feature.py`."""

    # An `APIBlueprint` appears in the OpenAPI file; a plain one serves pages or raw sockets.
    blueprints: Sequence[Blueprint] = ()
    commands: Sequence[Command] = ()
    # Celery task -> the interval at which beat runs it.
    periodic_tasks: Mapping[Any, timedelta] = field(default_factory=dict)
