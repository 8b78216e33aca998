import {isJSON} from 'es-toolkit/predicate/isJSON';
import * as v from 'valibot';
import {UuidSchema} from './fields';

export const ChartCacheSchema = v.object({
  clientId: UuidSchema,
  inputsHash: v.string(),
  chartJson: v.custom(isJSON),
});
