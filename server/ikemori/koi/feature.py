from ikemori.core.feature import Feature
from ikemori.koi import models  # noqa: F401

FEATURE = Feature()
