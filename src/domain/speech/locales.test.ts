import { selectLocale, selectVoice } from './locales';

test('prefers the Swiss locale', () => {
  expect(selectLocale(['de-AT', 'de-DE', 'de-CH'], 'de')).toBe('de-CH');
});

test('prefers the voice with the higher quality', () => {
  const voices = [
    { id: 'compact', locale: 'en-GB', qualityRank: 1 },
    { id: 'enhanced', locale: 'en-US', qualityRank: 2 },
  ];
  expect(selectVoice(voices, 'en')?.id).toBe('enhanced');
});

test('never selects a voice of another language', () => {
  expect(selectVoice([{ id: 'russian', locale: 'ru-RU', qualityRank: 2 }], 'sr-Latn')).toBeNull();
});
