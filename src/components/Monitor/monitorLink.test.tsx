import { act, screen } from '@testing-library/react-native';
import { startRemoteMonitor } from '../../monitor/testing/monitorFixtures';
import { changeAppState } from '../../testing/appState';
import { STILL_BASE64 } from '../../testing/mediaFakes';
import {
  advanceTimers,
  pressControl,
  renderApp,
} from '../../testing/renderApp';
import { TEST_UID } from '../../testing/testServices';

async function renderReadyScreen(deviceNames = ['Hallway phone']) {
  const { services } = await renderApp();
  const api = services.backend.monitor;
  const monitors = deviceNames.map(name => startRemoteMonitor(api, name));
  await pressControl('Start session');
  return {
    api,
    monitors,
    clock: services.clock,
    connectivity: services.connectivity,
    getCommandedLinkIds: () => api.sendCommand.mock.calls.map(call => call[1]),
  };
}

it('explains the setup when no monitor is live', async () => {
  await renderReadyScreen([]);
  await pressControl(/^Link monitor device/);
  expect(screen.getByText('Sign in on a spare phone')).toBeOnTheScreen();
});

it('explains the setup in the runner when no monitor is live', async () => {
  await renderReadyScreen([]);
  await pressControl('Begin session');
  await pressControl('Link monitor device');
  expect(screen.getByText('Sign in on a spare phone')).toBeOnTheScreen();
});

it('selects a single live monitor', async () => {
  await renderReadyScreen();
  expect(screen.getByText('Hallway phone will record')).toBeOnTheScreen();
});

it('says that a monitor cannot record while offline', async () => {
  const { connectivity } = await renderReadyScreen();
  await act(async () => connectivity.setOnline(false));
  expect(
    screen.getByText('You’re offline, so a monitor can’t record.'),
  ).toBeOnTheScreen();
});

it('commands the monitor that the owner chose', async () => {
  const { monitors, getCommandedLinkIds } = await renderReadyScreen([
    'Hallway phone',
    'Kitchen phone',
  ]);
  await pressControl(/^Link monitor device/);
  await pressControl(/^Kitchen phone/);
  await pressControl('Begin session');
  expect(getCommandedLinkIds()).toEqual([monitors[1].id]);
});

it('records a declined session only after a link from the runner', async () => {
  const { monitors, getCommandedLinkIds } = await renderReadyScreen();
  await pressControl(/^Link monitor device/);
  await pressControl('Don’t record this time');
  await pressControl('Begin session');
  expect(getCommandedLinkIds()).toEqual([]);
  await pressControl('Link monitor device');
  expect(getCommandedLinkIds()).toEqual([monitors[0].id]);
});

it('shows the age of the latest still', async () => {
  const { api, clock } = await renderReadyScreen();
  await pressControl('Begin session');
  const { clipId } = api.getLinks()[0].command;
  await act(() => api.putStill(TEST_UID, clipId, STILL_BASE64));
  clock.advanceBy(2_000);
  await advanceTimers();
  expect(screen.getByText('Recording · 2 s ago')).toBeOnTheScreen();
});

it('does not show a still from the background as a new one', async () => {
  const { api, clock } = await renderReadyScreen();
  await pressControl('Begin session');
  const { clipId } = api.getLinks()[0].command;
  await act(() => api.putStill(TEST_UID, clipId, STILL_BASE64));
  await changeAppState('background');
  clock.advanceBy(40_000);
  await advanceTimers();
  await act(() => api.putStill(TEST_UID, clipId, STILL_BASE64));
  await changeAppState('active');
  expect(screen.getByText('Recording · 40 s ago')).toBeOnTheScreen();
});

it('offers a new clip when the monitor is live but stopped recording', async () => {
  const { monitors, getCommandedLinkIds } = await renderReadyScreen();
  await pressControl('Begin session');
  monitors[0].isRecorderWorking = false;
  await advanceTimers(15_000);
  expect(screen.getByText(/^We lost the link/)).toBeOnTheScreen();
  await pressControl('Link again and restart the clip');
  expect(getCommandedLinkIds()).toHaveLength(2);
});

describe('when a monitor records another session', () => {
  async function renderWithBusyMonitor(deviceNames?) {
    const app = await renderReadyScreen(deviceNames);
    const command = { clipId: 'other-clip' };
    act(() => app.api.updateLink(app.monitors[0].id, { command }));
    await advanceTimers();
    return app;
  }

  it('says that it is busy before the session', async () => {
    await renderWithBusyMonitor();
    expect(
      screen.getByText('Hallway phone is busy recording another session'),
    ).toBeOnTheScreen();
  });

  it('lists it in the runner as busy and not selectable', async () => {
    await renderWithBusyMonitor();
    await pressControl('Begin session');
    await pressControl('Link monitor device');
    expect(screen.getByText(/^Busy recording another/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Hallway phone/)).toBeNull();
  });

  it('commands the only idle monitor', async () => {
    const { monitors, getCommandedLinkIds } = await renderWithBusyMonitor([
      'Hallway phone',
      'Kitchen phone',
    ]);
    await pressControl('Begin session');
    expect(getCommandedLinkIds()).toEqual([monitors[1].id]);
  });

  it('selects it once that recording ends', async () => {
    const { api, monitors } = await renderWithBusyMonitor();
    act(() => api.updateLink(monitors[0].id, { command: undefined }));
    await advanceTimers();
    expect(screen.getByText('Hallway phone will record')).toBeOnTheScreen();
  });
});
