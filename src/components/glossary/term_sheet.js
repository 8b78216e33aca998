import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {joinParts} from '../../locales/formatters';
import {getGlossaryEntry, listRelatedEntries} from '../../locales/glossary';
import {joinCharacterGroups} from '../../readings/line_breaks';
import {SPACING} from '../../theme/metrics';
import {useLanguage} from '../app_context';
import useChangeAnnouncement from '../hooks/use_change_announcement';
import Card from '../layout/card';
import Row from '../layout/row';
import Section from '../layout/section';
import Sheet from '../sheets/sheet';
import AppText from '../text/app_text';
import Badge from '../text/badge';
import GlossaryChip from './glossary_chip';
import TermReading from './term_reading';
import TermTile from './term_tile';

export const TERM_SHEET_ID = 'glossaryTerm';

/** The glossary entry `payload.termId`. Related terms open in the same sheet, with a way back. */
export default function TermSheet({payload}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const sheetRef = useRef(null);
  const [termIdStack, setTermIdStack] = useState([payload.termId]);
  const entry = getGlossaryEntry(language, termIdStack.at(-1));
  const popTerm = () => setTermIdStack(termIdStack.slice(0, -1));
  useChangeAnnouncement(entry.term);

  return (
    <Sheet
      ref={sheetRef}
      title={entry.term}
      onBack={termIdStack.length > 1 ? popTerm : undefined}>
      {/* The key resets the scroll offset for each entry. */}
      <ScrollView
        key={entry.id}
        style={styles.viewport}
        contentContainerStyle={styles.content}>
        <Card>
          <Row gap="md">
            <TermTile termId={entry.id} size={48} />
            <View style={styles.reading}>
              <TermReading entry={entry} variant="body" />
            </View>
            <Badge label={t(`learn.categories.${entry.category}`)} />
          </Row>
          <AppText variant="reading">{joinCharacterGroups(entry.body)}</AppText>
          {entry.aliases.length > 0 && (
            <AppText variant="footnote" color="textSecondary">
              {t('learn.aliases', {aliases: joinParts(t, entry.aliases)})}
            </AppText>
          )}
        </Card>
        <Section title={t('learn.related')}>
          <Row gap={null} canWrap style={styles.links}>
            {listRelatedEntries(language, entry.id).map(({id, term}) => (
              <GlossaryChip
                key={id}
                label={term}
                onPress={() => setTermIdStack([...termIdStack, id])}
              />
            ))}
          </Row>
        </Section>
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // A constant height keeps the header's buttons still from one entry to the next.
  viewport: {height: 420, flexShrink: 1},
  content: {gap: SPACING.lg, padding: SPACING.lg, paddingTop: 0},
  reading: {flex: 1},
  links: {columnGap: SPACING.sm},
});
