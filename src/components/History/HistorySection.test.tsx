import { buildHistory } from '@doorstep/core/testing';
import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../testing/renderApp';

async function openSettings(history) {
  const { services } = await renderApp({ sessions: buildHistory(history) });
  await pressControl('Settings');
  return services.shareSheet;
}

it('shares the history as a CSV file', async () => {
  const shareSheet = await openSettings([{ note: 'Slept 🐶' }]);
  await pressControl(/^Export as CSV/);
  expect(shareSheet.shareFile).toHaveBeenCalledWith({
    name: 'doorstep-maple-2026-04-01.csv',
    mimeType: 'text/csv',
    content: expect.stringContaining('Slept 🐶'),
  });
});

it('reports a failed export', async () => {
  const shareSheet = await openSettings(['calm']);
  shareSheet.shareFile.mockRejectedValue(new Error('disk full'));
  await pressControl(/^Export as CSV/);
  expect(screen.getByText(/^We couldn’t export the file/)).toBeOnTheScreen();
});

it('says why there is nothing to export without sessions', async () => {
  await openSettings([]);
  expect(
    screen.getByText('Ready after Maple’s first session'),
  ).toBeOnTheScreen();
});
