export interface FeatureKind {
  /** The weight before TF-IDF scaling. */
  weight: number;
  /** True when the feature can justify a topic by itself. */
  isKeyword: boolean;
}

export interface Feature {
  index: number;
  kind: FeatureKind;
}

/** Shared by every feature outside the vocabulary. No example has it, so its learned values are 0. */
const UNKNOWN_FEATURE_INDEX = 0;

/** Interns features, so that training allocates no string or object per occurrence. */
export class Vocabulary {
  featureCount = UNKNOWN_FEATURE_INDEX + 1;
  private readonly namespaces = new Map<string, Map<string, Feature>>();
  private isSealed = false;

  getFeature(namespace: string, name: string, kind: FeatureKind): Feature {
    return (
      this.namespaces.get(namespace)?.get(name) ??
      this.createFeature(namespace, name, kind)
    );
  }

  /** Stops owners’ messages from adding features. */
  sealFeatures(): void {
    this.isSealed = true;
  }

  private createFeature(
    namespace: string,
    name: string,
    kind: FeatureKind,
  ): Feature {
    if (this.isSealed) {
      return { index: UNKNOWN_FEATURE_INDEX, kind };
    }
    const feature = { index: this.featureCount, kind };
    const features =
      this.namespaces.get(namespace) ?? new Map<string, Feature>();
    this.namespaces.set(namespace, features.set(name, feature));
    this.featureCount += 1;
    return feature;
  }
}
