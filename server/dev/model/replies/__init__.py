"""One module per prompt name, with `build_reply(prompt)`, which returns the JSON object."""
