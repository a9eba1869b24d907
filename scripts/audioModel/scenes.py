"""Mixes an excerpt with other sounds, as a random microphone would record them."""

import numpy as np
from numpy.random import Generator

from augmentation import equalize_powers, limit_bandwidth, scale_to_peak
from excerpts import FRAME_COUNT, Excerpt
from recordings import Recording
from sampling import RecordingSampler

INTERFERENCE_PROBABILITY = 0.25
NOISE_PROBABILITY = 0.75
NOISE_CATEGORY = "ambience"
NARROW_BAND_PROBABILITY = 0.15
# Peak levels: the labelled sound relative to full scale, and the others relative to it.
SOUND_DB = (-48, -5)
INTERFERENCE_DB = (-25, 0)
NOISE_DB = (-50, -6)


def extract_background(random: Generator, recording: Recording, peak_db: float) -> np.ndarray:
    frame_count = len(recording.mel_powers)
    frame_indices = random.integers(max(1, frame_count - FRAME_COUNT)) + np.arange(FRAME_COUNT)
    mel_powers = recording.mel_powers.take(frame_indices, axis=0, mode="wrap")
    return scale_to_peak(equalize_powers(random, mel_powers), peak_db)


class SceneMixer:
    def __init__(self, recordings: list[Recording]) -> None:
        self.noise_sampler = RecordingSampler(
            [recording for recording in recordings if recording.category == NOISE_CATEGORY]
        )
        self.interference_sampler = RecordingSampler(
            [recording for recording in recordings if recording.sign == "none"]
        )

    def mix_scene(self, random: Generator, excerpt: Excerpt) -> np.ndarray:
        """Returns mel powers with the shape (frame, band)."""
        mel_powers = scale_to_peak(equalize_powers(random, excerpt.mel_powers), 0)
        # Some collections are narrow-band, which must not identify their class.
        if random.random() < NARROW_BAND_PROBABILITY:
            mel_powers = limit_bandwidth(random, mel_powers)
        for sampler, probability, peak_range_db in [
            (self.noise_sampler, NOISE_PROBABILITY, NOISE_DB),
            (self.interference_sampler, INTERFERENCE_PROBABILITY, INTERFERENCE_DB),
        ]:
            if random.random() < probability:
                mel_powers += extract_background(
                    random, sampler.draw_recording(random), random.uniform(*peak_range_db)
                )
        if random.random() < NARROW_BAND_PROBABILITY:
            mel_powers = limit_bandwidth(random, mel_powers)
        return scale_to_peak(mel_powers, random.uniform(*SOUND_DB))
