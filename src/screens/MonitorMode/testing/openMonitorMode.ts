import { pressControl } from '../../../testing/renderApp';

export async function openMonitorMode() {
  await pressControl('Settings');
  await pressControl(/^Use this phone as a monitor/);
}
