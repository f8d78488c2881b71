import { Linking } from 'react-native';
import { externalMaps } from './externalMaps';

it('asks Apple Maps for walking directions, latitude first and without an exponent', async () => {
  await externalMaps.openWalkingDirections([-9e-7, 51.4779]);

  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://maps.apple.com/?daddr=51.477900,-0.000001&dirflg=w',
  );
});

it('rejects when iOS cannot open the address', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(externalMaps.openWalkingDirections([13.26, 53.55])).rejects.toThrow(
    'Unable to open',
  );
});
