"""Accounts and their public profile."""
