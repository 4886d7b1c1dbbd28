import fc from 'fast-check';
import { type Language, LANGUAGES } from '../language';
import { planResearch } from './planResearch';

const TODAY = '2027-01-08';

function createPlan(question: string, language: Language = 'en', isVoice = true) {
  return planResearch({ question, language, isVoice }, TODAY);
}

test.each<[Language, string, string]>([
  ['en', 'Tell me about the company Muster', 'Muster'],
  ['en', 'Is Muster Bau AG still active?', 'Muster Bau AG'],
  ['en', 'Is my employer Muster AG in the commercial register?', 'Muster AG'],
  ['en', 'What is the UID of Muster?', 'Muster'],
  ['de', 'Wo hat die Muster & Söhne GmbH ihren Sitz?', 'Muster & Söhne GmbH'],
  ['de', 'ist muster ag im handelsregister', 'muster ag'],
  ['de', 'Gibt es die Firma «zum alten Hof»?', 'zum alten Hof'],
  ['fr', "L'entreprise Exemple Sàrl existe-t-elle ?", 'Exemple Sàrl'],
  ['en', 'Is Muster a registered company?', 'Muster'],
  ['de', 'Ist die Muster im Handelsregister eingetragen?', 'Muster'],
  ['fr', 'Exemple est-elle inscrite au registre du commerce ?', 'Exemple'],
  ['it', 'Dove ha sede la ditta Esempio?', 'Esempio'],
  ['ru', 'Проверь компанию Muster AG', 'Muster AG'],
  ['sr-Latn', 'Da li postoji firma Muster?', 'Muster'],
])('selects the company name: %s %j', (language, question, name) => {
  expect(createPlan(question, language).companies).toEqual({ kind: 'name', name });
});

test.each(['CHE-123.456.788', 'che123456788', 'CHE 123 456 788 MWST'])(
  'selects the UID %j',
  uid => {
    expect(createPlan(`Wem gehört ${uid}?`).companies).toEqual({ kind: 'uid', uid: '123456788' });
  },
);

test.each<[string, string, string, number | null]>([
  ['How much is 100 euros in francs?', 'EUR', 'CHF', 10_000],
  ['What is the USD exchange rate?', 'USD', 'CHF', null],
  ['Convert $1,234.50 to CHF', 'USD', 'CHF', 123_450],
  ['50 Canadian dollars in CHF', 'CAD', 'CHF', 5000],
  ['200 TRY in CHF', 'TRY', 'CHF', 20_000],
  ["Wie viel Euro sind Fr. 1'500.–?", 'CHF', 'EUR', 150_000],
  ['Combien font 1 250,50 € en francs suisses ?', 'EUR', 'CHF', 125_050],
  ['Quanto sono 20 sterline in franchi?', 'GBP', 'CHF', 2000],
  ['Сколько будет 300 долларов в евро?', 'USD', 'EUR', 30_000],
  ['Koliko je 5000 dinara u francima?', 'RSD', 'CHF', 500_000],
])('selects the conversion of %j', (question, sourceCurrency, targetCurrency, amountCents) => {
  expect(createPlan(question).rates).toMatchObject({ sourceCurrency, targetCurrency, amountCents });
});

test.each(['1.500 EUR in CHF', 'EUR 2 million in CHF', '2 Mio. Euro in CHF'])(
  'does not guess the amount in %j',
  question => {
    expect(createPlan(question).rates).toMatchObject({
      amountCents: null,
      isAmountAmbiguous: true,
    });
  },
);

test('selects the rate of a past date', () => {
  expect(createPlan('Kurs EUR 03.12.2026').rates).toMatchObject({
    date: '2026-12-03',
    amountCents: null,
  });
});

test.each<[string, string | null, number]>([
  ['Public holidays in Zurich?', 'ZH', 2027],
  ['When is the next public holiday?', null, 2027],
  ['Feiertage 2028 in Basel-Landschaft', 'BL', 2028],
  ['Feiertage im Kanton AG', 'AG', 2027],
  ["Jours fériés à Genève l'année prochaine", 'GE', 2028],
  ['Giorni festivi in Ticino', 'TI', 2027],
  ['Какие праздники в Берне?', 'BE', 2027],
  ['Koji su praznici u Cirihu?', 'ZH', 2027],
])('selects the canton and year of %j', (question, cantonCode, year) => {
  expect(createPlan(question).holidays).toEqual({ cantonCode, year });
});

