"""Generates training examples: a labelled sound in a random room, over other sounds."""

from collections import Counter

import numpy as np
from numpy.random import Generator
from scipy.ndimage import maximum_filter1d
from torch.utils.data import Dataset

from augmentation import (
    add_clipping,
    add_reverberation,
    change_speed,
    equalize_powers,
    scale_to_peak,
)
from features import HOP_SAMPLE_COUNT, SAMPLE_RATE_HZ, compute_mel_powers
from network import FRAMES_PER_STEP
from recordings import VOCAL_SIGNS, Recording
from synthesis import draw_log_uniform, synthesize_sound

FRAME_COUNT = 120
IGNORED = -1
SIGN_PROBABILITIES = {"bark": 0.24, "howl": 0.04, "whine": 0.045, "none": 0.675}
SYNTHESIS_PROBABILITIES = {"bark": 0.06, "howl": 0.15, "whine": 0.3, "none": 0.05}
# These categories resemble a dog most, so they are drawn more often.
CATEGORY_WEIGHTS = {
    "crying_baby": 2.5,
    "rooster": 2.5,
    "sneezing": 2.5,
    "laughing": 2.5,
    "cat": 2,
    "speech": 2,
    "voice": 1.5,
    "tones": 1.5,
    "animal": 1.5,
    "music": 1.5,
}
SPEED = (0.7, 1.45)
ISOLATION_PROBABILITY = 0.2
ISOLATED_SEC = (0.5, 1.2)
TEMPO = (0.75, 1.3)
MAX_REPEATED_SEC = 1.2
REPETITION_COUNT = (1, 7)
REPETITION_GAP_SEC = (0.02, 0.8)
REPETITION_SPEED = (0.95, 1.05)
REVERBERATION_PROBABILITY = 0.6
CLIPPING_PROBABILITY = 0.12
INTERFERENCE_PROBABILITY = 0.25
NOISE_PROBABILITY = 0.8
NOISE_CATEGORY = "ambience"
# Peak levels: the labelled sound relative to full scale, and the others relative to it.
SOUND_DB = (-48, -5)
INTERFERENCE_DB = (-25, 0)
NOISE_DB = (-45, -6)
ACTIVE_DB = -10
INACTIVE_DB = -30
# A step this far below a neighbor within GAP_WINDOW_SIZE steps is a gap between two calls.
GAP_DB = -15
GAP_WINDOW_SIZE = 7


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


def repeat_sound(random: Generator, samples: np.ndarray) -> np.ndarray:
    parts = []
    for _ in range(random.integers(*REPETITION_COUNT)):
        parts.append(change_speed(samples, random.uniform(*REPETITION_SPEED)))
        parts.append(
            np.zeros(round(draw_log_uniform(random, *REPETITION_GAP_SEC) * SAMPLE_RATE_HZ))
        )
    return np.concatenate(parts)


def slice_with_padding(samples: np.ndarray, start_index: int, length: int) -> np.ndarray:
    padding = (max(0, -start_index), length)
    return np.pad(samples[max(0, start_index) : start_index + length], padding)[:length]


def extract_excerpt(random: Generator, recording: Recording, sample_count: int) -> np.ndarray:
    """Returns sample_count samples at a random speed that include a loud part of recording."""
    samples = recording.samples
    loud_index = draw_index(random, recording.mel_powers.sum(1).cumsum()) * HOP_SAMPLE_COUNT
    if random.random() < ISOLATION_PROBABILITY:
        radius = round(random.uniform(*ISOLATED_SEC) * SAMPLE_RATE_HZ / 2)
        samples = slice_with_padding(samples, loud_index - radius, 2 * radius)
        loud_index = radius
    elif len(samples) < MAX_REPEATED_SEC * SAMPLE_RATE_HZ:
        samples = repeat_sound(random, samples)
    speed = draw_log_uniform(random, *SPEED)
    length = int(sample_count * speed) + 1
    start_index = loud_index - round(length * random.uniform(0.1, 0.8))
    return change_speed(slice_with_padding(samples, start_index, length), speed)[:sample_count]


