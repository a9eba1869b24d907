import { buildClip, buildSession } from '@doorstep/core/testing';
import { act } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../testing/renderApp';
import { TEST_DATE } from '../../../testing/testServices';

/** Without `clipFields`, today's session has no clip. */
async function renderWithClip(clipFields, sessionFields) {
  const clip = clipFields && buildClip({ uploadState: 'done', ...clipFields });
  const session = buildSession({
    id: 'session-1',
    date: TEST_DATE,
    clipId: clip?.id,
    ...sessionFields,
  });
  const { services, store } = await renderApp({ sessions: [session] });
  act(() => store.clips.saveRecords(clip ? [clip] : []));
  return {
    ...services,
    store,
    getSession: () => store.sessions.getRecord(session.id),
  };
}

export async function renderLogResult(clipFields, sessionFields) {
  const app = await renderWithClip(clipFields, {
    outcome: undefined,
    ...sessionFields,
  });
  await pressControl('Log how it went');
  return app;
}

export async function renderSessionDetail(clipFields, sessionFields) {
  const app = await renderWithClip(clipFields, sessionFields);
  await pressControl('Already done — see result');
  return app;
}
