"""The spectrum and the network's input. Both are exported as part of the detector."""

import numpy as np
import torch
from torch.nn import functional

SAMPLE_RATE_HZ = 16_000
FFT_SIZE = 512
HOP_SAMPLE_COUNT = 320
BAND_COUNT = 80
MIN_FREQUENCY_HZ = 60
MAX_FREQUENCY_HZ = 7000
MIN_POWER = 1e-12

NORMALIZATION_RADIUS = 50
NORMALIZATION_FRAME_COUNT = 2 * NORMALIZATION_RADIUS + 1
MIN_PEAK_DB = -55
DYNAMIC_RANGE_DB = 55
INPUT_SCALE_DB = 20

HANN_WINDOW = torch.hann_window(FFT_SIZE)
# Converts a one-sided, Hann-windowed spectrum to mean square amplitude.
POWER_SCALE = 16 / (3 * FFT_SIZE**2)
MEL_BREAK_HZ = 700
BAND_EDGES_HZ = (
    np.geomspace(MEL_BREAK_HZ + MIN_FREQUENCY_HZ, MEL_BREAK_HZ + MAX_FREQUENCY_HZ, BAND_COUNT + 2)
    - MEL_BREAK_HZ
)
BAND_CENTERS_HZ = BAND_EDGES_HZ[1:-1]
BIN_FREQUENCIES_HZ = np.fft.rfftfreq(FFT_SIZE, 1 / SAMPLE_RATE_HZ)
MEL_FILTERS = torch.from_numpy(
    np.stack(
        [
            np.interp(BIN_FREQUENCIES_HZ, BAND_EDGES_HZ[band : band + 3], [0, POWER_SCALE, 0])
            for band in range(BAND_COUNT)
        ],
        axis=1,
        dtype=np.float32,
    )
)


def compute_mel_powers(
    samples: torch.Tensor, hop_sample_count: int = HOP_SAMPLE_COUNT
) -> torch.Tensor:
    """Returns powers with the shape (frame, band). Each frame ends where its hop ends."""
    spectra = torch.stft(
        functional.pad(samples[None], (FFT_SIZE - hop_sample_count, 0)),
        FFT_SIZE,
        hop_sample_count,
        window=HANN_WINDOW,
        center=False,
        # ONNX has no complex spectra.
        return_complex=False,
    )
    real_parts, imaginary_parts = spectra[0].transpose(0, 1).unbind(2)
    return (real_parts.square() + imaginary_parts.square()) @ MEL_FILTERS


def sum_nearby_frames(values: torch.Tensor) -> torch.Tensor:
    """Sums (batch, channel, frame, band) over the frames within NORMALIZATION_RADIUS."""
    padding = (0, 0, NORMALIZATION_RADIUS + 1, NORMALIZATION_RADIUS)
    # In float32, the rounding error would depend on a frame's position in its chunk.
    sums = functional.pad(values, padding).double().cumsum(2)
    window_sums = sums[:, :, NORMALIZATION_FRAME_COUNT:] - sums[:, :, :-NORMALIZATION_FRAME_COUNT]
    return window_sums.float()


def build_network_input(mel_powers: torch.Tensor) -> torch.Tensor:
    """Maps (batch, frame, band) to (batch, channel, frame, band).

    Channel 0 is the level relative to the nearby peak, which removes the gain. Channel 1 is
    the level relative to the band's nearby mean, which removes stationary sound.
    """
    levels_db = 10 * mel_powers[:, None].clamp(min=MIN_POWER).log10()
    peaks_db = functional.max_pool2d(
        levels_db.amax(3, keepdim=True),
        kernel_size=(NORMALIZATION_FRAME_COUNT, 1),
        stride=1,
        padding=(NORMALIZATION_RADIUS, 0),
    )
    floors_db = peaks_db.clamp(min=MIN_PEAK_DB) - DYNAMIC_RANGE_DB
    levels_db = torch.maximum(levels_db, floors_db)
    means_db = sum_nearby_frames(levels_db) / sum_nearby_frames(torch.ones_like(floors_db))
    return torch.cat([levels_db - floors_db, levels_db - means_db], 1) / INPUT_SCALE_DB
