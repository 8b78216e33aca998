import {render, screen} from '@testing-library/react-native';
import App from '../../src/screens/App';
import {
  advanceAppTime,
  enterText,
  openClient,
  pressButton,
} from '../support/app';
import {buildClient} from '../support/builders';
import {nativeComponents} from '../support/native_components';
import {createTestServices, storeRecords} from '../support/services';

it('keeps an unsaved note when the app remounts in the same process', async () => {
  const services = createTestServices();
  const app = <App services={services} nativeComponents={nativeComponents} />;
  await storeRecords(services.storage, {client: [buildClient()]});
  render(app);
  await advanceAppTime();
  await pressButton('I understand');
  await openClient('沢田', 'Notes');
  services.storage.fault = 'full';
  await enterText("Today's note", 'メモ');

  screen.unmount();
  render(app);
  await advanceAppTime();
  await openClient('沢田', 'Notes');

  expect(screen.getByDisplayValue('メモ')).toBeOnTheScreen();
});
