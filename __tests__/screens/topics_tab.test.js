import {screen, within} from '@testing-library/react-native';
import {launchApp, openClient, pressButton, pressElement} from '../support/app';
import {buildClient} from '../support/builders';
import {
  createLapsedServices,
  createProServices,
  createTestServices,
} from '../support/services';

async function openTopics({services = createProServices(), ...fields} = {}) {
  await launchApp({services, records: {client: [buildClient(fields)]}});
  await openClient('沢田', 'Topics');
}

async function showBasis(topicId) {
  const card = within(screen.getByTestId(`topic-${topicId}`));
  await pressElement(card.getByRole('button', {name: 'Show basis'}));
  return card;
}

it.each(['1900-01-01', '1988-05-17', '2100-12-31'])(
  'shows a subscriber twelve topics for a birth on %s',
  async birthDate => {
    await openTopics({birthDate});

    expect(screen.getAllByTestId(/^topic-/)).toHaveLength(12);
  },
);

it.each([
  ['free', createTestServices],
  ['lapsed', createLapsedServices],
])(
  'locks every topic but the first for a %s user',
  async (_, createServices) => {
    await openTopics({services: createServices()});

    expect(screen.getByTestId(/^topic-/)).toHaveTextContent(/^Basic character/);
    expect(screen.getByRole('button', {name: 'Upgrade'})).toBeOnTheScreen();
  },
);

it('lists the values that a topic used', async () => {
  await openTopics();

  const card = await showBasis('character');

  expect(card.getByText('壬 Yang Water')).toBeOnTheScreen();
  expect(
    card.getByRole('button', {name: /^Month hidden stem/}),
  ).toHaveTextContent(/庚 Indirect Resource.*Yang Metal/);
  expect(card.getByText('Weak 26%')).toBeOnTheScreen();
});

it('highlights the cells that a topic read on the mini board', async () => {
  await openTopics();

  const card = await showBasis('character');

  expect(card.getByRole('img')).toHaveAccessibleName(
    'Mini chart board. Highlighted: Day stem · Month hidden stem',
  );
});

it('lists two shares in one basis without a duplicate key', async () => {
  await openTopics();
  const errorSpy = jest.spyOn(console, 'error');

  await showBasis('money');

  expect(errorSpy).not.toHaveBeenCalled();
});

it('hides the basis again', async () => {
  await openTopics();
  const card = await showBasis('character');

  await pressButton('Hide basis');

  expect(card.queryByRole('img')).toBeNull();
});

it('gives an unknown birth time as the basis in place of the hour stem', async () => {
  await openTopics({birthTime: null});

  const card = await showBasis('juniors');

  expect(card.getByLabelText('Birth time – Unknown')).toBeOnTheScreen();
});
