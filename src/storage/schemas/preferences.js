import * as v from 'valibot';
import {LANGUAGES} from '../../locales/languages';
import {CLIENT_SORT_ORDERS} from '../../utils/client_order';
import {createOptionalSchema} from './fields';

export const PreferencesSchema = v.object({
  languageOverride: createOptionalSchema(v.picklist(LANGUAGES)),
  clientSortOrder: v.picklist(CLIENT_SORT_ORDERS),
  hasAcceptedDisclaimer: v.boolean(),
});
