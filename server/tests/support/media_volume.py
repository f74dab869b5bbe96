"""A small file system that only one process tree sees, so that filling it needs no root."""

import errno
import shutil
from contextlib import contextmanager
from pathlib import Path

import pytest

from tests.support.processes import run_check

VOLUME_BYTES = 64 * 1024 * 1024


class MediaVolume:
    """A tmpfs at `directory`, mounted in the user namespace that `launcher` creates on Linux."""

    def __init__(self, directory):
        self.directory = directory
        script = f'mount -t tmpfs -o size={VOLUME_BYTES} tmpfs "$0" && exec "$@"'
        launcher = ["unshare", "--map-root-user", "--mount", "sh", "-c", script, directory]
        is_supported = shutil.which("unshare") and run_check(*launcher, "true")
        self.launcher = launcher if is_supported else []

    @contextmanager
    def fill_volume(self, process_id):
        """Use up the free space of the volume that was launched as `process_id`."""
        if not self.launcher:
            pytest.skip("This system does not allow a mount in a user namespace")
        filler_path = Path(f"/proc/{process_id}/root{self.directory}/filler")
        try:
            with pytest.raises(OSError, match=f"Errno {errno.ENOSPC}"):
                filler_path.write_bytes(bytes(VOLUME_BYTES + 1))
            yield
        finally:
            filler_path.unlink()
