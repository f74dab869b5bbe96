"""Simulated controllers and Shelly plugs, which connect to the server over real sockets."""
