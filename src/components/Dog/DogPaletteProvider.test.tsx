import { buildDog } from '@doorstep/core/testing';
import { screen, within } from '@testing-library/react-native';
import { DOG_PALETTES } from '../../assets/illustrations/dogPalettes';
import { pressControl, renderApp } from '../../testing/renderApp';

function getPaletteIndex(label) {
  const control = within(screen.getByLabelText(label));
  return DOG_PALETTES.findIndex(
    ({ head }) => control.UNSAFE_queryAllByProps({ fill: head }).length > 0,
  );
}

beforeEach(() =>
  renderApp({ dogs: [buildDog(), buildDog({ id: 'dog-2', name: 'Otis' })] }),
);

it('draws each dog in Settings with its own palette', async () => {
  await pressControl('Settings');
  expect([/^Edit Maple/, /^Edit Otis/].map(getPaletteIndex)).toEqual([0, 1]);
});

it('draws Today with the palette of the active dog', async () => {
  await pressControl('Maple, switch dog');
  await pressControl(/^Otis/);
  expect(getPaletteIndex('Otis, switch dog')).toBe(1);
});
