"""Development tooling. Production never imports this package."""
