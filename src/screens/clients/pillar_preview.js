import {observer} from 'mobx-react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import * as v from 'valibot';
import {DISPLAY_POSITIONS} from '../../bazi/cycle';
import {useStore} from '../../components/app_context';
import {MISSING_VALUE} from '../../components/chart/character_tile';
import ElementText from '../../components/chart/element_text';
import Card from '../../components/layout/card';
import AppText from '../../components/text/app_text';
import {BirthFieldsSchema} from '../../storage/schemas/client';
import {SPACING} from '../../theme/metrics';
import {toClientFields} from './client_form';

/** The pillars of the birth that the client editor holds now. */
export default observer(function PillarPreview() {
  const {t} = useTranslation();
  const store = useStore();
  const fields = toClientFields(useWatch());

  if (!v.is(BirthFieldsSchema, fields)) {
    return (
      <Card>
        <AppText variant="footnote" color="textSecondary">
          {t('clients.preview.incomplete')}
        </AppText>
      </Card>
    );
  }

  const {pillars} = store.calculateClientChart(fields);
  return (
    <Card accessible style={styles.card}>
      <AppText
        variant="caption"
        color="textSecondary"
        isCompact
        style={styles.title}>
        {t('clients.preview.title')}
      </AppText>
      {DISPLAY_POSITIONS.map(position => (
        <View key={position} style={styles.pillar}>
          <AppText variant="caption" color="textSecondary" isCompact>
            {t(`terms.position.${position}`)}
          </AppText>
          {pillars[position] ? (
            <ElementText
              characters={pillars[position].stem + pillars[position].branch}
            />
          ) : (
            <AppText variant="title" color="textSecondary" isCompact>
              {MISSING_VALUE}
            </AppText>
          )}
        </View>
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  title: {flexShrink: 1},
  pillar: {flexGrow: 1, minWidth: 40, alignItems: 'center'},
});
