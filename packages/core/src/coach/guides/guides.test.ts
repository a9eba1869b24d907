import { GUIDES } from '.';
import { GUIDE_IDS } from '../guideIds';

function getGuideText(guideId) {
  const { summary, sections } = GUIDES[guideId]('Maple');
  return [summary, ...sections.map(({ text }) => text)].join(' ');
}

describe.each(GUIDE_IDS)('%s', guideId => {
  it('names the dog in its summary', () => {
    expect(GUIDES[guideId]('Maple').summary).toContain('Maple');
  });

  it('has fewer than 180 words', () => {
    expect(getGuideText(guideId).split(' ').length).toBeLessThan(180);
  });

  it('uses no gendered pronoun', () => {
    expect(getGuideText(guideId)).not.toMatch(/\b(he|she|him|her|his)\b/i);
  });
});
