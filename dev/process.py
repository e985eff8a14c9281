"""Runs the dev API as a child process, for its own tests and for the benchmarks."""

import os
import re
import subprocess
import sys
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from pathlib import Path
from typing import NamedTuple

# dev/banner.py prints this line once the API accepts connections.
READY_LINE_PATTERN = re.compile(r" +API +(http\S+)")


class RunningApi(NamedTuple):
    url: str
    process_id: int


@contextmanager
def run_dev_api(
    arguments: Sequence[str] = (), environment: Mapping[str, str] | None = None
) -> Iterator[RunningApi]:
    with subprocess.Popen(
        [sys.executable, "-m", "dev.api", "--quiet", "--port=0", *arguments],
        cwd=Path(__file__).parents[1],
        env={**os.environ, **(environment or {})},
        stdout=subprocess.PIPE,
        text=True,
    ) as process:
        try:
            match = next(filter(None, map(READY_LINE_PATTERN.match, process.stdout or ())), None)
            if match is None:
                raise RuntimeError(f"the dev API exited with code {process.wait()} at start-up")
            yield RunningApi(match[1], process.pid)
        finally:
            process.terminate()
            process.communicate()
