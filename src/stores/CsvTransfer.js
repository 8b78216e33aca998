import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {formatClientLine, formatHeaderLine} from '../documents/csv/export';
import {addTemplateCache} from '../locales/template_cache';
import {forEachInBatches} from '../utils/batches';
import {buildFileName} from '../utils/file_names';
import CsvImporter from './models/CsvImporter';

const CLIENTS_PER_BATCH = 100;

/** The client list as a CSV file: its export, and the `importer`. */
const CsvTransfer = types
  .model('CsvTransfer', {
    importer: types.optional(CsvImporter, {}),
    // From 0 to 1 during an export.
    exportProgress: types.maybeNull(types.number),
  })
  .actions(self => ({
    setExportProgress(fraction) {
      self.exportProgress = fraction;
    },

    /** Exports every client in the language of `t`. See Files.exportFile for the rest. */
    exportClients: flow(function* (t, destination) {
      const root = getRoot(self);
      root.subscription.assertCanUse('csvExport');
      self.exportProgress = 0;
      try {
        const translateKey = addTemplateCache(t);
        const lines = [formatHeaderLine(t)];
        yield forEachInBatches(
          root.clients.sorted,
          client =>
            lines.push(
              formatClientLine(
                translateKey,
                client,
                root.calculateClientChart(client),
              ),
            ),
          {costPerBatch: CLIENTS_PER_BATCH, onProgress: self.setExportProgress},
        );
        self.exportProgress = 1;
        return yield root.files.exportFile({
          fileName: buildFileName(
            [t('common.appName'), t('clients.title'), root.calendar.today],
            'csv',
          ),
          mimeType: 'text/csv',
          destination,
          writeFile: path =>
            getEnv(self).fileSystem.writeText(path, lines.join('')),
        });
      } finally {
        self.exportProgress = null;
      }
    }),
  }));

export default CsvTransfer;
