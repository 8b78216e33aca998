import {clamp} from 'es-toolkit/math/clamp';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DISPLAY_POSITIONS} from '../../bazi/cycle';
import {TWIN_BOARD_LAYOUT, buildTwinBoards} from '../../diagrams/twin_boards';
import {joinParts} from '../../locales/formatters';
import {formatNamedCharacter} from '../../readings/chart_pair';
import {describeStemRole} from '../../readings/stem_role';
import {SPACING} from '../../theme/metrics';
import {TEXT_VARIANTS} from '../../theme/typography';
import {useLanguage} from '../app_context';
import {CaptionedTile} from '../chart/character_tile';
import Card from '../layout/card';
import Row from '../layout/row';
import usePagePadding, {ScreenWidthContext} from '../layout/use_page_padding';
import AppText from '../text/app_text';
import RelationLines from './relation_lines';

const {tileSize, tileGap, pillarGap} = TWIN_BOARD_LAYOUT;
const LABEL_WIDTH = 50;
const BOARD_WIDTH = LABEL_WIDTH + SPACING.sm + tileSize;
const LINE_AREA_WIDTH = {min: 48, max: 280};
const CAPTION_HEIGHT = SPACING.xs + TEXT_VARIANTS.micro.lineHeight;

/** Returns the geometry of `relations` for the current screen width and language. */
export function useTwinBoardDiagram(relations) {
  const screenWidth = useContext(ScreenWidthContext);
  const {paddingHorizontal} = usePagePadding();
  const language = useLanguage();
  const availableWidth =
    screenWidth - 2 * (paddingHorizontal + SPACING.sm + BOARD_WIDTH);
  return buildTwinBoards(
    relations,
    clamp(availableWidth, LINE_AREA_WIDTH.min, LINE_AREA_WIDTH.max),
    language === 'en' ? CAPTION_HEIGHT : 0,
  );
}

function BoardPillar({name, position, pillar, height, isMirrored}) {
  const {t} = useTranslation();
  const hasCaptions = useLanguage() === 'en';
  const characters = pillar ? [pillar.stem, pillar.branch] : [null, null];
  const stemRole = pillar
    ? describeStemRole(t, pillar)
    : t('clients.unknownTime');
  const textProps = {
    align: isMirrored ? 'left' : 'right',
    allowFontScaling: false,
  };
  return (
    <View
      accessible
      role="img"
      aria-label={joinParts(t, [
        name,
        t(`terms.pillar.${position}`),
        ...characters.map(
          character => character && formatNamedCharacter(t, character),
        ),
        stemRole,
      ])}
      style={[styles.pillar, isMirrored && styles.mirrored, {height}]}>
      <View style={[styles.label, !hasCaptions && styles.centered]}>
        <AppText variant="caption" color="textSecondary" {...textProps}>
          {t(`terms.position.${position}`)}
        </AppText>
        <AppText
          variant={hasCaptions ? 'micro' : 'footnote'}
          isBold
          {...textProps}>
          {stemRole}
        </AppText>
      </View>
      <View style={styles.tiles}>
        {characters.map((character, index) => (
          <CaptionedTile key={index} character={character} size={tileSize} />
        ))}
      </View>
    </View>
  );
}

function BoardNames({names, width}) {
  return (
    <Row justify="space-between" style={{width}}>
      {names.map((name, sideIndex) => (
        <AppText
          key={name}
          isSerif
          isCompact
          numberOfLines={1}
          align="center"
          style={styles.name}>
          {name}
        </AppText>
      ))}
    </Row>
  );
}

/** Two `charts` side by side, joined by the lines of `diagram` from useTwinBoardDiagram. */
export default function TwinBoards({
  charts,
  names,
  showsNames,
  diagram,
  selectedId,
}) {
  const {t} = useTranslation();
  const renderBoard = sideIndex => (
    <View style={styles.board}>
      {DISPLAY_POSITIONS.map(position => (
        <BoardPillar
          key={position}
          name={names[sideIndex]}
          position={position}
          pillar={charts[sideIndex].pillars[position]}
          height={diagram.pillarHeight}
          isMirrored={sideIndex === 1}
        />
      ))}
    </View>
  );
  return (
    <Card testID="twin-boards" style={styles.card}>
      {showsNames && (
        <BoardNames names={names} width={diagram.width + 2 * BOARD_WIDTH} />
      )}
      <View style={styles.boards}>
        {renderBoard(0)}
        <View
          accessible
          role="img"
          aria-label={t('compare.boardsLabel', {
            first: names[0],
            second: names[1],
            count: diagram.lines.length,
          })}>
          <RelationLines diagram={diagram} selectedId={selectedId} />
        </View>
        {renderBoard(1)}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: SPACING.sm, paddingHorizontal: 0},
  name: {width: BOARD_WIDTH},
  boards: {flexDirection: 'row'},
  board: {gap: pillarGap},
  pillar: {flexDirection: 'row', gap: SPACING.sm},
  mirrored: {flexDirection: 'row-reverse'},
  label: {width: LABEL_WIDTH},
  centered: {justifyContent: 'center'},
  // An English caption is wider than its tile, and overhangs it on both sides.
  tiles: {
    width: tileSize + 2 * SPACING.lg,
    marginHorizontal: -SPACING.lg,
    gap: tileGap,
  },
});
