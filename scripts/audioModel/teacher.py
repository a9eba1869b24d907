"""Labels sounds with YAMNet, the teacher for knowledge distillation."""

from dataclasses import dataclass
from pathlib import Path

import numpy as np
from tensorflow import lite

TEACHER_CLASS_COUNT = 521
# Dog, bark, yip, howl, bow-wow, growling and whimper.
DOG_CLASSES = slice(69, 76)
PATCH_SAMPLE_COUNT = 15_600
PATCH_PEAK_AMPLITUDE = 0.5
SMOOTHING_WINDOW = np.hanning(11)
MIN_AMPLITUDE = 1e-9


@dataclass(frozen=True)
class TeacherLabel:
    # The probability of each AudioSet class.
    scores: np.ndarray
    # Equal for the steps that the scores describe and 0 for the others. They sum to 1.
    step_weights: np.ndarray


class Teacher:
    def __init__(self, model_path: Path) -> None:
        self.interpreter = lite.Interpreter(str(model_path), num_threads=1)
        self.interpreter.allocate_tensors()
        self.input_details = self.interpreter.get_input_details()[0]
        self.output_details = self.interpreter.get_output_details()[0]

    def predict_scores(self, patch: np.ndarray) -> np.ndarray:
        patch = patch * PATCH_PEAK_AMPLITUDE / (np.abs(patch).max() + MIN_AMPLITUDE)
        self.interpreter.set_tensor(
            self.input_details["index"],
            patch.astype(np.float32).reshape(self.input_details["shape"]),
        )
        self.interpreter.invoke()
        return self.interpreter.get_tensor(self.output_details["index"])[0]

    def label_loudest_patch(self, samples: np.ndarray, step_count: int) -> TeacherLabel:
        step_powers = np.square(samples).reshape(step_count, -1).mean(1)
        step_centers = (np.arange(step_count) + 0.5) * len(samples) / step_count
        center = step_centers[np.convolve(step_powers, SMOOTHING_WINDOW, "same").argmax()]
        start = int(np.clip(center - PATCH_SAMPLE_COUNT / 2, 0, len(samples) - PATCH_SAMPLE_COUNT))
        end = start + PATCH_SAMPLE_COUNT
        is_in_patch = (start < step_centers) & (step_centers < end)
        return TeacherLabel(
            self.predict_scores(samples[start:end]),
            (is_in_patch / is_in_patch.sum()).astype(np.float32),
        )
