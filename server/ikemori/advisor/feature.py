from ikemori.core.feature import Feature

FEATURE = Feature()
