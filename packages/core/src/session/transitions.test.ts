import { buildSession } from '../testing';
import {
  abandonSession,
  completeSession,
  logSession,
  skipSessionLog,
  startSession,
} from './transitions';

const LOG = { outcome: 'calm', signs: [], actualSec: 60 };

const TRANSITIONS = {
  start: session => startSession(session, 1),
  complete: session => completeSession(session, { actualSec: 60 }),
  log: session => logSession(session, LOG),
  abandon: abandonSession,
  skip: session => skipSessionLog(session, 1),
};

it.each([
  ['start', 'planned', 'running'],
  ['complete', 'running', 'completed'],
  ['log', 'running', 'completed'],
  ['abandon', 'running', 'abandoned'],
  ['skip', 'running', 'abandoned'],
  ['skip', 'completed', 'completed'],
])('%s moves a %s session to %s', (transition, status, expectedStatus) => {
  expect(TRANSITIONS[transition](buildSession({ status })).status).toBe(
    expectedStatus,
  );
});

it.each([
  ['start', 'running'],
  ['complete', 'planned'],
  ['log', 'abandoned'],
  ['abandon', 'completed'],
])('%s rejects a %s session', (transition, status) => {
  expect(() => TRANSITIONS[transition](buildSession({ status }))).toThrow(
    `received ${status}`,
  );
});

it('removes a note that is only whitespace', () => {
  expect(
    logSession(buildSession({ note: 'old' }), { ...LOG, note: ' \n' }).note,
  ).toBeUndefined();
});
