export interface LanguageModel {}

export function createConfiguredLanguageModel(_environment: NodeJS.ProcessEnv): LanguageModel | undefined {
  return undefined;
}