test.each([
  ['What is a power of attorney?', 'power of attorney'],
  ['What does usufruct mean?', 'usufruct'],
  ['Was ist die Säule 3a?', 'Säule 3a'],
  ['Qu’est-ce que l’usufruit ?', 'usufruit'],
  ["Che cos'è il precetto esecutivo?", 'precetto esecutivo'],
  ['Что такое ипотека в Швейцарии?', 'ипотека'],
  ['Šta je hipoteka?', 'hipoteka'],
])('selects the encyclopedia term of %j', (question, term) => {
  expect(createPlan(question).encyclopedia).toBe(term);
});

test.each<[Language, string, string]>([
  ['en', 'What time is it in New York?', 'New York'],
  ['de', 'Wie ist das Wetter in St. Gallen?', 'St. Gallen'],
  ['fr', 'Quel temps fait-il à Genève ?', 'Genève'],
  ['it', 'Che tempo fa a Lugano oggi?', 'Lugano'],
  ['ru', 'Какая погода в Цюрихе?', 'Цюрих'],
  ['ru', 'Какая погода в Женеве?', 'Женева'],
  ['sr-Latn', 'Kakvo je vreme u Novom Sadu?', 'Novi Sad'],
  ['sr-Latn', 'Какво је време у Београду?', 'Beograd'],
])('selects the place in the nominative: %s %j', (language, question, placeName) => {
  expect(createPlan(question, language).weather?.placeNames[0]).toBe(placeName);
});

test('selects weather for the voice assistant only', () => {
  expect(createPlan('What is the weather in Bern?', 'en', false).weather).toBeNull();
});

test.each<[Language, string]>([
  ['en', 'Is my employer in the commercial register?'],
  ['en', 'My employer Muster AG fired me while I was ill'],
  ['en', 'What is my notice period?'],
  ['en', 'I was dismissed. What is the deadline?'],
  ['en', 'What is Art. 335c OR?'],
  ['en', 'Can my employer in Zurich cancel my holidays?'],
  ['en', 'Can my employer pay me in euros instead of francs?'],
  ['de', 'Was kostet eine Schweizer GmbH?'],
  ['de', 'Unterschied AG und GmbH'],
  ['de', 'Wann verfallen Ferien?'],
  ['de', 'Die Muster AG hat einem Kollegen ohne Grund und ohne Frist gekündigt'],
  ['it', 'Quando scadono le ferie?'],
  ['de', 'Was ist, wenn die Firma Ferien streicht?'],
  ['de', 'Muss ich an Feiertagen arbeiten?'],
  ['de', 'Die Temperatur in meiner Wohnung in Bern ist zu tief'],
  ['fr', "Qu'est-ce que je peux faire ?"],
  ['it', 'Cosa significa questa lettera?'],
  ['ru', 'Что значит мой договор?'],
  ['sr-Latn', 'Šta je sa mojom kaucijom?'],
])('selects no source: %s %j', (language, question) => {
  expect(Object.values(createPlan(question, language)).filter(query => query !== null)).toEqual([]);
});

test('takes no term from a pasted document', () => {
  expect(createPlan(`Muster AG, CHE-123.456.788. ${'Text. '.repeat(200)}`).companies).toBeNull();
});

test('accepts any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), fc.constantFrom(...LANGUAGES), (text, language) => {
      expect(() => createPlan(`What is ${text} EUR rate ${text} AG`, language)).not.toThrow();
    }),
  );
});

test.each(['Wann ist Auffahrt 2027?', 'Ist morgen Feiertag?'])(
  'selects holidays for %j',
  question => {
    expect(createPlan(question, 'de').holidays).toEqual({ cantonCode: null, year: 2027 });
  },
);

test('selects no holidays for a personal question that names one', () => {
  expect(createPlan('When must I reply after Easter?').holidays).toBeNull();
});
