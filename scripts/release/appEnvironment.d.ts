export const APP_VARIABLE_NAMES: string[];
export function assertAppEnvironment(environment: NodeJS.ProcessEnv): void;
export function getCacheVersion(environment: NodeJS.ProcessEnv): string;
export function loadEnvironmentFile(filePath: string): void;
