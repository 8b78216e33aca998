import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getElement} from '../../../bazi/elements';
import ElementText from '../../../components/chart/element_text';
import Icon from '../../../components/icon';
import Row from '../../../components/layout/row';
import AppText from '../../../components/text/app_text';
import {useColors} from '../../../components/themed_styles';
import {formatDayRanges} from '../../../readings/trace/phrases';
import {RADII, SPACING} from '../../../theme/metrics';

const MARKER = {width: 60, height: 36};

function DayMarker({part, termDayCount}) {
  const {t} = useTranslation();
  // A term can run past the last day of the table.
  const dayIndex = Math.min(termDayCount, part.lastDay) - part.firstDay;
  const left = `${(100 * (dayIndex + 0.5)) / part.dayCount}%`;
  return (
    <View style={[styles.marker, {left}]}>
      <AppText variant="caption" color="accent" isBold isCompact>
        {t('board.termDay', {dayCount: termDayCount})}
      </AppText>
      <Icon name="chevronDown" size={16} color="accent" />
    </View>
  );
}

function DayRange({part, isActive, isOnlyStem, termDayCount}) {
  const {t} = useTranslation();
  const colors = useColors();
  const lastDay = part.role === 'main' ? '' : part.lastDay;
  const tint = colors[`${getElement(part.stem)}Tint`];
  return (
    <View style={[styles.range, {flex: part.dayCount}]}>
      {isActive && <DayMarker part={part} termDayCount={termDayCount} />}
      <View
        style={[
          styles.bar,
          {backgroundColor: tint, borderColor: isActive ? colors.accent : tint},
        ]}>
        <ElementText characters={part.stem} variant="display" />
      </View>
      <AppText variant="caption" color="textSecondary" align="center" isCompact>
        {isOnlyStem ? t('trace.everyDay') : `${part.firstDay}–${lastDay}`}
      </AppText>
    </View>
  );
}

/** The days that each hidden stem of `pillar` governs, with day `termDayCount` marked. */
export default function DayRangeFigure({pillar, termDayCount}) {
  const {t} = useTranslation();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('board.hiddenStemsLabel', {
        stems: formatDayRanges(t, pillar.hiddenStems),
        activeStem: pillar.activeHiddenStem,
      })}
      gap="xs">
      {pillar.hiddenStems.map(part => (
        <DayRange
          key={part.role}
          part={part}
          isActive={part.stem === pillar.activeHiddenStem}
          isOnlyStem={pillar.hiddenStems.length === 1}
          termDayCount={termDayCount}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  range: {minWidth: 48, gap: SPACING.xs, paddingTop: MARKER.height},
  bar: {
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADII.control,
  },
  marker: {
    ...MARKER,
    position: 'absolute',
    top: 0,
    marginLeft: -MARKER.width / 2,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
