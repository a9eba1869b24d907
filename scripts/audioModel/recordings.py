"""Reads directories of recordings that a labels.csv describes."""

import csv
from dataclasses import dataclass
from pathlib import Path

import av
import numpy as np
import torch

from features import SAMPLE_RATE_HZ, compute_mel_powers

VOCAL_SIGNS = ["bark", "howl", "whine"]


@dataclass(frozen=True)
class Recording:
    sign: str
    category: str
    source: str
    samples: np.ndarray
    mel_powers: np.ndarray


def decode_samples(file_path: Path) -> np.ndarray:
    resampler = av.AudioResampler("flt", "mono", SAMPLE_RATE_HZ)
    with av.open(file_path) as container:
        # None flushes the resampler.
        frames = [*container.decode(audio=0), None]
    return np.concatenate(
        [output.to_ndarray()[0] for frame in frames for output in resampler.resample(frame)]
    )


def read_recording(directory: Path, label: dict[str, str]) -> Recording:
    samples = decode_samples(directory / label["file"])
    source = label.get("source", label["file"])
    mel_powers = compute_mel_powers(torch.from_numpy(samples)).numpy()
    return Recording(label["sign"], label["category"], source, samples, mel_powers)


def read_recordings(directory: Path) -> list[Recording]:
    """Skips the signs that have no detector, such as pant."""
    with open(directory / "labels.csv", newline="", encoding="utf-8-sig") as labels_file:
        return [
            read_recording(directory, label)
            for label in csv.DictReader(labels_file)
            if label["sign"] in [*VOCAL_SIGNS, "none"]
        ]
