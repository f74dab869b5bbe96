from ikemori.core.feature import Feature
from ikemori.media import models  # noqa: F401

FEATURE = Feature()
