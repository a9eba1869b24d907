import type { Facts } from '../facts';
import { capitalizeText } from '../facts/formatters';
import type { Templates } from '../guidance/types';

const CONDITIONS = /^\[([^\]]+)\] /;
const PLACEHOLDER = /\{(\w+)\}/g;

function readFact(facts: Facts, name: string): Facts[string] {
  const key = name.charAt(0).toLowerCase() + name.slice(1);
  if (!(key in facts)) {
    throw new Error(`template names an unknown fact, received ${name}`);
  }
  const value = facts[key];
  return key !== name && typeof value === 'string'
    ? capitalizeText(value)
    : value;
}

function renderTemplate(template: string, facts: Facts): string | undefined {
  const conditions = CONDITIONS.exec(template)?.[1]?.split(' ') ?? [];
  const placeholders = [...template.matchAll(PLACEHOLDER)].map(
    ([, name = '']) => name,
  );
  const unmetRequirements = [...conditions, ...placeholders].filter(name =>
    name.startsWith('!')
      ? readFact(facts, name.slice(1))
      : !readFact(facts, name),
  );
  return unmetRequirements.length > 0
    ? undefined
    : template
        .replace(CONDITIONS, '')
        .replace(PLACEHOLDER, (_, name) => String(readFact(facts, name)));
}

/** Returns the text of each alternative that applies, in order. Throws on an unknown fact. */
export function renderTemplates(
  templates: Templates | undefined,
  facts: Facts,
): string[] {
  return [templates ?? []]
    .flat()
    .flatMap(template => renderTemplate(template, facts) ?? []);
}
