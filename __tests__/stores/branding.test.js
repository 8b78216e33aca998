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

describe.each([
  ['picking is cancelled', null, app => pickLogo(app, null)],
  [
    'the image is a GIF',
    'unsupportedFormat',
    app => pickLogo(app, 'R0lGODlhAQABAAAAACw='),
  ],
  [
    'the image is over 3 MB',
    'tooLarge',
    app => pickLogo(app, '/9j/'.padEnd(4000004, 'A')),
  ],
  [
    'the picker fails',
    'pickFailed',
    ({store, services}) => {
      services.imagePicker.pickImage.mockRejectedValue(new Error('others'));
      return store.branding.pickLogo();
    },
  ],
  [
    'the disk is full',
    'writeFailed',
    app => {
      app.services.fileSystem.isFull = true;
      return pickLogo(app, JPEG_BASE64);
    },
  ],
])('when %s', (_, expected, replaceLogo) => {
  it(`resolves to ${expected}`, async () => {
    expect(await replaceLogo(await launchWithLogo())).toBe(expected);
  });

  it('keeps the previous logo', async () => {
    const app = await launchWithLogo();

    await replaceLogo(app);

    expect(await readLogoDataUri(app.store)).toBe(PNG_DATA_URI);
  });
});

it('relaunches with the previous logo when the settings were never stored', async () => {
  const app = await launchWithLogo();
  app.services.storage.fault = 'full';
  await pickLogo(app, JPEG_BASE64);

  expect(await readLogoDataUri(await relaunchStore(app.services))).toBe(
    PNG_DATA_URI,
  );
});
