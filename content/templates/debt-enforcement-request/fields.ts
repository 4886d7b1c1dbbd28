import type { Fields } from '../../../src/domain/forms/FormDefinition';
import { DEBT_LABELS, INTEREST_FIELDS } from '../common/debt';
import { BIRTH_DATE_FIELD, PLACE_AND_DATE_FIELDS, SENDER_FIELD } from '../common/fields';

export const fields = {
  debtor: {
    kind: 'party',
    role: 'recipient',
    label: DEBT_LABELS.debtor,
    hint: [
      'The exact name and home address; for a company, its name and seat as in the commercial register. For a sole proprietorship, name the owner.',
      'Genauer Name und Wohnadresse; bei einer Gesellschaft Firma und Sitz laut Handelsregister. Bei einer Einzelfirma nennen Sie den Inhaber.',
      'Nom exact et adresse du domicile ; pour une société, raison sociale et siège selon le registre du commerce. Pour une entreprise individuelle, son titulaire.',
      'Nome esatto e indirizzo di domicilio; per una società, ditta e sede secondo il registro di commercio. Per una ditta individuale, il titolare.',
      'Точное имя и домашний адрес; для компании — название и адрес по торговому реестру. Для индивидуального предприятия укажите владельца.',
      'Tačno ime i adresa stanovanja; za društvo naziv i sedište iz trgovinskog registra. Za preduzetničku radnju navedite vlasnika.',
    ],
  },
  birthDate: { ...BIRTH_DATE_FIELD, isOptional: true },
  principal: {
    kind: 'money',
    section: DEBT_LABELS.claim,
    label: [
      'Open amount in CHF',
      'Offener Betrag in CHF',
      'Montant dû en CHF',
      'Importo scoperto in CHF',
      'Сумма долга в CHF',
      'Dugovani iznos u CHF',
    ],
    hint: [
      'Without interest and enforcement costs. Convert any other currency into francs.',
      'Ohne Zins und Betreibungskosten. Rechnen Sie andere Währungen in Franken um.',
      'Sans intérêts ni frais de poursuite. Convertissez toute autre monnaie en francs.',
      'Senza interessi e spese d’esecuzione. Converta le altre valute in franchi.',
      'Без процентов и расходов на взыскание. Другую валюту пересчитайте во франки.',
      'Bez kamate i troškova naplate. Drugu valutu preračunajte u franke.',
    ],
  },
  ground: {
    kind: 'multiline',
    maxLength: 600,
    label: [
      'Document or ground of the claim',
      'Forderungsurkunde oder Grund',
      'Titre ou cause de la créance',
      'Titolo o causa del credito',
      'Документ или основание требования',
      'Isprava ili osnov potraživanja',
    ],
    hint: [
      'In the office’s language: what the claim is for, with the number and date of the invoice or contract. For recurring claims, name the period.',
      'Wofür Sie das Geld verlangen, mit Nummer und Datum der Rechnung oder des Vertrags. Nennen Sie bei wiederkehrenden Forderungen den Zeitraum.',
      'L’objet de la créance, avec le numéro et la date de la facture ou du contrat. Pour des créances périodiques, indiquez la période.',
      'L’oggetto del credito, con numero e data della fattura o del contratto. Per crediti periodici indichi il periodo.',
      'На языке ведомства: за что долг, с номером и датой счёта или договора. Для регулярных платежей укажите период.',
      'Na jeziku ureda: za šta je dug, uz broj i datum računa ili ugovora. Za periodična potraživanja navedite period.',
    ],
  },
  ...INTEREST_FIELDS,
  recipient: {
    kind: 'party',
    role: 'recipient',
    label: [
      'Debt enforcement office',
      'Betreibungsamt',
      'Office des poursuites',
      'Ufficio d’esecuzione',
      'Ведомство по взысканию долгов',
      'Ured za prinudnu naplatu',
    ],
    hint: [
      'The office at the debtor’s home or seat. The debtor’s municipality can tell you its address.',
      'Das Amt am Wohnsitz oder Sitz des Schuldners. Die Adresse erfahren Sie bei dessen Gemeinde.',
      'L’office du domicile ou du siège du débiteur. Sa commune peut vous en donner l’adresse.',
      'L’ufficio del domicilio o della sede del debitore. Il suo Comune può indicarLe l’indirizzo.',
      'Ведомство по месту жительства или нахождения должника. Адрес можно узнать в его общине.',
      'Ured u mestu prebivališta ili sedišta dužnika. Adresu možete saznati u njegovoj opštini.',
    ],
  },
  sender: SENDER_FIELD,
  iban: {
    kind: 'iban',
    profileKey: 'iban',
    label: [
      'IBAN for payments',
      'IBAN für Zahlungen',
      'IBAN pour les paiements',
      'IBAN per i pagamenti',
      'IBAN для платежей',
      'IBAN za uplate',
    ],
  },
  ...PLACE_AND_DATE_FIELDS,
} as const satisfies Fields;
