"""Additive synthesis of dog calls, and of the alarms and chimes that resemble them."""

from dataclasses import dataclass

import numpy as np
from numpy.random import Generator
from scipy.signal import sawtooth

from features import SAMPLE_RATE_HZ

Range = tuple[float, float]


@dataclass(frozen=True)
class SoundModel:
    length_sec: Range
    gap_sec: Range
    pitch_hz: Range
    # Pitch changes are fractions of pitch_hz.
    pitch_rise: Range
    pitch_slope: Range
    pitch_jitter: Range
    harmonic_decay_db: Range
    # The fractions of the length over which the amplitude rises and falls.
    attack: Range
    release: Range


SOUND_MODELS = {
    "bark": SoundModel(
        length_sec=(0.1, 0.25),
        gap_sec=(0.12, 0.9),
        pitch_hz=(300, 800),
        pitch_rise=(0.15, 0.6),
        pitch_slope=(-0.25, 0.05),
        pitch_jitter=(0, 0.08),
        harmonic_decay_db=(2, 7),
        attack=(0.08, 0.3),
        release=(0.1, 0.6),
    ),
    "howl": SoundModel(
        length_sec=(0.9, 3),
        gap_sec=(0.3, 1.5),
        pitch_hz=(220, 650),
        pitch_rise=(0.1, 0.35),
        pitch_slope=(-0.2, 0.08),
        pitch_jitter=(0, 0.015),
        harmonic_decay_db=(4, 16),
        attack=(0.005, 0.2),
        release=(0.005, 0.4),
    ),
    "whine": SoundModel(
        length_sec=(0.15, 0.8),
        gap_sec=(0.06, 0.7),
        pitch_hz=(550, 2600),
        pitch_rise=(0.08, 0.35),
        pitch_slope=(-0.35, 0.08),
        pitch_jitter=(0, 0.04),
        harmonic_decay_db=(9, 26),
        attack=(0.03, 0.4),
        release=(0.03, 0.5),
    ),
    "none": SoundModel(
        length_sec=(0.06, 2.5),
        gap_sec=(0.03, 0.8),
        pitch_hz=(250, 3400),
        pitch_rise=(0, 0),
        pitch_slope=(0, 0),
        pitch_jitter=(0, 0),
        harmonic_decay_db=(2, 40),
        attack=(0.001, 0.1),
        release=(0.01, 1),
    ),
}
JITTER_RATE_HZ = 30
MAX_HARMONIC_COUNT = 10
HARMONIC_DEVIATION_DB = 5
SIREN_PERIOD_SEC = (0.2, 7)
SIREN_PITCH_HZ = (700, 1600)
SIREN_PITCH_RATIO = (1.2, 1.6)
CHIME_COUNT = (1, 4)
CHIME_PITCH_HZ = (350, 900)
CHIME_INTERVAL = (0.75, 1)
CHIME_OVERTONE_COUNT = 3
CHIME_PARTIAL_RATIO = (1.5, 4.4)
CHIME_DECAY_SEC = (0.2, 3)


def draw_log_uniform(random: Generator, low: float, high: float) -> float:
    return low * (high / low) ** random.random()


def draw_smooth_curve(random: Generator, length: int, knot_count: int) -> np.ndarray:
    """Interpolates knot_count standard normal values."""
    positions = np.linspace(0, knot_count - 1, length)
    return np.interp(positions, np.arange(knot_count), random.normal(size=knot_count))


def draw_harmonic_gains(random: Generator, model: SoundModel) -> np.ndarray:
    mean_gains_db = -random.uniform(*model.harmonic_decay_db) * np.arange(MAX_HARMONIC_COUNT)
    return random.normal(mean_gains_db, HARMONIC_DEVIATION_DB)


