// The sections that can hold the practitioner's own words.
import {sortBy} from 'es-toolkit/array/sortBy';
import {formatDate} from '../../../locales/formatters';
import {describeReading} from '../../../readings/reading';
import {readTopics} from '../../../readings/topics';
import {toDeviceDate} from '../../../utils/device_date';
import {isBlank} from '../../../utils/text';
import {buildPassage} from '../blocks';

// Any run of blank lines is one paragraph break, so that no text can produce a blank page.
const PARAGRAPH_BREAK_PATTERN = /\n\s*\n/;

function splitParagraphs(text) {
  return text
    .split(PARAGRAPH_BREAK_PATTERN)
    .filter(paragraph => !isBlank(paragraph))
    .map(paragraph => paragraph.trimEnd());
}

function buildTopicPassage(t, topic, edit) {
  const {title, headline, passages, basisLine} = describeReading(t, topic);
  const editedBody = edit?.body ?? null;
  return buildPassage({
    label: title,
    headline: edit?.headline ?? headline,
    paragraphs: editedBody === null ? passages : splitParagraphs(editedBody),
    basis: basisLine,
  });
}

export function buildTopicBlocks({t, today, chart, topicEdits}) {
  return readTopics(chart, today)
    .filter(({id}) => !topicEdits[id]?.isOmitted)
    .map(topic => buildTopicPassage(t, topic, topicEdits[topic.id]));
}

export function buildNoteBlocks({t, notes}) {
  return sortBy(notes, ['createdAt']).map(({createdAt, body}) =>
    buildPassage({
      label: formatDate(t, toDeviceDate(createdAt)),
      paragraphs: splitParagraphs(body),
    }),
  );
}

export function buildMessageBlocks({message, businessName}) {
  const paragraphs = splitParagraphs(message ?? '');
  return paragraphs.length > 0
    ? [{type: 'letter', paragraphs, signature: businessName}]
    : [];
}
