import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BRANCHES, POSITIONS, STEMS} from '../../../bazi/cycle';
import {getPolarity} from '../../../bazi/elements';
import {DAYS_PER_TERM_MONTH, getHiddenStems} from '../../../bazi/hidden_stems';
import {LIFE_STAGES, getLifeStage} from '../../../bazi/life_stages';
import {RELATION_PAIRS} from '../../../bazi/relations';
import {
  BRANCH_POINTS,
  MIN_STRONG_PERCENT,
  NEAR_BALANCED_PERCENTS,
  STEM_POINTS,
} from '../../../bazi/strength';
import {TEN_GODS_BY_GROUP} from '../../../bazi/ten_gods';
import {
  CaptionedTile,
  MISSING_VALUE,
} from '../../../components/chart/character_tile';
import ElementText from '../../../components/chart/element_text';
import Row from '../../../components/layout/row';
import AppText from '../../../components/text/app_text';
import {joinParts} from '../../../locales/formatters';
import {MEDIUM_LEVEL_PERCENTS} from '../../../readings/chart_facts';
import {Paragraph} from './help_card';
import HelpTable from './help_table';

const HIDDEN_STEM_ROLES = ['residual', 'middle', 'main'];

function buildCharacterCell(character, note) {
  return {
    label: note ? `${character} ${note}` : character,
    content: (
      <View style={styles.character}>
        <CaptionedTile character={character} size={28} />
        {note && (
          <AppText variant="caption" isCompact>
            {note}
          </AppText>
        )}
      </View>
    ),
  };
}

function buildPairsCell(pairs) {
  return {
    label: pairs.join(' '),
    content: (
      <Row canWrap>
        {pairs.map(pair => (
          <ElementText key={pair} characters={pair} variant="body" />
        ))}
      </Row>
    ),
  };
}

export function HiddenStemsHelp({method: {hiddenStemTable}}) {
  const {t} = useTranslation();
  const isMainOnly = hiddenStemTable === 'mainOnly';
  const roles = isMainOnly ? ['main'] : HIDDEN_STEM_ROLES;

  function buildRoleCell(branch, role) {
    const part = getHiddenStems(branch, hiddenStemTable).find(
      hiddenStem => hiddenStem.role === role,
    );
    if (!part) {
      return MISSING_VALUE;
    }
    const {stem, firstDay, lastDay} = part;
    if (isMainOnly) {
      return buildCharacterCell(stem);
    }
    const rangeKey = role === 'main' ? 'openDayRange' : 'dayRange';
    return buildCharacterCell(
      stem,
      t(`help.hiddenStems.${rangeKey}`, {firstDay, lastDay}),
    );
  }

  return (
    <>
      <Paragraph>
        {t(`method.settings.hiddenStemTable.${hiddenStemTable}.description`)}
      </Paragraph>
      <HelpTable
        isCentered
        headers={[
          t('board.rows.branch'),
          ...roles.map(role => t(`terms.hiddenStemRole.${role}`)),
        ]}
        columnWeights={[3, ...roles.map(() => 4)]}
        rows={BRANCHES.map(branch => [
          buildCharacterCell(branch),
          ...roles.map(role => buildRoleCell(branch, role)),
        ])}
      />
      <Paragraph>
        {t(
          isMainOnly
            ? 'help.hiddenStems.mainOnlyUsage'
            : 'help.hiddenStems.usage',
        )}
      </Paragraph>
    </>
  );
}

export function TenGodsHelp() {
  const {t} = useTranslation();
  return (
    <>
      <Paragraph>{t('help.tenGods.rule')}</Paragraph>
      <HelpTable
        headers={[
          t('help.columns.element'),
          t('help.columns.samePolarity'),
          t('help.columns.oppositePolarity'),
        ]}
        columnWeights={[4, 3, 3]}
        rows={Object.entries(TEN_GODS_BY_GROUP).map(([group, tenGods]) => [
          t(`help.tenGods.groups.${group}`),
          ...tenGods.map(tenGod => t(`terms.tenGod.${tenGod}`)),
        ])}
      />
      <Paragraph>{t('help.tenGods.voidBranches')}</Paragraph>
    </>
  );
}

export function StrengthHelp() {
  const {t} = useTranslation();
  return (
    <>
      <Paragraph>
        {t('help.strength.weights', {dayCount: DAYS_PER_TERM_MONTH})}
      </Paragraph>
      <HelpTable
        isCentered
        headers={[
          t('help.columns.pillar'),
          t('board.rows.stem'),
          t('board.rows.branch'),
        ]}
        columnWeights={[1, 1, 1]}
        rows={POSITIONS.map(position => [
          t(`terms.position.${position}`),
          String(STEM_POINTS),
          String(BRANCH_POINTS[position]),
        ])}
      />
      <Paragraph>
        {t('help.strength.thresholds', {
          strongPercent: MIN_STRONG_PERCENT,
          minPercent: NEAR_BALANCED_PERCENTS.min,
          maxPercent: NEAR_BALANCED_PERCENTS.max,
        })}
      </Paragraph>
      <Paragraph>{t('help.strength.favorable')}</Paragraph>
      <Paragraph>
        {t('help.strength.levels', {
          minPercent: MEDIUM_LEVEL_PERCENTS.min,
          maxPercent: MEDIUM_LEVEL_PERCENTS.max,
        })}
      </Paragraph>
    </>
  );
}

export function LifeStagesHelp() {
  const {t} = useTranslation();
  const stageNames = LIFE_STAGES.map(stage => t(`terms.lifeStage.${stage}`));
  return (
    <>
      <Paragraph>
        {t('help.lifeStages.rule', {stages: joinParts(t, stageNames)})}
      </Paragraph>
      <HelpTable
        isCentered
        headers={[
          t('terms.dayMaster'),
          t('terms.lifeStage.birth'),
          t('help.columns.direction'),
        ]}
        columnWeights={[1, 1, 1]}
        rows={STEMS.map(stem => [
          buildCharacterCell(stem),
          buildCharacterCell(
            BRANCHES.find(branch => getLifeStage(stem, branch) === 'birth'),
          ),
          t(`help.lifeStages.directions.${getPolarity(stem)}`),
        ])}
      />
    </>
  );
}

export function RelationsHelp() {
  const {t} = useTranslation();
  return (
    <>
      <HelpTable
        headers={[t('help.columns.relation'), t('help.columns.pairs')]}
        columnWeights={[2, 3]}
        rows={Object.entries(RELATION_PAIRS).map(([type, pairs]) => [
          t(`terms.relation.${type}`),
          buildPairsCell(pairs),
        ])}
      />
      <Paragraph>{t('help.relations.rule')}</Paragraph>
    </>
  );
}

const styles = StyleSheet.create({character: {alignItems: 'center', gap: 2}});
