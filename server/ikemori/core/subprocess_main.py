"""The child process of `run_in_subprocess`: a pickled call on stdin, its result on stdout."""

import pickle
import sys

if __name__ == "__main__":
    function = pickle.load(sys.stdin.buffer)
    pickle.dump(function(), sys.stdout.buffer)
