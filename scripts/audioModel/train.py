"""Trains the dog sound detector from a fixed seed."""

import argparse
from pathlib import Path

import numpy as np

from examples import ExampleDataset
from excerpts import generate_excerpts
from export import export_detector
from optimization import train_network
from recordings import read_recordings
from scenes import SceneMixer

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[2]
OUTPUT_PATH = REPOSITORY_DIRECTORY / "functions/src/clips/analysis/audio/dogSounds.onnx"
EXCERPT_COUNT = 150_000
EXAMPLE_COUNT = 1_440_000
SEED = 1


def train_detector(teacher_path: Path, directories: list[Path]) -> None:
    recordings = [
        recording for directory in directories for recording in read_recordings(directory)
    ]
    random = np.random.default_rng(SEED)
    excerpts = generate_excerpts(random, recordings, teacher_path, EXCERPT_COUNT)
    dataset = ExampleDataset(excerpts, SceneMixer(recordings), EXAMPLE_COUNT, SEED)
    export_detector(train_network(dataset, SEED), OUTPUT_PATH)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("teacher_path", type=Path, help="YAMNet's TensorFlow Lite classifier")
    parser.add_argument("directories", nargs="+", type=Path, help="recordings with a labels.csv")
    arguments = parser.parse_args()
    train_detector(arguments.teacher_path, arguments.directories)
