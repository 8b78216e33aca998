import SimpleToast from 'react-native-simple-toast';
import Toast from '../../src/api/Toast';

jest.mock('react-native-simple-toast', () => ({SHORT: 2, show: jest.fn()}));

it('shows the message for the short duration', () => {
  new Toast().showMessage('Saved');

  expect(SimpleToast.show).toHaveBeenCalledWith('Saved', 2);
});
