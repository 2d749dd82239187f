"""Upload of finished workout sessions."""
