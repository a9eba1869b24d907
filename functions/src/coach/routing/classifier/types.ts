import type { Feature } from '../vocabulary';

/** A sparse, unit-length TF-IDF vector, whose value at `index` is `tfIdfs[index] / length`. */
export interface Vector {
  features: readonly Feature[];
  length: number;
}

export interface TrainingSet {
  /** The unnormalized value of each feature, which is the same in every text that has it. */
  tfIdfs: Float32Array;
  vectorsByClass: readonly Vector[][];
}

/** Returns one score per class, in the order of training. */
export type Scorer = (vector: Vector) => number[];
