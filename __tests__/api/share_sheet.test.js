import {Platform} from 'react-native';
import Share from 'react-native-share';
import ShareSheet from '../../src/api/ShareSheet';

jest.mock('react-native-share', () => ({
  open: jest.fn(async () => ({success: true})),
}));

const FILE = {path: '/cache/鑑定 1.pdf', mimeType: 'application/pdf'};

it('passes a percent-encoded file URL', async () => {
  await new ShareSheet().shareFile(FILE);

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/%E9%91%91%E5%AE%9A%201.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

it.each([
  ['ios', true, 'completed'],
  ['ios', false, 'cancelled'],
  ['android', true, 'unknown'],
  ['android', false, 'unknown'],
])('on %s reports success %s as %s', async (platform, success, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  Share.open.mockResolvedValue({success});

  expect(await new ShareSheet().shareFile(FILE)).toBe(expected);
});
