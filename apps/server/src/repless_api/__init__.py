"""The Repless HTTP API."""
