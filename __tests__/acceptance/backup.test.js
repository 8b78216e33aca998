import {screen} from '@testing-library/react-native';
import {
  launchApp,
  openClient,
  pressButton,
  selectLongPressAction,
} from '../support/app';
import {
  buildClient,
  buildId,
  buildNote,
  buildPartner,
} from '../support/builders';
import {getSharedFile, setPickedFile} from '../support/file_services';
import {
  createPlatformShareServices,
  selectBottomTab,
} from '../support/platform';
import {createProServices} from '../support/services';

it('check 11: two deleted records return from a backup with their notes', async () => {
  const services = await launchApp({
    records: {
      client: [buildClient(), buildPartner()],
      note: [
        buildNote(),
        buildNote({
          id: buildId(102),
          clientId: buildId(2),
          body: '独立の相談。',
        }),
      ],
    },
    services: createProServices(createPlatformShareServices()),
  });
  await selectBottomTab('Settings');
  await pressButton(/^Backup and restore/);
  await pressButton('Export backup');
  setPickedFile(services, getSharedFile(services).bytes);
  await pressButton('Back');
  await selectBottomTab('Clients');
  await selectLongPressAction(/沢田/, 'Delete');
  await selectLongPressAction(/髙橋/, 'Delete');
  expect(screen.getByText('No clients yet')).toBeOnTheScreen();

  await selectBottomTab('Settings');
  await pressButton(/^Backup and restore/);
  await pressButton('Choose backup file');
  await pressButton('Replace all data');
  await pressButton('Show clients');

  await openClient('沢田', 'Notes');
  expect(screen.getByText('働き方を考え直している。')).toBeOnTheScreen();
  await pressButton('Back');
  await openClient('髙橋', 'Notes');
  expect(screen.getByText('独立の相談。')).toBeOnTheScreen();
});
