import { expo } from '../../app.json';
import englishStrings from '../../assets/locales/en.json';
import japaneseStrings from '../../assets/locales/ja.json';

test('Android backup is off', () => {
  expect(expo.android.allowBackup).toBe(false);
});

test.each([
  ['English', englishStrings],
  ['Japanese', japaneseStrings],
])('%s has the text of each prompt that iOS can show', (_language, strings) => {
  expect(Object.keys(strings.ios)).toEqual([
    'NSUserTrackingUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
  ]);
});
