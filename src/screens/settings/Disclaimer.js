import ScrollPage from '../../components/layout/scroll_page';
import DisclaimerPoints from './disclaimer_points';

export default function Disclaimer() {
  return (
    <ScrollPage>
      <DisclaimerPoints />
    </ScrollPage>
  );
}
