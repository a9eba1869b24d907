import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import {
  APP_VARIABLE_NAMES,
  assertAppEnvironment,
  getCacheVersion,
} from './appEnvironment';
import { PLACEHOLDER_ENVIRONMENT } from './bundle';

describe('assertAppEnvironment', () => {
  it('accepts a complete environment', () => {
    expect(() => assertAppEnvironment(PLACEHOLDER_ENVIRONMENT)).not.toThrow();
  });

  it('names each unset or blank variable', () => {
    const environment = {
      ...PLACEHOLDER_ENVIRONMENT,
      DOORSTEP_FIREBASE_API_KEY: undefined,
      DOORSTEP_APPLE_SERVICES_ID: ' ',
    };
    expect(() => assertAppEnvironment(environment)).toThrow(
      'missing DOORSTEP_FIREBASE_API_KEY, DOORSTEP_APPLE_SERVICES_ID.',
    );
  });
});

describe('getCacheVersion', () => {
  it.each(APP_VARIABLE_NAMES)('changes with %s', name => {
    expect(
      getCacheVersion({ ...PLACEHOLDER_ENVIRONMENT, [name]: 'changed' }),
    ).not.toBe(getCacheVersion(PLACEHOLDER_ENVIRONMENT));
  });
});

describe('APP_VARIABLE_NAMES', () => {
  it('matches .env.example', () => {
    const example = parseEnv(readFileSync('.env.example', 'utf8'));
    expect(new Set(Object.keys(example))).toEqual(new Set(APP_VARIABLE_NAMES));
  });

  it('matches the variables that the app reads', () => {
    const source = readFileSync(
      'src/platform/configuration/appConfiguration.ts',
      'utf8',
    );
    expect(source.match(/(?<=process\.env\.)\w+/g)).toEqual(APP_VARIABLE_NAMES);
  });
});