def label_steps(samples: np.ndarray) -> np.ndarray:
    """Labels the loud steps of a dog recording 1, the quiet ones 0 and the rest IGNORED."""
    powers = np.square(samples).reshape(FRAME_COUNT // FRAMES_PER_STEP, -1).mean(1)
    is_active = powers > powers.max() * 10 ** (ACTIVE_DB / 10)
    is_inactive = powers <= powers.max() * 10 ** (INACTIVE_DB / 10)
    is_gap = powers < maximum_filter1d(powers, GAP_WINDOW_SIZE) * 10 ** (GAP_DB / 10)
    return np.select([is_active, is_inactive | is_gap], [1, 0], IGNORED)


def extract_background(random: Generator, recording: Recording, peak_db: float) -> np.ndarray:
    frame_count = len(recording.mel_powers)
    frame_indices = random.integers(max(1, frame_count - FRAME_COUNT)) + np.arange(FRAME_COUNT)
    mel_powers = recording.mel_powers.take(frame_indices, axis=0, mode="wrap")
    return scale_to_peak(equalize_powers(random, mel_powers), peak_db)


class ExampleDataset(Dataset):
    """An example depends only on recordings, seed and its index."""

    def __init__(self, recordings: list[Recording], example_count: int, seed: int) -> None:
        self.example_count = example_count
        self.seed = seed
        self.samplers = {
            sign: RecordingSampler(
                [recording for recording in recordings if recording.sign == sign]
            )
            for sign in SIGN_PROBABILITIES
        }
        self.noise_sampler = RecordingSampler(
            [recording for recording in recordings if recording.category == NOISE_CATEGORY]
        )

    def __len__(self) -> int:
        return self.example_count

    def __getitem__(self, index: int) -> tuple[np.ndarray, np.ndarray, int]:
        """Returns the mel powers, each step's label and the index of the sign."""
        random = np.random.default_rng([self.seed, index])
        sign = random.choice(list(SIGN_PROBABILITIES), p=list(SIGN_PROBABILITIES.values()))
        # A different hop changes the tempo and keeps the pitch.
        hop_sample_count = round(HOP_SAMPLE_COUNT * draw_log_uniform(random, *TEMPO))
        sample_count = FRAME_COUNT * hop_sample_count
        if random.random() < SYNTHESIS_PROBABILITIES[sign]:
            samples = synthesize_sound(random, sign, sample_count)
        else:
            samples = extract_excerpt(
                random, self.samplers[sign].draw_recording(random), sample_count
            )
        mel_powers = self.render_scene(random, samples, hop_sample_count)
        if sign == "none":
            return mel_powers, np.zeros(FRAME_COUNT // FRAMES_PER_STEP, int), IGNORED
        return mel_powers, label_steps(samples), VOCAL_SIGNS.index(sign)

    def render_scene(
        self, random: Generator, samples: np.ndarray, hop_sample_count: int
    ) -> np.ndarray:
        if random.random() < REVERBERATION_PROBABILITY:
            samples = add_reverberation(random, samples)
        if random.random() < CLIPPING_PROBABILITY:
            samples = add_clipping(random, samples)
        mel_powers = scale_to_peak(
            equalize_powers(random, compute_mel_powers(samples, hop_sample_count)), 0
        )
        for sampler, probability, peak_range_db in [
            (self.noise_sampler, NOISE_PROBABILITY, NOISE_DB),
            (self.samplers["none"], INTERFERENCE_PROBABILITY, INTERFERENCE_DB),
        ]:
            if random.random() < probability:
                mel_powers += extract_background(
                    random, sampler.draw_recording(random), random.uniform(*peak_range_db)
                )
        return scale_to_peak(mel_powers, random.uniform(*SOUND_DB)).astype(np.float32)
