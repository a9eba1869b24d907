"""Draws random recordings."""

from collections import Counter

import numpy as np
from numpy.random import Generator

from recordings import Recording

# These categories resemble a dog most, so they are drawn more often.
CATEGORY_WEIGHTS = {
    "crying_baby": 2.5,
    "rooster": 2.5,
    "sneezing": 2.5,
    "laughing": 2.5,
    "creak": 2.5,
    "cat": 2.5,
    "speech": 2,
    "voice": 2,
    "tones": 1.5,
    "animal": 1.5,
    "music": 1.5,
}


def draw_index(random: Generator, cumulative_weights: np.ndarray) -> int:
    return int(np.searchsorted(cumulative_weights, random.random() * cumulative_weights[-1]))


class RecordingSampler:
    """Lengths, sources and categories count by their square roots, so that none dominates."""

    def __init__(self, recordings: list[Recording]) -> None:
        source_sizes = Counter(recording.source for recording in recordings)
        weights = np.sqrt(
            [len(recording.samples) / source_sizes[recording.source] for recording in recordings]
        )
        categories = np.array([recording.category for recording in recordings])
        for category in np.unique(categories):
            is_member = categories == category
            weights[is_member] *= CATEGORY_WEIGHTS.get(category, 1) / np.sqrt(
                weights[is_member].sum()
            )
        self.recordings = recordings
        self.cumulative_weights = weights.cumsum()

    def draw_recording(self, random: Generator) -> Recording:
        return self.recordings[draw_index(random, self.cumulative_weights)]
