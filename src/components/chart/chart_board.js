import {clamp} from 'es-toolkit/math/clamp';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DISPLAY_POSITIONS} from '../../bazi/cycle';
import {MIN_TARGET_SIZE, SPACING} from '../../theme/metrics';
import TermButton from '../glossary/term_button';
import Card from '../layout/card';
import {ScreenWidthContext} from '../layout/use_page_padding';
import AppText from '../text/app_text';
import {
  HiddenStemsCell,
  LifeStageCell,
  PillarCell,
  TenGodCell,
  TermCell,
  VoidCell,
} from './board_cells';
import {MISSING_VALUE} from './character_tile';

const TILE_SIZE = {min: 48, max: 72, screenWidthRatio: 0.15};

/** Each of `rowNames` is both a key of `board.rows` and a glossary id. */
function BoardRow({rowNames = [], renderCell}) {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        {rowNames.map(rowName => (
          <TermButton key={rowName} termId={rowName} style={styles.label}>
            <AppText
              variant="caption"
              color="textSecondary"
              allowFontScaling={false}>
              {t(`board.rows.${rowName}`)}
            </AppText>
          </TermButton>
        ))}
      </View>
      {DISPLAY_POSITIONS.map(position => (
        <View key={position} style={styles.cell}>
          {renderCell(position)}
        </View>
      ))}
    </View>
  );
}

/** The four pillars of `chart`. While a pillar is expanded, the rows under the tiles make room. */
export default function ChartBoard({chart, expandedPosition, onPressPillar}) {
  const {t} = useTranslation();
  const screenWidth = useContext(ScreenWidthContext);
  const tileSize = Math.round(
    clamp(
      screenWidth * TILE_SIZE.screenWidthRatio,
      TILE_SIZE.min,
      TILE_SIZE.max,
    ),
  );
  const {pillars} = chart;
  const hasVoidPillar = DISPLAY_POSITIONS.some(
    position => pillars[position]?.isVoid,
  );

  const renderPillarRow = (rowName, renderPillar) => (
    <BoardRow
      rowNames={[rowName]}
      renderCell={position =>
        pillars[position] ? (
          renderPillar(pillars[position])
        ) : (
          <AppText variant="caption" color="textSecondary">
            {MISSING_VALUE}
          </AppText>
        )
      }
    />
  );

  return (
    <Card style={styles.card}>
      <BoardRow
        renderCell={position => (
          <TermCell termId={`pillar.${position}`}>
            <AppText variant="caption" color="textSecondary" isCompact>
              {t(`terms.position.${position}`)}
            </AppText>
          </TermCell>
        )}
      />
      {renderPillarRow('tenGod', pillar => (
        <TenGodCell tenGod={pillar.stemTenGod} />
      ))}
      <BoardRow
        rowNames={['stem', 'branch']}
        renderCell={position => (
          <PillarCell
            pillar={pillars[position]}
            tileSize={tileSize}
            isExpanded={position === expandedPosition}
            onPress={() => onPressPillar(position)}
          />
        )}
      />
      {!expandedPosition && (
        <>
          {renderPillarRow('hiddenStems', pillar => (
            <HiddenStemsCell pillar={pillar} tileSize={tileSize} />
          ))}
          {renderPillarRow('tenGod', pillar => (
            <TenGodCell tenGod={pillar.branchTenGod} />
          ))}
          {renderPillarRow('lifeStage', pillar => (
            <LifeStageCell pillar={pillar} />
          ))}
          {hasVoidPillar && (
            <BoardRow
              renderCell={position => pillars[position]?.isVoid && <VoidCell />}
            />
          )}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingTop: 0,
    paddingBottom: SPACING.xs,
  },
  row: {flexDirection: 'row', minHeight: MIN_TARGET_SIZE},
  labels: {width: 46},
  label: {flexGrow: 1, justifyContent: 'center'},
  cell: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
