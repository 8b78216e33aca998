// What Compatibility and Compare share. `t` is the i18next translator.
import {listPillars} from '../bazi/chart';
import {findRelationsBetween} from '../bazi/relations';

/** The types that are shown until the user asks for all six. */
export const PRIMARY_RELATION_TYPES = [
  'stemCombination',
  'branchCombination',
  'clash',
];

function buildRelationId({type, positions, characters}) {
  return [type, ...positions, ...characters].join('-');
}

/**
 * Returns the relations of `types` between `firstChart` and `secondChart`, hour pillar first. Each
 * is `{id, type, positions, characters}`.
 */
export function listPairRelations(
  firstChart,
  secondChart,
  types = PRIMARY_RELATION_TYPES,
) {
  return findRelationsBetween(
    listPillars(firstChart).reverse(),
    listPillars(secondChart).reverse(),
  )
    .filter(({type}) => types.includes(type))
    .map(relation => ({
      id: buildRelationId(relation),
      ...relation,
    }));
}

/** Returns a short name for each of two clients that tells them apart. */
export function formatPairNames(t, firstClient, secondClient) {
  const part = ['familyName', 'givenName'].find(
    field => firstClient[field] !== secondClient[field],
  );
  return [firstClient, secondClient].map((client, index) =>
    part
      ? client[part]
      : t('compare.numberedName', {name: client.familyName, number: index + 1}),
  );
}

/** Formats a stem or branch for running text. In English it gains its name: 壬 (Yang Water). */
export function formatNamedCharacter(t, character) {
  return t('compare.namedCharacter', {
    character,
    name: t(`terms.character.${character}`),
  });
}

/** Returns `relation` as one line. `names` are those of formatPairNames. */
export function describePairRelation(t, {type, positions, characters}, names) {
  const [first, second] = names.map((name, index) =>
    t('compare.relationEnd', {
      name,
      pillar: t(`terms.pillar.${positions[index]}`),
      character: formatNamedCharacter(t, characters[index]),
    }),
  );
  return t('compare.relation', {
    type: t(`terms.relation.${type}`),
    first,
    second,
  });
}

/** Returns a note for each of the two `charts` that has no hour pillar. */
export function describeUnknownHours(t, charts, names) {
  return names
    .filter((name, index) => charts[index].pillars.hour === null)
    .map(name => t('compare.unknownHour', {name}));
}
