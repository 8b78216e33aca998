import {clamp} from 'es-toolkit/math/clamp';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import * as v from 'valibot';
import {rowStyles} from '../../../components/cells/row_styles';
import AppTextInput from '../../../components/controls/app_text_input';
import Button from '../../../components/controls/button';
import IconButton from '../../../components/controls/icon_button';
import {FieldRow} from '../../../components/forms/field_frame';
import {CardList} from '../../../components/layout/card';
import Row from '../../../components/layout/row';
import Banner from '../../../components/status/banner';
import AppText from '../../../components/text/app_text';
import {createThemedStyles} from '../../../components/themed_styles';
import {
  MAX_STROKES,
  MIN_STROKES,
  StrokesTextSchema,
} from '../../../storage/schemas/name';
import {RADII, SPACING} from '../../../theme/metrics';
import {COMPACT_MAX_FONT_SCALE, TEXT_VARIANTS} from '../../../theme/typography';
import {NameGlyph} from './character_card';

function describeDefault(t, {isRepetition, defaultStrokes, offeredStrokes}) {
  if (isRepetition) {
    return t('name.editor.repetition');
  }
  if (defaultStrokes !== null) {
    return t('name.editor.dictionary', {count: defaultStrokes});
  }
  return offeredStrokes === null
    ? t('name.editor.unlisted')
    : t('name.editor.customary', {count: offeredStrokes});
}

/** Edits the count of `character`. `onSave` receives the count; on Reset, the default count. */
export default function StrokeEditor({character, form, onSave}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const initialStrokes = character.strokes ?? character.offeredStrokes;
  const [text, setText] = useState(String(initialStrokes ?? ''));
  // The input is uncontrolled, so a step remounts it with the new text.
  const [inputKey, setInputKey] = useState(0);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const parsed = v.safeParse(StrokesTextSchema, text);
  const strokes = parsed.success ? parsed.output : null;

  function stepStrokes(step) {
    setText(
      String(
        clamp(
          (strokes ?? initialStrokes ?? 0) + step,
          MIN_STROKES,
          MAX_STROKES,
        ),
      ),
    );
    setInputKey(inputKey + 1);
  }

  function submitStrokes() {
    setIsSubmitted(true);
    if (strokes !== null) {
      onSave(strokes);
    }
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      <Row gap="lg">
        <NameGlyph char={character.char} />
        <View style={rowStyles.fill}>
          <AppText>{describeDefault(t, character)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`name.editor.scope.${form}`)}
          </AppText>
        </View>
      </Row>
      <CardList>
        <FieldRow label={t('name.editor.label')}>
          <Row style={styles.stepper}>
            <IconButton
              icon="minus"
              label={t('name.editor.decrease')}
              disabled={strokes === MIN_STROKES}
              onPress={() => stepStrokes(-1)}
            />
            <AppTextInput
              key={inputKey}
              label={t('name.editor.label')}
              initialText={text}
              inputMode="numeric"
              selectTextOnFocus
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              onChangeText={setText}
              onSubmitEditing={submitStrokes}
              style={styles.input}
            />
            <IconButton
              icon="add"
              label={t('name.editor.increase')}
              disabled={strokes === MAX_STROKES}
              onPress={() => stepStrokes(1)}
            />
          </Row>
        </FieldRow>
      </CardList>
      {isSubmitted && strokes === null && (
        <Banner
          tone="error"
          message={t('name.editor.invalid', {
            min: MIN_STROKES,
            max: MAX_STROKES,
          })}
        />
      )}
      <Row gap="md" canWrap>
        {character.isOverridden && (
          <Button
            variant="secondary"
            label={t('name.editor.reset')}
            onPress={() => onSave(character.defaultStrokes)}
            style={styles.button}
          />
        )}
        <Button
          label={t('common.save')}
          onPress={submitStrokes}
          style={styles.button}
        />
      </Row>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {gap: SPACING.md, padding: SPACING.lg, paddingTop: 0},
  stepper: {paddingVertical: SPACING.sm},
  input: {
    width: 64,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
    fontSize: TEXT_VARIANTS.title.fontSize,
    textAlign: 'center',
  },
  button: {flexGrow: 1},
}));
