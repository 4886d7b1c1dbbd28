import { getYear } from '../../../src/domain/calculators/periods';
import { defineTemplate } from '../../../src/domain/templates/Template';
import { AFTER_LETTER_DATE } from '../common/debt';
import { content, GOODS_DESCRIPTION, MONEY_DESCRIPTION } from './content';
import { fields, IS_EXEMPT } from './fields';

export const template = defineTemplate({
  fields,
  computeValues: ({ donations }) => {
    const years = donations.map(({ receiptDate }) => getYear(receiptDate));
    return {
      year: years[0],
      spansYears: new Set(years).size > 1,
      hasSeveral: donations.length > 1,
      totalCents: donations.reduce((sum, { amount }) => sum + amount, 0),
      donationRows: donations.map(donation => ({
        ...donation,
        description: donation.goods ? GOODS_DESCRIPTION : MONEY_DESCRIPTION,
      })),
    };
  },
  rules: [
    {
      field: 'isWithoutConsideration',
      severity: 'error',
      when: { isWithoutConsideration: false },
      text: [
        'Sponsoring, purchases and membership fees are not donations. Confirm only what was given without anything in return.',
        'Sponsoring, Käufe und Mitgliederbeiträge sind keine Spenden. Bescheinigen Sie nur, was ohne Gegenleistung gegeben wurde.',
        'Le sponsoring, les achats et les cotisations ne sont pas des dons. N’attestez que ce qui a été donné sans contrepartie.',
        'Sponsorizzazioni, acquisti e quote sociali non sono donazioni. Attesti solo ciò che è stato dato senza controprestazione.',
        'Спонсорство, покупки и членские взносы — не пожертвования. Подтверждайте только переданное безвозмездно.',
        'Sponzorstvo, kupovina i članarina nisu donacije. Potvrdite samo ono što je dato bez protivusluge.',
      ],
    },
    {
      field: 'taxStatus',
      severity: 'error',
      when: ({ taxStatus, sender }) => taxStatus !== 'unconfirmed' && sender.countryCode !== 'CH',
      text: [
        'Only donations to an organisation seated in Switzerland are deductible (Art. 33a DBG). Enter its Swiss address, or choose “No”.',
        'Abziehbar sind nur Spenden an Organisationen mit Sitz in der Schweiz (Art. 33a DBG). Geben Sie die Schweizer Adresse an oder wählen Sie «Nein».',
        'Seuls les dons à une organisation ayant son siège en Suisse sont déductibles (art. 33a LIFD). Indiquez son adresse suisse ou choisissez « Non ».',
        'Sono deducibili solo le donazioni a organizzazioni con sede in Svizzera (art. 33a LIFD). Indichi l’indirizzo svizzero o scelga «No».',
        'Вычет возможен только для организаций, находящихся в Швейцарии (ст. 33a DBG). Укажите швейцарский адрес или выберите «Нет».',
        'Odbijaju se samo donacije organizacijama sa sedištem u Švajcarskoj (čl. 33a DBG). Unesite švajcarsku adresu ili izaberite „Ne“.',
      ],
    },
    {
      field: 'decisionDate',
      severity: 'error',
      when: ({ decisionDate, signingDate }) =>
        decisionDate !== undefined && decisionDate > signingDate,
      text: AFTER_LETTER_DATE,
    },
    {
      field: 'donations',
      severity: 'error',
      when: ({ donations, signingDate }) =>
        donations.some(({ amount, receiptDate }) => amount === 0 || receiptDate > signingDate),
      text: [
        'Each donation needs an amount above zero and must have been received by the date of this receipt.',
        'Jede Spende braucht einen Betrag über null und muss bis zum Datum der Bescheinigung eingegangen sein.',
        'Chaque don doit être supérieur à zéro et avoir été reçu à la date de l’attestation.',
        'Ogni donazione deve essere superiore a zero ed essere pervenuta entro la data dell’attestazione.',
        'Каждое пожертвование должно быть больше нуля и получено не позже даты справки.',
        'Svaka donacija mora biti veća od nule i primljena do datuma potvrde.',
      ],
    },
    {
      field: 'donations',
      severity: 'error',
      when: { spansYears: true },
      text: [
        'Issue a separate receipt for each calendar year.',
        'Stellen Sie für jedes Kalenderjahr eine eigene Bescheinigung aus.',
        'Établissez une attestation distincte par année civile.',
        'Rilasci un’attestazione separata per ogni anno civile.',
        'За каждый календарный год выдайте отдельную справку.',
        'Za svaku kalendarsku godinu izdajte posebnu potvrdu.',
      ],
    },
  ],
  warnings: [
    {
      when: { taxStatus: 'unconfirmed' },
      text: [
        'Without a confirmed exemption, the receipt says nothing about a tax deduction. Do not promise one to the donor.',
        'Ohne bestätigte Steuerbefreiung erwähnt die Bescheinigung keinen Steuerabzug. Versprechen Sie auch keinen.',
        'Sans exonération confirmée, l’attestation ne mentionne aucune déduction fiscale. N’en promettez pas.',
        'Senza esenzione confermata, l’attestazione non menziona deduzioni fiscali. Non ne prometta.',
        'Без подтверждённого освобождения справка не упоминает налоговый вычет. Не обещайте его жертвователю.',
        'Bez potvrđenog oslobođenja potvrda ne pominje poreski odbitak. Nemojte ga obećavati donatoru.',
      ],
    },
  ],
  content,
  nextSteps: [
    {
      text: [
        'Have the receipt signed for the organisation, send it to the donor and keep a copy with your accounts.',
        'Lassen Sie die Bescheinigung für die Organisation unterschreiben, versenden Sie sie und legen Sie eine Kopie zur Buchhaltung.',
        'Faites signer l’attestation au nom de l’organisation, envoyez-la et gardez-en une copie dans la comptabilité.',
        'Faccia firmare l’attestazione per l’organizzazione, la invii e ne conservi una copia in contabilità.',
        'Подпишите справку от имени организации, отправьте жертвователю и сохраните копию в бухгалтерии.',
        'Potpišite potvrdu u ime organizacije, pošaljite je donatoru i sačuvajte kopiju u knjigovodstvu.',
      ],
    },
    {
      when: IS_EXEMPT,
      articleIds: ['DBG 33a'],
      text: [
        'The donor keeps it for the tax return for {year}.',
        'Die spendende Person bewahrt sie für die Steuererklärung {year} auf.',
        'La personne qui a fait le don la conserve pour sa déclaration d’impôt {year}.',
        'Chi ha donato la conserva per la dichiarazione d’imposta {year}.',
        'Жертвователь хранит её для декларации за {year} год.',
        'Donator je čuva za poresku prijavu za {year}. godinu.',
      ],
    },
  ],
});
