import os
import subprocess
import sys
from functools import partial

import pytest

from ikemori.core.blocking import SERVER_DIRECTORY, run_in_subprocess


def test_function_runs_in_another_process():
    assert run_in_subprocess(os.getppid) == os.getpid()


def test_exception_in_subprocess_is_raised_as_process_error():
    with pytest.raises(subprocess.CalledProcessError):
        run_in_subprocess(partial(int, "text"))


@pytest.mark.parametrize("module_name", ["ikemori.media.conversion", "ikemori.vets.city_index"])
def test_subprocess_module_does_not_import_the_web_stack(module_name):
    script = f"import sys, {module_name}; print(*sys.modules)"

    output = subprocess.check_output([sys.executable, "-c", script], cwd=SERVER_DIRECTORY)

    assert not {b"flask", b"pydantic", b"sqlalchemy"} & set(output.split())
