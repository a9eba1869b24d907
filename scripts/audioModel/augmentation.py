"""Random changes of voice, room, microphone and background."""

import numpy as np
from numpy.random import Generator
from scipy.signal import fftconvolve

from features import BAND_CENTERS_HZ, BAND_COUNT, MIN_POWER, SAMPLE_RATE_HZ
from synthesis import draw_log_uniform, draw_smooth_curve

REVERBERATION_TIME_SEC = (0.15, 1.3)
DIRECT_TO_REVERBERANT_DB = (-8, 14)
OVERDRIVE = (1.5, 8)
EQUALIZER_DEVIATION_DB = (1, 7)
EQUALIZER_KNOT_COUNT = (3, 10)
HIGH_PASS_HZ = (20, 400)
LOW_PASS_HZ = (2500, 30_000)
# Many cameras sample their audio at 8 kHz.
NARROW_BAND_CUTOFF_HZ = (3400, 4200)
PITCH_DRIFT_DEVIATION = (0.01, 0.05)
PITCH_DRIFT_KNOT_COUNT = (4, 30)


def change_speed(samples: np.ndarray, speed: float) -> np.ndarray:
    return np.interp(np.arange(0, len(samples), speed), np.arange(len(samples)), samples)


def add_pitch_drift(random: Generator, samples: np.ndarray) -> np.ndarray:
    curve = draw_smooth_curve(random, len(samples), random.integers(*PITCH_DRIFT_KNOT_COUNT))
    positions = np.cumsum(1 + curve * random.uniform(*PITCH_DRIFT_DEVIATION))
    return np.interp(positions, np.arange(len(samples)), samples, right=0)


def add_reverberation(random: Generator, samples: np.ndarray) -> np.ndarray:
    length = round(draw_log_uniform(random, *REVERBERATION_TIME_SEC) * SAMPLE_RATE_HZ)
    # The reverberation time is that of a 60 dB decay.
    impulse_response = random.normal(size=length) * np.exp(np.linspace(0, np.log(1e-3), length))
    impulse_response /= np.linalg.norm(impulse_response)
    impulse_response[0] = 10 ** (random.uniform(*DIRECT_TO_REVERBERANT_DB) / 20)
    return fftconvolve(samples.astype(np.float32), impulse_response.astype(np.float32))[
        : len(samples)
    ]


def add_clipping(random: Generator, samples: np.ndarray) -> np.ndarray:
    limit = np.abs(samples).max() / draw_log_uniform(random, *OVERDRIVE)
    return samples.clip(-limit, limit)


def equalize_powers(random: Generator, mel_powers: np.ndarray) -> np.ndarray:
    curve = draw_smooth_curve(random, BAND_COUNT, random.integers(*EQUALIZER_KNOT_COUNT))
    gains = 10 ** (curve * random.uniform(*EQUALIZER_DEVIATION_DB) / 10)
    gains /= 1 + (draw_log_uniform(random, *HIGH_PASS_HZ) / BAND_CENTERS_HZ) ** 4
    gains /= 1 + (BAND_CENTERS_HZ / draw_log_uniform(random, *LOW_PASS_HZ)) ** 6
    return mel_powers * gains.astype(np.float32)


def limit_bandwidth(random: Generator, mel_powers: np.ndarray) -> np.ndarray:
    return mel_powers * (BAND_CENTERS_HZ < random.uniform(*NARROW_BAND_CUTOFF_HZ))


def scale_to_peak(mel_powers: np.ndarray, peak_db: float) -> np.ndarray:
    return mel_powers * (10 ** (peak_db / 10) / (mel_powers.sum(1).max() + MIN_POWER))
