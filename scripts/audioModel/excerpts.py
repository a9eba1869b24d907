"""Cuts labelled excerpts from recordings, each in a random voice and room."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import torch
from numpy.random import Generator
from scipy.ndimage import maximum_filter1d

from augmentation import add_clipping, add_pitch_drift, add_reverberation, change_speed
from features import HOP_SAMPLE_COUNT, SAMPLE_RATE_HZ, compute_mel_powers
from network import FRAMES_PER_STEP
from recordings import Recording
from sampling import RecordingSampler, draw_index
from synthesis import draw_log_uniform, synthesize_sound
from teacher import Teacher, TeacherLabel

FRAME_COUNT = 120
IGNORED = -1
SHARD_SIZE = 1000
THREAD_COUNT = 4
SIGN_PROBABILITIES = {"bark": 0.2, "howl": 0.045, "whine": 0.055, "none": 0.7}
SYNTHESIS_PROBABILITIES = {"bark": 0.04, "howl": 0.12, "whine": 0.15, "none": 0.05}
SYNTHESIS_CATEGORY = "tones"
SPEED = (0.7, 1.45)
ISOLATION_PROBABILITY = 0.2
ISOLATED_SEC = (0.4, 1.2)
TEMPO = (0.75, 1.3)
MAX_REPEATED_SEC = 1.2
REPETITION_COUNT = (1, 7)
REPETITION_GAP_SEC = (0.02, 0.8)
REPETITION_SPEED = (0.95, 1.05)
PITCH_DRIFT_PROBABILITY = 0.3
REVERBERATION_PROBABILITY = 0.6
CLIPPING_PROBABILITY = 0.15
ACTIVE_DB = -10
INACTIVE_DB = -30
# A step this far below a neighbor within GAP_WINDOW_SIZE steps is a gap between two calls.
GAP_DB = -15
GAP_WINDOW_SIZE = 7


@dataclass(frozen=True)
class Excerpt:
    # The vocal sign of a dog, or the category of any other sound.
    class_name: str
    mel_powers: np.ndarray
    # 1 for each loud step, 0 for each quiet one and IGNORED for the rest.
    step_activity: np.ndarray
    teacher_label: TeacherLabel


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


def extract_samples(random: Generator, recording: Recording, sample_count: int) -> np.ndarray:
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


def compute_step_activity(samples: np.ndarray) -> np.ndarray:
    powers = np.square(samples).reshape(FRAME_COUNT // FRAMES_PER_STEP, -1).mean(1)
    is_active = powers > powers.max() * 10 ** (ACTIVE_DB / 10)
    is_inactive = powers <= powers.max() * 10 ** (INACTIVE_DB / 10)
    is_gap = powers < maximum_filter1d(powers, GAP_WINDOW_SIZE) * 10 ** (GAP_DB / 10)
    return np.select([is_active, is_inactive | is_gap], [1, 0], IGNORED)


def generate_excerpt(
    random: Generator, samplers: dict[str, RecordingSampler], teacher: Teacher
) -> Excerpt:
    sign = str(random.choice(list(SIGN_PROBABILITIES), p=list(SIGN_PROBABILITIES.values())))
    # A different hop changes the tempo and keeps the pitch.
    hop_sample_count = round(HOP_SAMPLE_COUNT * draw_log_uniform(random, *TEMPO))
    sample_count = FRAME_COUNT * hop_sample_count
    if random.random() < SYNTHESIS_PROBABILITIES[sign]:
        category = SYNTHESIS_CATEGORY
        samples = synthesize_sound(random, sign, sample_count)
    else:
        recording = samplers[sign].draw_recording(random)
        category = recording.category
        samples = extract_samples(random, recording, sample_count)
    if random.random() < PITCH_DRIFT_PROBABILITY:
        samples = add_pitch_drift(random, samples)
    step_activity = compute_step_activity(samples)
    if random.random() < REVERBERATION_PROBABILITY:
        samples = add_reverberation(random, samples)
    if random.random() < CLIPPING_PROBABILITY:
        samples = add_clipping(random, samples)
    return Excerpt(
        category if sign == "none" else sign,
        compute_mel_powers(torch.from_numpy(samples).float(), hop_sample_count).numpy(),
        step_activity,
        teacher.label_loudest_patch(samples, len(step_activity)),
    )


def generate_excerpts(
    random: Generator, recordings: list[Recording], teacher_path: Path, excerpt_count: int
) -> list[Excerpt]:
    samplers = {
        sign: RecordingSampler([recording for recording in recordings if recording.sign == sign])
        for sign in SIGN_PROBABILITIES
    }

    def generate_shard(shard_random: Generator) -> list[Excerpt]:
        teacher = Teacher(teacher_path)
        return [generate_excerpt(shard_random, samplers, teacher) for _ in range(SHARD_SIZE)]

    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        shards = executor.map(generate_shard, random.spawn(excerpt_count // SHARD_SIZE))
    return [excerpt for shard in shards for excerpt in shard]
