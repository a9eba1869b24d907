"""Trains the dog sound detector. The same directories, in the same order, give the same weights."""

import argparse
import json
from pathlib import Path

import numpy as np
import torch

from features import SAMPLE_RATE_HZ, compute_mel_powers
from network import Network, encode_network
from optimization import train_network
from recordings import read_recordings

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[2]
OUTPUT_PATH = REPOSITORY_DIRECTORY / "functions/src/clips/analysis/audio/trainedModel.json"
BATCH_COUNT = 14_000
SEED = 1


def compute_chirp_logits(network: Network) -> list[float]:
    """Returns the dog logits of a fixed signal, which network.test.ts must reproduce."""
    times_sec = np.arange(3 * SAMPLE_RATE_HZ) / SAMPLE_RATE_HZ
    samples = 0.1 * np.sin(3000 * times_sec**2) * np.sin(5 * times_sec)
    logits = network(torch.from_numpy(compute_mel_powers(samples))[None])
    return [round(logit, 3) for logit in logits[0, 0].tolist()]


def write_model(network: Network, output_path: Path) -> None:
    model = {**encode_network(network), "chirpLogits": compute_chirp_logits(network)}
    output_path.write_text(json.dumps(model))


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("directories", nargs="+", type=Path, help="recordings with a labels.csv")
    recordings = [
        recording
        for directory in parser.parse_args().directories
        for recording in read_recordings(directory)
    ]
    write_model(train_network(recordings, BATCH_COUNT, SEED), OUTPUT_PATH)
