"""A valid request for every API operation, for the access tests and the endpoint benchmark."""
