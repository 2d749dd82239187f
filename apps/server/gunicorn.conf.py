"""gunicorn reads this file from the working directory. WEB_CONCURRENCY sets the worker count."""

# With threads, a request that waits for the SMTP server does not block its worker.
worker_class = "gthread"
threads = 4
# The default socket path is shared by every instance that runs under one OS user.
control_socket_disable = True
