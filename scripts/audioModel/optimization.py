"""Fits the network to generated examples."""

import torch
from torch.nn import functional
from torch.utils.data import DataLoader

from examples import IGNORED, ExampleDataset
from network import Network
from recordings import Recording

BATCH_SIZE = 48
MAX_LEARNING_RATE = 4e-3
WARM_UP_FRACTION = 0.1
WEIGHT_DECAY = 0.1
STEP_LOSS_WEIGHT = 2
SIGN_LOSS_WEIGHT = 0.3
REPORT_INTERVAL = 500


def compute_loss(
    logits: torch.Tensor, step_labels: torch.Tensor, sign_indices: torch.Tensor
) -> torch.Tensor:
    dog_logits, sign_logits = logits[:, 0], logits[:, 1:]
    is_labelled = step_labels != IGNORED
    step_loss = functional.binary_cross_entropy_with_logits(
        dog_logits[is_labelled], step_labels[is_labelled].float()
    )
    # One wrong step is a false positive, so each example's highest step has a loss of its own.
    example_loss = functional.binary_cross_entropy_with_logits(
        dog_logits.amax(1), (sign_indices != IGNORED).float()
    )
    step_sign_indices = torch.where(step_labels == 1, sign_indices[:, None], IGNORED)
    sign_loss = functional.cross_entropy(sign_logits, step_sign_indices, ignore_index=IGNORED)
    return STEP_LOSS_WEIGHT * step_loss + example_loss + SIGN_LOSS_WEIGHT * sign_loss


def train_network(recordings: list[Recording], batch_count: int, seed: int) -> Network:
    torch.manual_seed(seed)
    # A fixed thread count fixes the order of floating-point sums.
    torch.set_num_threads(1)
    network = Network().to(memory_format=torch.channels_last)
    optimizer = torch.optim.AdamW(network.parameters(), weight_decay=WEIGHT_DECAY)
    scheduler = torch.optim.lr_scheduler.OneCycleLR(
        optimizer, MAX_LEARNING_RATE, batch_count, pct_start=WARM_UP_FRACTION
    )
    dataset = ExampleDataset(recordings, batch_count * BATCH_SIZE, seed)
    loss_sum = 0.0
    for batch_number, (mel_powers, step_labels, sign_indices) in enumerate(
        DataLoader(dataset, BATCH_SIZE, num_workers=1), 1
    ):
        loss = compute_loss(network(mel_powers), step_labels, sign_indices)
        optimizer.zero_grad()
        loss.backward()
        optimizer.step()
        scheduler.step()
        loss_sum += loss.item()
        if batch_number % REPORT_INTERVAL == 0:
            print(f"batch={batch_number} loss={loss_sum / REPORT_INTERVAL:.4f}", flush=True)
            loss_sum = 0.0
    return network.eval()
