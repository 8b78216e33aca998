import {toByteArray} from 'base64-js';
import {chunk} from 'es-toolkit/array/chunk';
import {delay} from 'es-toolkit/promise/delay';
import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {findMappingErrors, matchHeaders} from '../../documents/csv/columns';
import CsvFileError from '../../documents/csv/CsvFileError';
import {buildDuplicateKey, buildPreview} from '../../documents/csv/preview';
import {
  assertImportableFile,
  assertImportableRowCount,
  parseTable,
} from '../../documents/csv/table';
import {MAX_KEYS_PER_CALL} from '../../storage/IndexedStorage';
import {createExclusiveFlow} from '../exclusive_flow';
import {createTimestamp} from '../timestamp';

// A row writes a client and at most one note.
const ROWS_PER_TRANSACTION = MAX_KEYS_PER_CALL / 2;

const INITIAL_STATE = {
  // The work in progress: 'reading', 'checking', 'writing' or null.
  activity: null,
  progress: 0,
  // Identifies the latest read or check. The result of any other is discarded.
  taskId: null,
  fileName: null,
  fileError: null,
  table: null,
  mapping: [],
  defaultPrefectureCode: null,
  preview: null,
  // 'completed' or 'failed' after a confirmation.
  outcome: null,
  addedCount: 0,
};

/** One CSV import, from picking the file to its result. Only `confirmImport` writes records. */
const CsvImporter = types
  .model('CsvImporter')
  .volatile(() => ({...INITIAL_STATE}))
  .views(self => ({
    get mappingErrors() {
      return findMappingErrors(self.mapping);
    },

    get canConfirm() {
      return (
        self.activity === null &&
        self.mappingErrors.length === 0 &&
        self.preview?.new.length > 0
      );
    },
  }))
  .actions(self => {
    const {createUuid, documentPicker, fileSystem} = getEnv(self);

    /** Returns a function that tells whether the started task is still the latest. */
    function startTask(activity) {
      const taskId = Symbol(activity);
      Object.assign(self, {activity, progress: 0, taskId});
      return () => self.taskId === taskId;
    }

    async function readTable(pickedFile) {
      assertImportableFile(pickedFile);
      const path = await getRoot(self).files.copyPickedFile(pickedFile);
      // A document provider may not report the size.
      const size = await fileSystem.getFileSize(path);
      assertImportableFile({name: pickedFile.name, size});
      const base64 = await fileSystem.readBase64(path);
      await assertImportableRowCount(base64);
      return parseTable(toByteArray(base64));
    }

    function* writeRows(rows) {
      const {clients, searchIndex} = getRoot(self);
      const createdAt = createTimestamp(self);
      const newClients = rows.map(({fields}) => ({
        ...fields,
        id: createUuid(),
        createdAt,
      }));
      const notes = rows
        .map((row, index) => ({
          clientId: newClients[index].id,
          body: row.noteBody,
        }))
        .filter(note => note.body !== null)
        .map(note => ({
          ...note,
          id: createUuid(),
          createdAt,
          updatedAt: createdAt,
        }));
      yield clients.writeClients(
        newClients,
        notes.map(record => ({type: 'note', record})),
      );
      notes.forEach(note => searchIndex.setRecord('note', note));
      self.addedCount += rows.length;
    }

    return {
      resetImport() {
        Object.assign(self, INITIAL_STATE);
      },

      setProgress(fraction) {
        self.progress = fraction;
      },

      /** Asks for a file and previews it. Cancelling the picker changes nothing. */
      pickFile: flow(function* () {
        getRoot(self).subscription.assertCanUse('csvImport');
        let isLatestTask = () => true;
        try {
          const pickedFile = yield documentPicker.pickFile();
          if (!pickedFile) {
            return;
          }
          self.resetImport();
          isLatestTask = startTask('reading');
          const table = yield readTable(pickedFile);
          if (isLatestTask()) {
            self.fileName = pickedFile.name;
            self.table = table;
            self.mapping = matchHeaders(
              table.columns.map(({header}) => header),
            );
            yield self.checkRows();
          }
        } catch (error) {
          if (isLatestTask()) {
            self.resetImport();
            self.fileError =
              error instanceof CsvFileError
                ? error
                : new CsvFileError('unreadable');
          }
        }
      }),

      /** Imports the column at `columnIndex` as `field`, or ignores it when that is null. */
      mapColumn(columnIndex, field) {
        self.mapping = self.mapping.map((currentField, index) =>
          index === columnIndex ? field : currentField,
        );
        return self.checkRows();
      },

      setDefaultPrefecture(prefectureCode) {
        self.defaultPrefectureCode = prefectureCode;
        return self.checkRows();
      },

      /** Rebuilds `preview` with the current mapping, default prefecture and clients. */
      checkRows: flow(function* () {
        const isLatestTask = startTask('checking');
        const preview = yield buildPreview(self.table, {
          mapping: self.mapping,
          defaultPrefectureCode: self.defaultPrefectureCode,
          clients: getRoot(self).clients.all,
          onProgress: fraction => isLatestTask() && self.setProgress(fraction),
        });
        if (isLatestTask()) {
          self.preview = preview;
          self.activity = null;
        }
      }),

      /** Writes those of `rows` that have not become duplicates since the preview. */
      writeNewRows: createExclusiveFlow(self, function* (rows) {
        const knownKeys = new Set(
          getRoot(self).clients.all.map(buildDuplicateKey),
        );
        const batches = chunk(
          rows.filter(row => !knownKeys.has(buildDuplicateKey(row.fields))),
          ROWS_PER_TRANSACTION,
        );
        for (const [index, batch] of batches.entries()) {
          // Lets the progress bar render.
          yield delay(0);
          yield* writeRows(batch);
          self.progress = (index + 1) / batches.length;
        }
      }),

      /** Adds the new rows. After a failed write, the preview holds those that remain. */
      confirmImport: flow(function* () {
        getRoot(self).subscription.assertCanUse('csvImport');
        if (!self.canConfirm) {
          return;
        }
        startTask('writing');
        self.outcome = null;
        try {
          yield self.writeNewRows(self.preview.new);
          self.outcome = 'completed';
          self.activity = null;
        } catch {
          self.outcome = 'failed';
          yield self.checkRows();
        }
      }),
    };
  });

export default CsvImporter;
