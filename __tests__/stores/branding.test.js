import {JPEG_BASE64, PNG_BASE64} from '../support/report_services';
import {launchStore, relaunchStore} from '../support/store';

const PNG_DATA_URI = `data:image/png;base64,${PNG_BASE64}`;

function pickLogo({store, services}, base64) {
  services.imagePicker.pickImage.mockResolvedValue(base64);
  return store.branding.pickLogo();
}

async function launchWithLogo() {
  const app = await launchStore();
  await pickLogo(app, PNG_BASE64);
  return app;
}

function listLogoFiles({store, services}) {
  return services.fileSystem.listFileNames(store.settings.logoDirectory);
}

async function readLogoDataUri(store) {
  return (await store.branding.readLogo()).dataUri;
}

it.each([
  [' 月見堂 ', '月見堂'],
  ['𠮷'.repeat(50), '𠮷'.repeat(50)],
  ['  ', null],
  ['あ'.repeat(51), 'Previous'],
])('turns the business name %j into %j', async (text, expected) => {
  const {store} = await launchStore();
  store.branding.setBusinessName('Previous');

  store.branding.setBusinessName(text);

  expect(store.settings.businessName).toBe(expected);
});

it('finds the logo after an update moves the document directory', async () => {
  const {store, services} = await launchWithLogo();
  const {logoPath, logoUri} = store.settings;
  await services.fileSystem.moveFile(logoPath, `/moved/logo/${logoUri}`);
  services.fileSystem.documentDirectory = '/moved';

  expect(await readLogoDataUri(await relaunchStore(services))).toBe(
    PNG_DATA_URI,
  );
});

it('keeps only the new file when the logo is replaced', async () => {
  const app = await launchWithLogo();

  await pickLogo(app, JPEG_BASE64);

  expect(await listLogoFiles(app)).toEqual([
    expect.stringMatching(/^[\da-f-]{36}\.jpg$/),
  ]);
});

it('deletes the file when the logo is removed', async () => {
  const app = await launchWithLogo();

  await app.store.branding.removeLogo();

  expect(app.store.settings.logoUri).toBeNull();
  expect(await listLogoFiles(app)).toEqual([]);
});

it.each([
  {expected: null, base64: null},
  {expected: 'unsupportedFormat', base64: 'R0lGODlhAQABAAAAACw='},
  {expected: 'tooLarge', base64: '/9j/'.padEnd(4000004, 'A')},
])(
  'keeps the logo when picking resolves to $expected',
  async ({expected, base64}) => {
    const app = await launchWithLogo();

    expect(await pickLogo(app, base64)).toBe(expected);
    expect(await readLogoDataUri(app.store)).toBe(PNG_DATA_URI);
  },
);

it('keeps the logo when the picker fails', async () => {
  const {store, services} = await launchWithLogo();
  services.imagePicker.pickImage.mockRejectedValue(new Error('others'));

  expect(await store.branding.pickLogo()).toBe('pickFailed');
  expect(await readLogoDataUri(store)).toBe(PNG_DATA_URI);
});

it('keeps the logo when the disk is full', async () => {
  const app = await launchWithLogo();
  app.services.fileSystem.isFull = true;

  expect(await pickLogo(app, JPEG_BASE64)).toBe('writeFailed');
  expect(await readLogoDataUri(app.store)).toBe(PNG_DATA_URI);
});

it('relaunches with the previous logo when the settings were never stored', async () => {
  const app = await launchWithLogo();
  app.services.storage.fault = 'full';
  await pickLogo(app, JPEG_BASE64);

  expect(await readLogoDataUri(await relaunchStore(app.services))).toBe(
    PNG_DATA_URI,
  );
});
