import { detectLanguage } from './detectLanguage';

test.each([
  ['Darf der Nachbar meinen Baum schneiden?', 'de'],
  ['Mis Velo isch gstohle worde', 'de'],
  ['Can my landlord raise rent?', 'en'],
  ['Mon voisin peut-il couper mon arbre ?', 'fr'],
  ['Il vicino può tagliare il mio albero?', 'it'],
  ['Da li komsija sme da posece moje drvo?', 'sr-Latn'],
  ['Да ли комшија сме да посече моје дрво?', 'sr-Latn'],
])('detects the language of "%s" under a Russian UI', (text, expected) => {
  expect(detectLanguage(text, 'ru')).toBe(expected);
});

test('detects Russian that contains German terms', () => {
  expect(detectLanguage('Получил Zahlungsbefehl от Betreibungsamt', 'de')).toBe('ru');
});

test.each(['', '😀', 'Kündigung', 'Art. 336c OR', 'OR 336c'])(
  'keeps the fallback language for "%s"',
  text => {
    expect(detectLanguage(text, 'fr')).toBe('fr');
  },
);
