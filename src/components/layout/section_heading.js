import AppText from '../text/app_text';
import Row from './row';

/** A serif heading with an optional `note` or controls (`children`) at its end. */
export default function SectionHeading({title, note, children}) {
  return (
    <Row justify="space-between" gap="xs" canWrap>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      {note && (
        <AppText variant="caption" color="textSecondary">
          {note}
        </AppText>
      )}
      {children}
    </Row>
  );
}
