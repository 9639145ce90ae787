import { Linking } from 'react-native';
import { externalLinks } from '../../src/adapters/native/externalLinks';
import { describePlatform } from '../support/describePlatform';

const DESTINATION = { lat: 44.3, lng: -72.1, name: 'Eggs & Honey (North)' };

test('opens a URL', async () => {
  await externalLinks.openUrl('https://api.wayside.example/privacy');

  expect(Linking.openURL).toHaveBeenLastCalledWith('https://api.wayside.example/privacy');
});

test("opens the app's settings", async () => {
  await externalLinks.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('rejects when no app can show directions', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Could not open URL'));

  await expect(externalLinks.openDirections(DESTINATION)).rejects.toThrow('Could not open URL');
});

describePlatform('ios', () => {
  test('opens driving directions in Apple Maps', async () => {
    await externalLinks.openDirections(DESTINATION);

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      'https://maps.apple.com/?daddr=44.3,-72.1&dirflg=d',
    );
  });
});

describePlatform('android', () => {
  test('opens a geo URI with the escaped name as its label', async () => {
    await externalLinks.openDirections(DESTINATION);

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      'geo:44.3,-72.1?q=44.3,-72.1(Eggs%20%26%20Honey%20%28North%29)',
    );
  });
});
