import fc from 'fast-check';
import { toFilePath, toFileUrl } from './fileUrl';

describe('file URLs', () => {
  it('percent-encodes everything except the separators', () => {
    expect(toFileUrl('/cache/Zoë #1.csv')).toBe(
      'file:///cache/Zo%C3%AB%20%231.csv',
    );
  });

  it('restores any path from its URL', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), name => {
        expect(toFilePath(toFileUrl(`/cache/${name}`))).toBe(`/cache/${name}`);
      }),
      { seed: 1 },
    );
  });
});
