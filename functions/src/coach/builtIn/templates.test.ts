import { renderTemplates } from './templates';

const facts = {
  name: 'Pip',
  when: 'today',
  best: undefined,
  isPuppy: true,
  note: '{name} $&',
};

describe('renderTemplates', () => {
  it('capitalizes a fact whose placeholder is capitalized', () => {
    expect(renderTemplates('{When}, {name} rests.', facts)).toEqual([
      'Today, Pip rests.',
    ]);
  });

  it('omits a template that inserts a missing fact', () => {
    expect(renderTemplates(['Best: {best}', 'None'], facts)).toEqual(['None']);
  });

  it('omits a template whose condition fails', () => {
    expect(
      renderTemplates(['[!isPuppy] Adult', '[isPuppy !best] Puppy'], facts),
    ).toEqual(['Puppy']);
  });

  it('inserts the text of a fact without expanding it', () => {
    expect(renderTemplates('{note}', facts)).toEqual(['{name} $&']);
  });

  it('throws on an unknown fact', () => {
    expect(() => renderTemplates('[!isPuppy] {typo}', facts)).toThrow(
      'received typo',
    );
  });
});
