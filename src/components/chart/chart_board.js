import {clamp} from 'es-toolkit/math/clamp';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DISPLAY_POSITIONS} from '../../bazi/cycle';
import {SPACING} from '../../theme/metrics';
import Card from '../layout/card';
import {ScreenWidthContext} from '../layout/use_page_padding';
import AppText from '../text/app_text';
import Badge from '../text/badge';
import {
  HiddenStemsCell,
  LifeStageCell,
  PillarCell,
  TenGodCell,
} from './board_cells';
import {MISSING_VALUE} from './character_tile';

const TILE_SIZE = {min: 48, max: 72, screenWidthRatio: 0.15};

function BoardRow({labels = [], renderCell}) {
  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        {labels.map(label => (
          <AppText
            key={label}
            variant="caption"
            color="textSecondary"
            allowFontScaling={false}>
            {label}
          </AppText>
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
      labels={[t(`board.rows.${rowName}`)]}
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
          <AppText variant="caption" color="textSecondary" isCompact>
            {t(`terms.position.${position}`)}
          </AppText>
        )}
      />
      {renderPillarRow('tenGod', pillar => (
        <TenGodCell tenGod={pillar.stemTenGod} />
      ))}
      <BoardRow
        labels={[t('board.rows.stem'), t('board.rows.branch')]}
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
            <HiddenStemsCell pillar={pillar} />
          ))}
          {renderPillarRow('tenGod', pillar => (
            <TenGodCell tenGod={pillar.branchTenGod} />
          ))}
          {renderPillarRow('lifeStage', pillar => (
            <LifeStageCell pillar={pillar} />
          ))}
          {hasVoidPillar && (
            <BoardRow
              renderCell={position =>
                pillars[position]?.isVoid && <Badge label={t('terms.void')} />
              }
            />
          )}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  row: {flexDirection: 'row', minHeight: 26},
  labels: {width: 46, justifyContent: 'space-around'},
  cell: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
