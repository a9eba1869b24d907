import { BAND_COUNT, type MelSpectrum } from './melSpectrum';
import { FRAMES_PER_STEP, predictSteps, type StepPrediction } from './network';

/** Bounds the memory that a long clip uses. */
export const CHUNK_FRAME_COUNT = 750 * FRAMES_PER_STEP;
/** Covers the network's receptive field and its input normalization on one side of a step. */
const CONTEXT_STEP_COUNT = 36;
const CONTEXT_FRAME_COUNT = CONTEXT_STEP_COUNT * FRAMES_PER_STEP;
/** The context of the stream's first and last steps. */
export const SILENT_CONTEXT = Array.from({ length: CONTEXT_FRAME_COUNT }, () =>
  new Array<number>(BAND_COUNT).fill(0),
);

/** Runs the network on overlapping chunks, with the same result as on the whole stream. */
export class StreamingClassifier {
  private spectra: MelSpectrum[] = [...SILENT_CONTEXT];
  private readonly onStep: (step: StepPrediction) => void;

  constructor(onStep: (step: StepPrediction) => void) {
    this.onStep = onStep;
  }

  pushSpectrum(spectrum: MelSpectrum): void {
    this.spectra.push(spectrum);
    if (this.spectra.length === CHUNK_FRAME_COUNT) {
      this.classifyChunk(this.spectra);
      this.spectra = this.spectra.slice(-2 * CONTEXT_FRAME_COUNT);
    }
  }

  /** Call it once, at the end of the stream. */
  flushSteps(): void {
    this.classifyChunk([...this.spectra, ...SILENT_CONTEXT]);
  }

  private classifyChunk(spectra: readonly MelSpectrum[]): void {
    predictSteps(spectra)
      .slice(CONTEXT_STEP_COUNT, -CONTEXT_STEP_COUNT)
      .forEach(step => this.onStep(step));
  }
}
