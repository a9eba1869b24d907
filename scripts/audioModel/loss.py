"""The training objective."""

import torch
from torch.nn.functional import binary_cross_entropy_with_logits, cross_entropy

from examples import Example
from excerpts import IGNORED
from network import Logits
from recordings import VOCAL_SIGNS
from teacher import DOG_CLASSES

STEP_LOSS_WEIGHT = 2
CLASS_LOSS_WEIGHT = 0.25
TEACHER_LOSS_WEIGHT = 0.3
# The teacher's share of the dog target. It discounts a dog that augmentation has distorted.
TEACHER_TARGET_WEIGHT = 0.3
# Most of the teacher's scores are near 0, so its logits start there.
TEACHER_LOGIT_OFFSET = -5


def compute_dog_loss(
    dog_logits: torch.Tensor, batch: Example, teacher_targets: torch.Tensor
) -> torch.Tensor:
    is_dog = batch.class_index < len(VOCAL_SIGNS)
    targets = is_dog.float().lerp(teacher_targets[:, DOG_CLASSES].amax(1), TEACHER_TARGET_WEIGHT)
    step_targets = targets[:, None] * (batch.step_activity == 1)
    is_labelled = ~is_dog[:, None] | (batch.step_activity != IGNORED)
    step_loss = binary_cross_entropy_with_logits(dog_logits[is_labelled], step_targets[is_labelled])
    # One wrong step is a false positive, so each example's highest step has a loss of its own.
    peak_loss = binary_cross_entropy_with_logits(dog_logits.amax(1), targets)
    return STEP_LOSS_WEIGHT * step_loss + peak_loss


def compute_loss(logits: Logits, batch: Example) -> torch.Tensor:
    # The square root gives weight to the classes that a sound only resembles.
    teacher_targets = batch.teacher_scores.sqrt()
    patch_logits = (logits.teacher_classes * batch.teacher_step_weights[:, None]).sum(2)
    teacher_loss = binary_cross_entropy_with_logits(
        patch_logits + TEACHER_LOGIT_OFFSET, teacher_targets, reduction="sum"
    ) / len(teacher_targets)
    step_classes = torch.where(batch.step_activity == 1, batch.class_index[:, None], IGNORED)
    class_loss = cross_entropy(logits.classes, step_classes, ignore_index=IGNORED)
    return (
        compute_dog_loss(logits.dog, batch, teacher_targets)
        + CLASS_LOSS_WEIGHT * class_loss
        + TEACHER_LOSS_WEIGHT * teacher_loss
    )
