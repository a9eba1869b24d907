"""The network's input. Mirrors melSpectrum.ts and networkInput.ts of the detector."""

import numpy as np
import scipy.fft
import torch
from torch.nn import functional

SAMPLE_RATE_HZ = 8000
FFT_SIZE = 256
HOP_SAMPLE_COUNT = 160
BAND_COUNT = 64
MIN_FREQUENCY_HZ = 60
MAX_FREQUENCY_HZ = 3800
MIN_POWER = 1e-12

NORMALIZATION_RADIUS = 50
MIN_PEAK_DB = -55
DYNAMIC_RANGE_DB = 50
INPUT_SCALE_DB = 20

HANN_WINDOW = np.sin(np.pi * np.arange(FFT_SIZE, dtype=np.float32) / FFT_SIZE) ** 2
# Converts a one-sided, Hann-windowed spectrum to mean square amplitude.
POWER_SCALE = 16 / (3 * FFT_SIZE**2)
MEL_BREAK_HZ = 700
BAND_EDGES_HZ = (
    np.geomspace(MEL_BREAK_HZ + MIN_FREQUENCY_HZ, MEL_BREAK_HZ + MAX_FREQUENCY_HZ, BAND_COUNT + 2)
    - MEL_BREAK_HZ
)
BAND_CENTERS_HZ = BAND_EDGES_HZ[1:-1]
BIN_FREQUENCIES_HZ = scipy.fft.rfftfreq(FFT_SIZE, 1 / SAMPLE_RATE_HZ)
MEL_FILTERS = np.stack(
    [
        np.interp(BIN_FREQUENCIES_HZ, BAND_EDGES_HZ[band : band + 3], [0, POWER_SCALE, 0])
        for band in range(BAND_COUNT)
    ],
    axis=1,
    dtype=np.float32,
)


def compute_mel_powers(samples: np.ndarray, hop_sample_count: int = HOP_SAMPLE_COUNT) -> np.ndarray:
    """Returns powers with the shape (frame, band). Each frame ends where its hop ends."""
    padded_samples = np.pad(samples.astype(np.float32), (FFT_SIZE - hop_sample_count, 0))
    frames = np.lib.stride_tricks.sliding_window_view(padded_samples, FFT_SIZE)
    return np.abs(scipy.fft.rfft(frames[::hop_sample_count] * HANN_WINDOW)) ** 2 @ MEL_FILTERS


def build_network_input(mel_powers: torch.Tensor) -> torch.Tensor:
    """Maps (batch, frame, band) to (batch, channel, frame, band).

    Channel 0 is the level relative to the nearby peak, which removes the gain. Channel 1 is
    the level relative to the band's nearby mean, which removes stationary sound.
    """
    window = {
        "kernel_size": (2 * NORMALIZATION_RADIUS + 1, 1),
        "stride": 1,
        "padding": (NORMALIZATION_RADIUS, 0),
    }
    levels_db = 10 * mel_powers.clamp(min=MIN_POWER).log10()
    peaks_db = functional.max_pool2d(levels_db.amax(2, keepdim=True), **window)
    floors_db = peaks_db.clamp(min=MIN_PEAK_DB) - DYNAMIC_RANGE_DB
    levels_db = torch.maximum(levels_db, floors_db)
    frame_indices = torch.arange(levels_db.shape[1])
    is_nearby = (frame_indices[:, None] - frame_indices).abs() <= NORMALIZATION_RADIUS
    means_db = (is_nearby / is_nearby.sum(1, keepdim=True)) @ levels_db
    return torch.stack([levels_db - floors_db, levels_db - means_db], 1) / INPUT_SCALE_DB
