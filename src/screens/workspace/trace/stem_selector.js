import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {CaptionedTile} from '../../../components/chart/character_tile';
import Touchable from '../../../components/controls/touchable';
import Icon from '../../../components/icon';
import Row from '../../../components/layout/row';
import AppText from '../../../components/text/app_text';
import {joinParts} from '../../../locales/formatters';
import {listTraceableStems} from '../../../readings/trace/steps';
import {MIN_TARGET_SIZE, SPACING} from '../../../theme/metrics';

function StemOption({part: {role, stem}, trace, onPress}) {
  const {t} = useTranslation();
  const isSelected = role === trace.role;
  const isHidden = role !== 'stem';
  const isActive = isHidden && stem === trace.pillar.activeHiddenStem;
  const roleName = isHidden
    ? t(`terms.hiddenStemRole.${role}`)
    : t('board.rows.stem');
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinParts(t, [
        `${roleName} ${stem}`,
        t(`terms.character.${stem}`),
        isActive && t('board.detail.active'),
      ])}
      onPress={onPress}
      style={styles.option}>
      <CaptionedTile
        character={stem}
        size={MIN_TARGET_SIZE}
        isSelected={isSelected}
      />
      <Row gap={null}>
        {isActive && <Icon name="check" size={12} color={color} />}
        <AppText variant="caption" color={color} isBold={isSelected} isCompact>
          {roleName}
        </AppText>
      </Row>
    </Touchable>
  );
}

/** Chooses the visible stem or a hidden stem of the traced pillar. A tick marks the active one. */
export default function StemSelector({trace, onSelectRole}) {
  const {t} = useTranslation();
  return (
    <Row
      role="radiogroup"
      aria-label={t('trace.stemSelector')}
      gap={null}
      justify="center">
      {listTraceableStems(trace.pillar).map(part => (
        <StemOption
          key={part.role}
          part={part}
          trace={trace}
          onPress={() => onSelectRole(part.role)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    width: 72,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.xs,
  },
});
