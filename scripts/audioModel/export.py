"""Exports the spectrum and the network as one ONNX model, which network.ts runs."""

from pathlib import Path

import torch
from torch import nn

from features import BAND_CENTERS_HZ, BAND_COUNT, HOP_SAMPLE_COUNT, compute_mel_powers
from network import FRAMES_PER_STEP, Network
from recordings import VOCAL_SIGNS

STEP_SAMPLE_COUNT = FRAMES_PER_STEP * HOP_SAMPLE_COUNT
VOCAL_RANGE_HZ = (250, 3800)
VOCAL_BANDS = slice(*BAND_CENTERS_HZ.searchsorted(VOCAL_RANGE_HZ).tolist())
EXAMPLE_STEP_COUNT = 100


class Detector(nn.Module):
    def __init__(self, network: Network) -> None:
        super().__init__()
        self.network = network

    def forward(self, samples: torch.Tensor) -> torch.Tensor:
        """Returns a row per step: total power, vocal power, dog logit and each sign's logit."""
        mel_powers = compute_mel_powers(samples)
        step_powers = mel_powers.reshape(-1, FRAMES_PER_STEP, BAND_COUNT).mean(1)
        logits = self.network(mel_powers[None])
        return torch.cat(
            [
                step_powers.sum(1, keepdim=True),
                step_powers[:, VOCAL_BANDS].sum(1, keepdim=True),
                logits.dog.T,
                logits.classes[0, : len(VOCAL_SIGNS)].T,
            ],
            1,
        )


def export_detector(network: Network, output_path: Path) -> None:
    torch.onnx.export(
        Detector(network).eval(),
        (torch.zeros(EXAMPLE_STEP_COUNT * STEP_SAMPLE_COUNT),),
        output_path,
        input_names=["samples"],
        output_names=["steps"],
        dynamic_axes={"samples": {0: "sample_count"}, "steps": {0: "step_count"}},
        dynamo=False,
    )
