"""Sign-in with e-mailed one-time codes, and Bearer tokens."""
