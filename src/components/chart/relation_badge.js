import {useTranslation} from 'react-i18next';
import Badge from '../text/badge';

const JOINING_TYPES = ['stemCombination', 'branchCombination', 'halfTrine'];

/** A relation's type with its two characters, such as 干合 丁壬. */
export default function RelationBadge({relation: {type, characters}}) {
  const {t} = useTranslation();
  return (
    <Badge
      label={`${t(`terms.relation.${type}`)} ${characters.join('')}`}
      tone={JOINING_TYPES.includes(type) ? 'accent' : 'neutral'}
    />
  );
}
