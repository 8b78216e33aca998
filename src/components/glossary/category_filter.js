import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {GLOSSARY_CATEGORIES} from '../../locales/glossary';
import {SPACING} from '../../theme/metrics';
import GlossaryChip from './glossary_chip';

/** Chooses a glossary category. A null `value` is all of them. */
export default function CategoryFilter({value, onChange}) {
  const {t} = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('learn.category')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}>
      {[null, ...GLOSSARY_CATEGORIES].map(category => (
        <GlossaryChip
          key={category ?? 'all'}
          role="radio"
          aria-checked={category === value}
          label={t(`learn.categories.${category ?? 'all'}`)}
          isSelected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The chips scroll through the page margin.
  strip: {marginHorizontal: -SPACING.lg},
  chips: {gap: SPACING.sm, paddingHorizontal: SPACING.lg},
});
