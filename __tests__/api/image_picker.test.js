import {launchImageLibrary} from 'react-native-image-picker';
import ImagePicker from '../../src/api/ImagePicker';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

function pickWithResponse(response) {
  launchImageLibrary.mockResolvedValue(response);
  return new ImagePicker().pickImage();
}

it('asks for one scaled-down photo in a compatible format', async () => {
  await pickWithResponse({didCancel: true});

  expect(launchImageLibrary).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    maxWidth: 600,
    maxHeight: 600,
    quality: 0.9,
    assetRepresentationMode: 'compatible',
    includeBase64: true,
  });
});

it('resolves to the base64 of the image', async () => {
  const assets = [{type: 'image/jpg', base64: 'AAAA'}];

  expect(await pickWithResponse({assets})).toBe('AAAA');
});

it('resolves to null on cancel', async () => {
  expect(await pickWithResponse({didCancel: true})).toBeNull();
});

it.each([
  {errorCode: 'permission'},
  {errorCode: 'others'},
  {assets: []},
  {assets: [{uri: 'file:///a.png'}]},
])('rejects for the response %j', async response => {
  await expect(pickWithResponse(response)).rejects.toThrow(
    'returned no image data',
  );
});
