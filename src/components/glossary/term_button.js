import Touchable from '../controls/touchable';

export default function TermButton({termId, ...touchableProps}) {
  return <Touchable {...touchableProps} />;
}
