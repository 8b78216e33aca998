import {getElement} from '../../bazi/elements';
import CharacterTile from '../chart/character_tile';

/** The tile of a `termId` that names a stem or branch, such as 'stem.甲'. Others have none. */
export default function TermTile({termId, size}) {
  const [, character] = termId.split('.');
  return getElement(character) ? (
    <CharacterTile character={character} size={size} />
  ) : null;
}
