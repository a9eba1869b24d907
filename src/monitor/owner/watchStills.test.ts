import { TEST_UID } from '../../testing/testServices';
import { createEngineContext } from '../testing/monitorFixtures';
import { watchStills } from './watchStills';

it('omits a still from before the call', async () => {
  const { api, advanceTime } = createEngineContext();
  const onStill = jest.fn();
  await api.putStill(TEST_UID, 'clip-1', 'AAAA');
  watchStills(api, TEST_UID, 'clip-1', onStill);
  await advanceTime(20);
  expect(onStill).not.toHaveBeenCalled();
});

it('reports a new still once while its listener is hung', async () => {
  const { api, advanceTime } = createEngineContext();
  const onStill = jest.fn();
  api.subscribeToStill.mockReturnValue(() => {});
  watchStills(api, TEST_UID, 'clip-1', onStill);
  await advanceTime(4);
  await api.putStill(TEST_UID, 'clip-1', 'AAAA');
  await advanceTime(20);
  expect(onStill.mock.calls).toEqual([['AAAA']]);
});
