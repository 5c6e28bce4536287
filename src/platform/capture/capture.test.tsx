import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { capturePng } from '.';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test('a card is asked for in the unit of its platform, and comes back as a file address', async () => {
  const ios = Platform.OS === 'ios';
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  captureRef.mockResolvedValue(ios ? '/tmp/card.png' : 'file:///tmp/card.png');
  expect(await capturePng({}, 1080, 1350)).toBe('file:///tmp/card.png');
  expect(captureRef.mock.calls[0][1]).toMatchObject(
    ios ? { width: 360, height: 450 } : { width: 1080, height: 1350 },
  );
});
