import {flow, getEnv, getParent, getRoot, types} from 'mobx-state-tree';
import * as v from 'valibot';
import {listMissingCharacters} from '../../name_analysis/analysis';
import {findOverride, listNameCharacters} from '../../name_analysis/characters';
import {
  MAX_STROKES,
  MIN_STROKES,
  NAME_FORMS,
  StrokesSchema,
} from '../../storage/schemas/name';

/** One client's stroke overrides and chosen character form: the stored inputs of analyzeName. */
const NameAnalysis = types
  .model('NameAnalysis', {
    chosenForm: types.maybeNull(types.enumeration(NAME_FORMS)),
  })
  .volatile(() => ({overrides: []}))
  .actions(self => {
    const {database, createUuid} = getEnv(self);

    function assertCanEdit() {
      getRoot(self).subscription.assertCanUse('name');
    }

    function omitOverride(overrideId) {
      return self.overrides.filter(({id}) => id !== overrideId);
    }

    return {
      load: flow(function* () {
        const {clientId} = getParent(self);
        self.overrides = yield database.readRecords('nameOverride', clientId);
        const formRecord = yield database.readRecord('nameForm', {clientId});
        self.chosenForm = formRecord?.form ?? null;
      }),

      unload() {
        self.overrides = [];
        self.chosenForm = null;
      },

      selectForm(form) {
        assertCanEdit();
        self.chosenForm = form;
        database.autosaveRecord('nameForm', {
          clientId: getParent(self).clientId,
          form,
        });
      },

      setStrokes(char, form, strokes) {
        assertCanEdit();
        if (!v.is(StrokesSchema, strokes)) {
          throw new RangeError(
            `strokes must be an integer from ${MIN_STROKES} to ${MAX_STROKES}, got ${strokes}`,
          );
        }
        const override = {
          id: findOverride(self.overrides, char, form)?.id ?? createUuid(),
          clientId: getParent(self).clientId,
          char,
          form,
          strokes,
        };
        self.overrides = [...omitOverride(override.id), override];
        database.autosaveRecord('nameOverride', override);
      },

      resetStrokes(char, form) {
        assertCanEdit();
        const override = findOverride(self.overrides, char, form);
        if (override) {
          self.overrides = omitOverride(override.id);
          database.autosaveRemoval('nameOverride', override);
        }
      },

      /** Covers both forms, so that switching the form does not bring the same offers back. */
      acceptOfferedStrokes() {
        for (const form of NAME_FORMS) {
          const characters = listNameCharacters(
            getParent(self).client,
            self.overrides,
            form,
          );
          const missingCharacters = listMissingCharacters(characters);
          for (const {char, offeredStrokes} of missingCharacters) {
            if (offeredStrokes !== null) {
              self.setStrokes(char, form, offeredStrokes);
            }
          }
        }
      },
    };
  });

export default NameAnalysis;
