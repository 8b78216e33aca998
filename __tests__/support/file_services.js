import MemoryFileSystem from '../../dev/services/MemoryFileSystem';
import MemoryZipArchive from '../../dev/services/MemoryZipArchive';
import {createReportServices} from './report_services';

const PICKER_COPY_PATH = '/cache/picker/picked_file';

/** Returns the file services of an iPhone on which exports complete and picking is cancelled. */
export function createFileServices() {
  const fileSystem = new MemoryFileSystem();
  return {
    ...createReportServices(fileSystem),
    fileSystem,
    zipArchive: new MemoryZipArchive(fileSystem),
    shareSheet: {
      hasSaveTarget: true,
      shareFile: jest.fn(async () => 'completed'),
    },
    documentPicker: {
      pickFile: jest.fn(async () => null),
      async copyToCache({bytes}) {
        fileSystem.writeBytes(PICKER_COPY_PATH, bytes);
        return PICKER_COPY_PATH;
      },
      saveFile: jest.fn(async () => 'completed'),
    },
  };
}

/** Makes the document picker of `services` return a file with `bytes`. */
export function setPickedFile(services, bytes, name = 'file') {
  services.documentPicker.pickFile.mockResolvedValue({
    name,
    size: bytes.length,
    bytes,
  });
}

/** Returns `{path, fileName, mimeType, bytes}` of the file last given to the share sheet. */
export function getSharedFile({shareSheet, fileSystem}) {
  const [file] = shareSheet.shareFile.mock.lastCall;
  return {...file, bytes: fileSystem.readBytes(file.path)};
}
