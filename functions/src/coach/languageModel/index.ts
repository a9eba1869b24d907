const MAX_OUTPUT_TOKEN_COUNT = 400;

interface GenerationRequest {
  instructions: string;
  /** A JSON document. */
  data: string;
  abortSignal: AbortSignal;
}

export interface LanguageModel {
  /** Rejects when `abortSignal` aborts or the text is incomplete. */
  generateText(request: GenerationRequest): Promise<string>;
}

/** Returns a client for the configured OpenAI-compatible server, or nothing when none is configured. */
export function createConfiguredLanguageModel({
  LANGUAGE_MODEL_URL: baseURL,
  LANGUAGE_MODEL_NAME: modelName,
  LANGUAGE_MODEL_API_KEY: apiKey,
}: NodeJS.ProcessEnv): LanguageModel | undefined {
  if (!baseURL && !modelName) {
    return undefined;
  }
  if (!baseURL || !modelName || !URL.canParse(baseURL)) {
    throw new Error(
      'LANGUAGE_MODEL_URL must be a URL and LANGUAGE_MODEL_NAME must be set, or both must be unset',
    );
  }
  return {
    async generateText({ instructions, data, abortSignal }) {
      // Imported on first use, so that no other function pays for it at a cold start.
      const [{ generateText }, { createOpenAICompatible }] = await Promise.all([
        import('ai'),
        import('@ai-sdk/openai-compatible'),
      ]);
      const provider = createOpenAICompatible({
        name: 'coach',
        baseURL,
        apiKey,
      });
      const { text, finishReason } = await generateText({
        model: provider.chatModel(modelName),
        system: instructions,
        prompt: data,
        maxOutputTokens: MAX_OUTPUT_TOKEN_COUNT,
        maxRetries: 0,
        abortSignal,
      });
      if (finishReason !== 'stop') {
        throw new Error(`finishReason must be stop, received ${finishReason}`);
      }
      return text.trim();
    },
  };
}
