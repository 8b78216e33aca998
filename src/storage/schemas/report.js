import * as v from 'valibot';
import {TOPIC_IDS} from '../../readings/topics';
import {
  UuidSchema,
  createOptionalSchema,
  createRequiredTextSchema,
  createTextSchema,
} from './fields';

export const MAX_MESSAGE_LENGTH = 5000;
export const MAX_TOPIC_HEADLINE_LENGTH = 100;
export const MAX_TOPIC_BODY_LENGTH = 5000;

export const ReportMessageSchema = v.object({
  clientId: UuidSchema,
  body: createRequiredTextSchema(MAX_MESSAGE_LENGTH),
});

/** Saving a blank message removes it. */
export const MessageFieldsSchema = v.object({
  body: createTextSchema(MAX_MESSAGE_LENGTH),
});

export const TopicFieldsSchema = v.object({
  headline: createRequiredTextSchema(MAX_TOPIC_HEADLINE_LENGTH),
  body: createRequiredTextSchema(MAX_TOPIC_BODY_LENGTH),
});

/** A null `headline` or `body` stands for the original text. */
export const TopicEditSchema = v.object({
  clientId: UuidSchema,
  topicId: v.picklist(TOPIC_IDS),
  isOmitted: v.boolean(),
  headline: createOptionalSchema(TopicFieldsSchema.entries.headline),
  body: createOptionalSchema(TopicFieldsSchema.entries.body),
  // The hashChart of the chart that the edit was made for.
  chartHash: UuidSchema,
});
