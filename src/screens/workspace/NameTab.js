import {observer} from 'mobx-react';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../components/app_context';
import SegmentedControl from '../../components/controls/segmented_control';
import ScrollPage from '../../components/layout/scroll_page';
import Sheet from '../../components/sheets/sheet';
import AppText from '../../components/text/app_text';
import {analyzeName} from '../../name_analysis/analysis';
import {NAME_FORMS} from '../../storage/schemas/name';
import CharacterCard from './name/character_card';
import MissingStrokes from './name/missing_strokes';
import NameResults from './name/name_results';
import StrokeEditor from './name/stroke_editor';

export default observer(function NameTab({workspace, client, chart}) {
  const {t} = useTranslation();
  const {subscription} = useStore();
  const sheetRef = useRef(null);
  const [editedCharacter, setEditedCharacter] = useState(null);
  const {nameAnalysis} = workspace;
  const {form, characters, missingCharacters, results} = analyzeName(
    client,
    chart,
    nameAnalysis.overrides,
    nameAnalysis.chosenForm,
  );

  function editCharacter(character) {
    setEditedCharacter(character);
    sheetRef.current.show();
  }

  /** The default count, which may be null, needs no override. */
  function saveStrokes(strokes) {
    const {char, defaultStrokes} = editedCharacter;
    if (strokes === defaultStrokes) {
      nameAnalysis.resetStrokes(char, form);
    } else {
      nameAnalysis.setStrokes(char, form, strokes);
    }
    sheetRef.current.hide();
  }

  return (
    <>
      <ScrollPage>
        <SegmentedControl
          label={t('name.formLabel')}
          options={NAME_FORMS.map(value => ({
            value,
            label: t(`name.forms.${value}`),
          }))}
          value={form}
          onChange={nameAnalysis.selectForm}
        />
        <CharacterCard
          characters={characters}
          onEditCharacter={editCharacter}
        />
        {results ? (
          <NameResults results={results} />
        ) : (
          <MissingStrokes
            client={client}
            characters={missingCharacters}
            onAcceptOffers={() => nameAnalysis.acceptOfferedStrokes()}
            onEditCharacter={editCharacter}
          />
        )}
        <AppText variant="caption" color="textSecondary">
          {t('name.method')}
        </AppText>
      </ScrollPage>
      {/* An open sheet would stay above the lock if the subscription lapsed. */}
      {subscription.canUse('name') && (
        <Sheet ref={sheetRef} title={t('name.editor.title')}>
          {editedCharacter && (
            <StrokeEditor
              character={editedCharacter}
              form={form}
              onSave={saveStrokes}
            />
          )}
        </Sheet>
      )}
    </>
  );
});
