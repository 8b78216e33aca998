import LinkRow from './link_row';

/** One option of a single choice, with a check mark when `isSelected`. */
export default function ChoiceRow({isSelected, ...rowProps}) {
  return (
    <LinkRow
      role="radio"
      aria-checked={isSelected}
      trailingIcon={isSelected ? 'check' : null}
      {...rowProps}
    />
  );
}
