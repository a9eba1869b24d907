"""The convolutional network."""

from typing import NamedTuple

import torch
from torch import nn

from features import build_network_input

FRAMES_PER_STEP = 4


class Logits(NamedTuple):
    # The shape is (batch, step).
    dog: torch.Tensor
    # The shapes are (batch, class, step). The vocal signs come first in classes.
    classes: torch.Tensor
    teacher_classes: torch.Tensor


class Layer(nn.Module):
    """Pairs are (time, frequency). A layer that preserves the shape has a residual connection."""

    def __init__(
        self,
        input_channel_count: int,
        output_channel_count: int,
        kernel_size: tuple[int, int],
        stride: tuple[int, int] = (1, 1),
        padding: tuple[int, int] = (1, 1),
        dilation: tuple[int, int] = (1, 1),
    ) -> None:
        super().__init__()
        self.convolution = nn.Conv2d(
            input_channel_count,
            output_channel_count,
            kernel_size,
            stride,
            padding,
            dilation,
            bias=False,
        )
        self.normalization = nn.BatchNorm2d(output_channel_count)
        self.is_residual = input_channel_count == output_channel_count and stride == (1, 1)

    def forward(self, inputs: torch.Tensor) -> torch.Tensor:
        outputs = self.normalization(self.convolution(inputs))
        return (outputs + inputs if self.is_residual else outputs).relu_()


class Network(nn.Module):
    def __init__(self, class_count: int, teacher_class_count: int) -> None:
        super().__init__()
        self.layers = nn.Sequential(
            Layer(2, 16, (5, 5), stride=(2, 2), padding=(2, 2)),
            Layer(16, 32, (3, 3), stride=(1, 2)),
            Layer(32, 48, (3, 3), stride=(2, 2)),
            Layer(48, 48, (3, 3)),
            Layer(48, 64, (3, 3), stride=(1, 2)),
            Layer(64, 128, (1, 5), padding=(0, 0)),
            *(
                Layer(128, 128, (3, 1), padding=(step_count, 0), dilation=(step_count, 1))
                for step_count in (1, 2, 5)
            ),
            nn.Dropout2d(0.1),
        )
        self.dog_output = nn.Conv1d(128, 1, 1)
        self.class_output = nn.Conv1d(128, class_count, 1)
        self.teacher_output = nn.Conv1d(128, teacher_class_count, 1)

    def forward(self, mel_powers: torch.Tensor) -> Logits:
        inputs = build_network_input(mel_powers).contiguous(memory_format=torch.channels_last)
        features = self.layers(inputs).squeeze(3)
        return Logits(
            self.dog_output(features)[:, 0],
            self.class_output(features),
            self.teacher_output(features),
        )
