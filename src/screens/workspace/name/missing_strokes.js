import {partition} from 'es-toolkit/array/partition';
import {useTranslation} from 'react-i18next';
import Button from '../../../components/controls/button';
import useClientActions from '../../../components/hooks/use_client_actions';
import Card from '../../../components/layout/card';
import Row from '../../../components/layout/row';
import SectionHeading from '../../../components/layout/section_heading';
import AppText from '../../../components/text/app_text';
import Badge from '../../../components/text/badge';

/** Says why there are no results. `characters` are the missingCharacters of analyzeName. */
export default function MissingStrokes({
  client,
  characters,
  onAcceptOffers,
  onEditCharacter,
}) {
  const {t} = useTranslation();
  const {editClient} = useClientActions();
  const [offeredCharacters, unlistedCharacters] = partition(
    characters,
    ({offeredStrokes}) => offeredStrokes !== null,
  );

  if (characters.length === 0) {
    return (
      <Card>
        <SectionHeading title={t('name.uncountable.title')} />
        <AppText color="textSecondary">{t('name.uncountable.message')}</AppText>
        <Button label={t('clients.edit')} onPress={() => editClient(client)} />
      </Card>
    );
  }
  return (
    <Card>
      <SectionHeading title={t('name.missing.title')} />
      <AppText color="textSecondary">{t('name.missing.message')}</AppText>
      {offeredCharacters.length > 0 && (
        <>
          <Row canWrap>
            {offeredCharacters.map(({char, offeredStrokes}) => (
              <Badge
                key={char}
                label={`${char} ${t('name.strokes', {count: offeredStrokes})}`}
              />
            ))}
          </Row>
          <Button
            label={t('name.missing.acceptOffers')}
            onPress={onAcceptOffers}
          />
        </>
      )}
      {unlistedCharacters.length > 0 && (
        <Button
          variant="secondary"
          label={t('name.missing.enterStrokes', {
            char: unlistedCharacters[0].char,
          })}
          onPress={() => onEditCharacter(unlistedCharacters[0])}
        />
      )}
    </Card>
  );
}
