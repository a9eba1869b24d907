"""The convolutional network and its export to the detector's weights file."""

import base64

import torch
from torch import nn
from torch.nn.utils import fuse_conv_bn_eval

from features import build_network_input
from recordings import VOCAL_SIGNS

FRAMES_PER_STEP = 4
MAX_INT8 = 127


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
    def __init__(self) -> None:
        super().__init__()
        self.layers = nn.Sequential(
            Layer(2, 16, (5, 3), stride=(2, 2), padding=(2, 1)),
            Layer(16, 16, (3, 3), stride=(1, 2)),
            Layer(16, 32, (3, 3), stride=(2, 2)),
            Layer(32, 48, (3, 3), stride=(1, 2)),
            Layer(48, 64, (3, 4), padding=(1, 0)),
            *(
                Layer(64, 64, (3, 1), padding=(step_count, 0), dilation=(step_count, 1))
                for step_count in (2, 5)
            ),
        )
        self.dropout = nn.Dropout2d(0.15)
        self.output = nn.Conv2d(64, 1 + len(VOCAL_SIGNS), 1)

    def forward(self, mel_powers: torch.Tensor) -> torch.Tensor:
        """Returns logits with the shape (batch, output, step): any dog, then each sign."""
        inputs = build_network_input(mel_powers).contiguous(memory_format=torch.channels_last)
        return self.output(self.dropout(self.layers(inputs))).squeeze(3)


def encode_convolution(convolution: nn.Conv2d) -> dict:
    """Quantizes each filter to 8 bits, in the order (time, frequency, input channel)."""
    filters = convolution.weight.detach().permute(0, 2, 3, 1).flatten(1)
    scales = filters.abs().amax(1) / MAX_INT8
    quantized_filters = (filters / scales[:, None]).round().to(torch.int8)
    time_axis, frequency_axis = (
        {"kernelSize": kernel_size, "stride": stride, "padding": padding, "dilation": dilation}
        for kernel_size, stride, padding, dilation in zip(
            convolution.kernel_size,
            convolution.stride,
            convolution.padding,
            convolution.dilation,
            strict=True,
        )
    )
    return {
        "time": time_axis,
        "frequency": frequency_axis,
        "biases": [round(bias, 5) for bias in convolution.bias.tolist()],
        "scales": [round(scale, 8) for scale in scales.tolist()],
        "weights": base64.b64encode(quantized_filters.numpy().tobytes()).decode(),
    }


def encode_network(network: Network) -> dict:
    network.eval()
    return {
        "hiddenLayers": [
            {
                "isResidual": layer.is_residual,
                **encode_convolution(fuse_conv_bn_eval(layer.convolution, layer.normalization)),
            }
            for layer in network.layers
        ],
        "outputLayer": encode_convolution(network.output),
    }
