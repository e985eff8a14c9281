import time


def wait_until(condition, timeout_seconds=120):
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        assert time.monotonic() < deadline, f"condition was false for {timeout_seconds} s"
        time.sleep(0.02)


def kill_workers(server):
    """Send SIGKILL to the worker processes of `server`, whose parent then replaces them."""
    for child in server.process.children():
        if any("spawn_main" in argument for argument in child.cmdline()):
            child.kill()
