import {screen} from '@testing-library/react-native';
import {
  enterText,
  launchApp,
  layOutSheet,
  openClient,
  pressButton,
  relaunchApp,
} from '../support/app';
import {buildClient} from '../support/builders';
import {createProServices} from '../support/services';

function launchWithOneClient() {
  return launchApp({
    services: createProServices(),
    records: {client: [buildClient()]},
  });
}

describe('check 7: a stroke override', () => {
  let services;

  beforeEach(async () => {
    services = await launchWithOneClient();
    await openClient('沢田', 'Name');
    await pressButton(/^恵 · 10 strokes/);
    await layOutSheet();
    await enterText('Strokes', '11');
    await pressButton('Save');
  });

  it('recomputes the grids', () => {
    expect(
      screen.getAllByLabelText(
        /^(Heaven 12|Person 16|Earth 20|Outer 16|Total 32) /,
      ),
    ).toHaveLength(5);
  });

  it('survives a relaunch', async () => {
    await relaunchApp(services);
    await openClient('沢田', 'Name');

    expect(
      screen.getByRole('button', {name: '恵 · 11 strokes · Yang · Edited'}),
    ).toBeOnTheScreen();
  });
});

describe('check 10: compatibility without a partner', () => {
  it('asks for another client', async () => {
    await launchWithOneClient();

    await openClient('沢田', 'Compatibility');

    expect(screen.getByText('Add another client first')).toBeOnTheScreen();
  });
});
