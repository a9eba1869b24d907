"""Pairs random scenes with their training targets."""

from typing import NamedTuple

import numpy as np
import torch
from torch.utils.data import Dataset

from excerpts import Excerpt
from recordings import VOCAL_SIGNS
from scenes import SceneMixer


class Example(NamedTuple):
    mel_powers: torch.Tensor
    class_index: torch.Tensor
    step_activity: torch.Tensor
    teacher_scores: torch.Tensor
    teacher_step_weights: torch.Tensor


class ExampleDataset(Dataset):
    """An example depends only on excerpts, mixer, seed and its index."""

    def __init__(
        self, excerpts: list[Excerpt], mixer: SceneMixer, example_count: int, seed: int
    ) -> None:
        self.excerpts = excerpts
        self.mixer = mixer
        self.example_count = example_count
        self.seed = seed
        categories = {excerpt.class_name for excerpt in excerpts}.difference(VOCAL_SIGNS)
        self.class_names = [*VOCAL_SIGNS, *sorted(categories)]

    def __len__(self) -> int:
        return self.example_count

    def __getitem__(self, index: int) -> Example:
        random = np.random.default_rng([self.seed, index])
        excerpt = self.excerpts[random.integers(len(self.excerpts))]
        return Example(
            torch.from_numpy(self.mixer.mix_scene(random, excerpt)),
            torch.tensor(self.class_names.index(excerpt.class_name)),
            torch.from_numpy(excerpt.step_activity),
            torch.from_numpy(excerpt.teacher_label.scores),
            torch.from_numpy(excerpt.teacher_label.step_weights),
        )
