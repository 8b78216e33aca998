import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {RADII, SPACING} from '../../theme/metrics';
import {COMPACT_MAX_FONT_SCALE} from '../../theme/typography';
import Icon from '../icon';
import Row from '../layout/row';
import {createThemedStyles} from '../themed_styles';
import AppTextInput from './app_text_input';
import IconButton from './icon_button';

/** A search box. Setting `query` to '' clears it; other changes to `query` are not shown. */
export default function SearchField({label, query, onChangeQuery, autoFocus}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const inputRef = useRef(null);
  const isEmpty = query === '';

  useEffect(() => {
    if (isEmpty) {
      inputRef.current.clear();
    }
  }, [isEmpty]);

  return (
    <Row style={styles.field}>
      <Icon name="search" size={18} />
      <AppTextInput
        ref={inputRef}
        role="searchbox"
        label={label}
        placeholder={label}
        initialText={query}
        onChangeText={onChangeQuery}
        autoFocus={autoFocus}
        autoCapitalize="none"
        enterKeyHint="search"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.input}
      />
      {!isEmpty && (
        <IconButton
          icon="clear"
          size={18}
          color="textSecondary"
          label={t('common.clearSearch')}
          onPress={() => onChangeQuery('')}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    paddingLeft: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
  input: {flex: 1},
}));
