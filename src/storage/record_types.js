import {ChartCacheSchema} from './schemas/chart_cache';
import {ClientSchema} from './schemas/client';
import {DrillStatSchema} from './schemas/drill_stat';
import {EntitlementSchema} from './schemas/entitlement';
import {HistoryEntrySchema} from './schemas/history_entry';
import {NameFormSchema, NameOverrideSchema} from './schemas/name';
import {NoteSchema} from './schemas/note';
import {PreferencesSchema} from './schemas/preferences';
import {ReportMessageSchema, TopicEditSchema} from './schemas/report';
import {SettingsSchema} from './schemas/settings';

/**
 * Every kind of stored record.
 *
 * - `scope`: 'database' for user data, 'client' for user data that is deleted with its client,
 *   'device' for state of this installation.
 * - `idField`: the field that identifies a record. Without it, the scope holds one record.
 * - `isDerived`: the record can be recomputed, so losing it is harmless.
 */
export const RECORD_TYPES = {
  client: {schema: ClientSchema, scope: 'database', idField: 'id'},
  note: {schema: NoteSchema, scope: 'client', idField: 'id'},
  historyEntry: {schema: HistoryEntrySchema, scope: 'client', idField: 'id'},
  nameOverride: {schema: NameOverrideSchema, scope: 'client', idField: 'id'},
  nameForm: {schema: NameFormSchema, scope: 'client'},
  reportMessage: {schema: ReportMessageSchema, scope: 'client'},
  topicEdit: {schema: TopicEditSchema, scope: 'client', idField: 'topicId'},
  drillStat: {schema: DrillStatSchema, scope: 'database', idField: 'date'},
  settings: {schema: SettingsSchema, scope: 'database'},
  chartCache: {schema: ChartCacheSchema, scope: 'client', isDerived: true},
  entitlement: {schema: EntitlementSchema, scope: 'device'},
  preferences: {schema: PreferencesSchema, scope: 'device'},
};

export const CLIENT_SCOPED_TYPES = Object.keys(RECORD_TYPES).filter(
  type => RECORD_TYPES[type].scope === 'client',
);
