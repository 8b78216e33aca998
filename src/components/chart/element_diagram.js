import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Text as SvgText} from 'react-native-svg';
import {ELEMENT_CHARACTERS, getElement} from '../../bazi/elements';
import {getElementGroup} from '../../bazi/ten_gods';
import {buildElementCycle} from '../../diagrams/element_cycle';
import {SPACING} from '../../theme/metrics';
import {SERIF_FONT_FAMILY} from '../../theme/typography';
import Row from '../layout/row';
import AppText from '../text/app_text';
import {useColors} from '../themed_styles';

const DASH_PATTERNS = {generates: undefined, controls: '4 4'};

function Arrow({arrow}) {
  const colors = useColors();
  const color = arrow.isFocused ? colors.accent : colors.textSecondary;
  return (
    <G opacity={arrow.isFocused ? 1 : 0.4}>
      <Path
        d={arrow.linePath}
        stroke={color}
        strokeWidth={arrow.isFocused ? 2 : 1}
        strokeDasharray={DASH_PATTERNS[arrow.type]}
      />
      <Path d={arrow.headPath} fill={color} />
    </G>
  );
}

function ElementNode({node: {element, x, y}, radius, caption, isFocused}) {
  const colors = useColors();
  const textProps = {
    x,
    fill: colors[element],
    fontFamily: SERIF_FONT_FAMILY,
    textAnchor: 'middle',
  };
  return (
    <G>
      <Circle
        cx={x}
        cy={y}
        r={radius}
        fill={colors[`${element}Tint`]}
        stroke={colors.accent}
        strokeWidth={isFocused ? 2 : 0}
      />
      <SvgText {...textProps} y={y + 1} fontSize={22}>
        {ELEMENT_CHARACTERS[element]}
      </SvgText>
      <SvgText {...textProps} y={y + 16} fontSize={10.5}>
        {caption}
      </SvgText>
    </G>
  );
}

function LegendItem({arrowType}) {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <Row gap="xs">
      <Svg width={24} height={2}>
        <Path
          d="M0 1H24"
          stroke={colors.textSecondary}
          strokeDasharray={DASH_PATTERNS[arrowType]}
        />
      </Svg>
      <AppText variant="caption" color="textSecondary">
        {t(`board.diagram.${arrowType}`)}
      </AppText>
    </Row>
  );
}

/** Generation and control among the five elements, with the arrows of `focusElement` marked. */
export default function ElementDiagram({dayMaster, focusElement}) {
  const {t} = useTranslation();
  const {width, height, nodeRadius, nodes, arrows} =
    buildElementCycle(focusElement);
  const getCaption = element =>
    element === getElement(dayMaster)
      ? t('board.diagram.dayMaster')
      : t(`terms.tenGodGroup.${getElementGroup(dayMaster, element)}`);

  return (
    <View
      accessible
      role="img"
      aria-label={t('board.diagram.label')}
      style={styles.diagram}>
      <Svg width="100%" height={height} viewBox={`0 0 ${width} ${height}`}>
        {arrows.map(arrow => (
          <Arrow key={arrow.linePath} arrow={arrow} />
        ))}
        {nodes.map(node => (
          <ElementNode
            key={node.element}
            node={node}
            radius={nodeRadius}
            caption={getCaption(node.element)}
            isFocused={node.element === focusElement}
          />
        ))}
      </Svg>
      <Row gap="lg" justify="center" canWrap>
        <LegendItem arrowType="generates" />
        <LegendItem arrowType="controls" />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({diagram: {gap: SPACING.md}});
