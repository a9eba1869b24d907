import { screen } from '@testing-library/react-native';
import { invalidateSignIn } from '../../testing/deviceEvents';
import { pressControl, renderApp } from '../../testing/renderApp';

describe('when Firebase has no signed-in user', () => {
  beforeEach(async () => {
    const { services } = await renderApp();
    await pressControl('Settings');
    await invalidateSignIn(services);
  });

  it('does not report a backup', () => {
    expect(screen.queryByText('Everything is backed up')).toBeNull();
  });

  it('reports the backup after a sign-in from the row', async () => {
    await pressControl(/^Sign in again to back up/);
    expect(screen.getByText('Everything is backed up')).toBeOnTheScreen();
  });
});