def sum_harmonics(pitches_hz: np.ndarray, gains_db: np.ndarray) -> np.ndarray:
    phases = (2 * np.pi * np.cumsum(pitches_hz) / SAMPLE_RATE_HZ).astype(np.float32)
    return sum(
        10 ** (gain_db / 20)
        * np.sin(harmonic * phases)
        * (harmonic * pitches_hz < SAMPLE_RATE_HZ / 2)
        for harmonic, gain_db in enumerate(gains_db.tolist(), 1)
    )


def synthesize_call(
    random: Generator, model: SoundModel, pitch_hz: float, gains_db: np.ndarray
) -> np.ndarray:
    length_sec = draw_log_uniform(random, *model.length_sec)
    progress = np.linspace(0, 1, round(length_sec * SAMPLE_RATE_HZ), dtype=np.float32)
    jitter = draw_smooth_curve(random, len(progress), 2 + round(length_sec * JITTER_RATE_HZ))
    pitches_hz = pitch_hz * (
        1
        + random.uniform(*model.pitch_rise) * np.sin(np.pi * progress ** random.uniform(0.4, 1.2))
        + random.uniform(*model.pitch_slope) * progress
        + random.uniform(*model.pitch_jitter) * jitter
    )
    attack = progress / random.uniform(*model.attack)
    release = (1 - progress) / random.uniform(*model.release)
    return sum_harmonics(pitches_hz, gains_db) * np.minimum(attack, release).clip(max=1)


def synthesize_calls(random: Generator, sign: str, sample_count: int) -> np.ndarray:
    """Returns sample_count samples of repeated calls in one random voice."""
    model = SOUND_MODELS[sign]
    pitch_hz = draw_log_uniform(random, *model.pitch_hz)
    gains_db = draw_harmonic_gains(random, model)
    samples = np.zeros(random.integers(sample_count // 2))
    while len(samples) < sample_count:
        gap = np.zeros(round(draw_log_uniform(random, *model.gap_sec) * SAMPLE_RATE_HZ))
        samples = np.concatenate([samples, synthesize_call(random, model, pitch_hz, gains_db), gap])
    return samples[:sample_count]


def synthesize_siren(random: Generator, sample_count: int) -> np.ndarray:
    times_sec = np.arange(sample_count) / SAMPLE_RATE_HZ
    cycles = random.random() + times_sec / draw_log_uniform(random, *SIREN_PERIOD_SEC)
    sweep = sawtooth(2 * np.pi * cycles, width=random.random())
    pitches_hz = random.uniform(*SIREN_PITCH_HZ) * random.uniform(*SIREN_PITCH_RATIO) ** sweep
    return sum_harmonics(pitches_hz, draw_harmonic_gains(random, SOUND_MODELS["none"]))


def synthesize_chimes(random: Generator, sample_count: int) -> np.ndarray:
    samples = np.zeros(sample_count)
    partials_hz = draw_log_uniform(random, *CHIME_PITCH_HZ) * np.append(
        1, random.uniform(*CHIME_PARTIAL_RATIO, CHIME_OVERTONE_COUNT)
    )
    amplitudes = np.append(1, random.random(CHIME_OVERTONE_COUNT) ** 3)
    decay_sec = draw_log_uniform(random, *CHIME_DECAY_SEC)
    for start_index in random.integers(sample_count // 2, size=random.integers(*CHIME_COUNT)):
        times_sec = np.arange(sample_count - start_index) / SAMPLE_RATE_HZ
        phases = np.outer(2 * np.pi * partials_hz * random.uniform(*CHIME_INTERVAL), times_sec)
        samples[start_index:] += amplitudes @ np.sin(phases) * np.exp(-times_sec / decay_sec)
    return samples


def synthesize_sound(random: Generator, sign: str, sample_count: int) -> np.ndarray:
    kind = random.choice(["beeps", "siren", "chimes"]) if sign == "none" else sign
    if kind == "siren":
        return synthesize_siren(random, sample_count)
    if kind == "chimes":
        return synthesize_chimes(random, sample_count)
    return synthesize_calls(random, sign, sample_count)
