import { parseCoachMessage } from './messageSchemas';

const QUESTION = {
  id: 'question-1',
  dogId: 'dog-1',
  role: 'user',
  text: 'Why?',
  createdAt: 1,
};
const REPLY = {
  ...QUESTION,
  id: 'reply-1',
  role: 'coach',
  questionId: QUESTION.id,
  topics: ['regression'],
  vetAdvice: { reason: 'Call a vet.', isEmergency: true },
  followUps: ['What next?'],
  attachments: [
    {
      kind: 'chart',
      points: [
        {
          sessionId: 'session-1',
          date: '2026-03-02',
          type: 'absence',
          outcome: 'calm',
          valueSec: 60,
          level: 6,
          isEarlyReturn: false,
        },
      ],
    },
    { kind: 'session', sessionId: 'session-1', date: '2026-03-02' },
    { kind: 'guide', guideId: 'setbacks' },
    { kind: 'easierTarget', targetSec: 50, plannedSec: 60 },
  ],
};

it.each([QUESTION, REPLY])('returns a $role message unchanged', message => {
  expect(parseCoachMessage(message)).toEqual(message);
});

it.each([
  ['field', { state: { answerIds: [] } }],
  ['topic', { topics: [...REPLY.topics, 'grooming'] }],
  [
    'attachment kind',
    { attachments: [...REPLY.attachments, { kind: 'video' }] },
  ],
  [
    'guide',
    {
      attachments: [
        ...REPLY.attachments,
        { kind: 'guide', guideId: 'grooming' },
      ],
    },
  ],
])('drops an unknown %s', (_description, overrides) => {
  expect(parseCoachMessage({ ...REPLY, ...overrides })).toEqual(REPLY);
});

it('rejects a reply without text', () => {
  expect(() => parseCoachMessage({ ...REPLY, text: undefined })).toThrow(
    'text',
  );
});
