from ikemori.core.feature import Feature
from ikemori.ponds import models  # noqa: F401

FEATURE = Feature()
