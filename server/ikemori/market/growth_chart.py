"""The geometry of the growth chart on a listing's public page."""

from collections.abc import Sequence
from dataclasses import dataclass

from ikemori.market.schemas import ListingMeasurement

# The plot area, in the units of the template's viewBox.
PLOT_WIDTH = 300
PLOT_HEIGHT = 100


@dataclass(frozen=True)
class GrowthChart:
    points: list[tuple[float, float]]
    first: ListingMeasurement
    last: ListingMeasurement


def build_growth_chart(measurements: Sequence[ListingMeasurement]) -> GrowthChart | None:
    """Plot `measurements`, oldest first. Returns None unless they span two days."""
    daily = list({measurement.date: measurement for measurement in measurements}.values())
    if len(daily) < 2:
        return None
    first, last = daily[0], daily[-1]
    lengths = [measurement.length_cm for measurement in daily]
    min_length_cm = min(lengths)
    length_range_cm = max(lengths) - min_length_cm or 1
    points = [
        (
            round(PLOT_WIDTH * (measurement.date - first.date) / (last.date - first.date), 1),
            round(PLOT_HEIGHT * (1 - (measurement.length_cm - min_length_cm) / length_range_cm), 1),
        )
        for measurement in daily
    ]
    return GrowthChart(points, first, last)
