"""Scores and ranks, derived from the uploaded sessions."""
