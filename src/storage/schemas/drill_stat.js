import * as v from 'valibot';
import {DateSchema} from './fields';

const CountSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

export const DrillStatSchema = v.pipe(
  v.object({date: DateSchema, asked: CountSchema, correct: CountSchema}),
  v.check(({asked, correct}) => correct <= asked),
);
