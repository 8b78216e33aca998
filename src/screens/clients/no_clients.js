import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import CharacterTile from '../../components/chart/character_tile';
import Button from '../../components/controls/button';
import useClientActions from '../../components/hooks/use_client_actions';
import Icon from '../../components/icon';
import Row from '../../components/layout/row';
import EmptyState from '../../components/status/empty_state';
import AppText from '../../components/text/app_text';
import {SPACING} from '../../theme/metrics';

const ILLUSTRATION_PILLARS = ['甲子', '丙寅', '庚午', '戊申'];

function PillarsIllustration() {
  return (
    <View aria-hidden style={styles.illustration}>
      {ILLUSTRATION_PILLARS.map(([stem, branch], index) => (
        <View
          key={stem}
          style={[styles.pillar, index % 2 === 1 && styles.loweredPillar]}>
          <CharacterTile character={stem} size={44} />
          <CharacterTile character={branch} size={44} />
        </View>
      ))}
    </View>
  );
}

export default function NoClients() {
  const {t} = useTranslation();
  const {addClient} = useClientActions();
  return (
    <EmptyState
      illustration={<PillarsIllustration />}
      title={t('clients.empty.title')}
      message={t('clients.empty.message')}>
      <Button
        icon="add"
        label={t('clients.add')}
        onPress={() => addClient()}
        style={styles.button}
      />
      <Row gap="xs">
        <Icon name="lock" size={13} />
        <AppText variant="caption" color="textSecondary" isCompact>
          {t('clients.empty.privacy')}
        </AppText>
      </Row>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  illustration: {flexDirection: 'row', gap: 6, marginBottom: SPACING.md},
  pillar: {gap: SPACING.xs},
  loweredPillar: {marginTop: SPACING.lg},
  button: {marginTop: SPACING.sm},
});
