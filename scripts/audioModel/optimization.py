"""Fits the network to generated examples."""

import torch
from torch.utils.data import DataLoader

from examples import ExampleDataset
from loss import compute_loss
from network import Network
from teacher import TEACHER_CLASS_COUNT

BATCH_SIZE = 64
# A fixed thread count fixes the order of floating-point sums.
THREAD_COUNT = 3
MAX_LEARNING_RATE = 4e-3
WARM_UP_FRACTION = 0.05
WEIGHT_DECAY = 0.05
REPORT_INTERVAL = 500


def train_network(dataset: ExampleDataset, seed: int) -> Network:
    torch.manual_seed(seed)
    torch.set_num_threads(THREAD_COUNT)
    network = Network(len(dataset.class_names), TEACHER_CLASS_COUNT)
    network.to(memory_format=torch.channels_last)
    batches = DataLoader(dataset, BATCH_SIZE, num_workers=1)
    optimizer = torch.optim.AdamW(network.parameters(), weight_decay=WEIGHT_DECAY, fused=True)
    scheduler = torch.optim.lr_scheduler.OneCycleLR(
        optimizer, MAX_LEARNING_RATE, len(batches), pct_start=WARM_UP_FRACTION
    )
    loss_sum = 0.0
    for batch_number, batch in enumerate(batches, 1):
        loss = compute_loss(network(batch.mel_powers), batch)
        optimizer.zero_grad()
        loss.backward()
        optimizer.step()
        scheduler.step()
        loss_sum += loss.item()
        if batch_number % REPORT_INTERVAL == 0:
            print(f"batch={batch_number} loss={loss_sum / REPORT_INTERVAL:.4f}", flush=True)
            loss_sum = 0.0
    return network.eval()
