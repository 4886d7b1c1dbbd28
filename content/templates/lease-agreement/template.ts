import { checkDateOrder } from '../../../src/domain/calculators/checkDateOrder';
import { addYears } from '../../../src/domain/calculators/periods';
import { defineTemplate } from '../../../src/domain/templates/Template';
import { NET_RENT_RULE } from '../common/housing/rentCalculation';
import { LANDLORD, TENANT } from '../common/housing/tenancy';
import { PLACE_AND_DATE } from '../common/letter';
import { computeValues } from './computeValues';
import { dutyClauses } from './dutyClauses';
import { fields } from './fields';
import { rentClauses } from './rentClauses';
import { termClauses } from './termClauses';

/** OR 266c. */
const MIN_DWELLING_NOTICE_MONTHS = 3;

export const template = defineTemplate({
  fields,
  terms: { landlordRole: LANDLORD, tenantRole: TENANT },
  checkValues: ({ leaseStartDate, fixedEndDate, minimumTermEndDate, rentSteps }) => [
    ...checkDateOrder('fixedEndDate', fixedEndDate, rentSteps.at(-1)?.stepDate ?? leaseStartDate),
    ...checkDateOrder(
      'minimumTermEndDate',
      minimumTermEndDate,
      rentSteps.at(-1)?.stepDate ?? leaseStartDate,
    ),
    // OR 269c lit. b allows one increase a year.
    ...rentSteps.flatMap(({ stepDate }, index) =>
      checkDateOrder(
        `rentSteps.${index}.stepDate`,
        stepDate,
        addYears(rentSteps[index - 1]?.stepDate ?? leaseStartDate, 1),
      ),
    ),
  ],
  computeValues,
  rules: [
    NET_RENT_RULE,
    {
      field: 'deposit',
      severity: 'error',
      when: ({ deposit = 0, maxDeposit }) => deposit > maxDeposit,
      text: [
        'The deposit for a home is at most 3 months’ rent, here {maxDeposit:money} (Art. 257e para. 2 CO).',
        'Bei Wohnräumen sind höchstens 3 Monatszinse erlaubt, hier {maxDeposit:money} (Art. 257e Abs. 2 OR).',
        'Pour un logement, la garantie est de 3 mois de loyer au plus, ici {maxDeposit:money} (art. 257e al. 2 CO).',
        'Per un’abitazione sono ammesse al massimo 3 pigioni mensili, qui {maxDeposit:money} (art. 257e cpv. 2 CO).',
        'Залог за жильё не может превышать плату за 3 месяца, здесь {maxDeposit:money} (ст. 257e ч. 2 OR).',
        'Depozit za stan iznosi najviše 3 mesečne zakupnine, ovde {maxDeposit:money} (čl. 257e st. 2 OR).',
      ],
    },
    {
      field: 'noticeMonths',
      severity: 'error',
      when: ({ propertyType, noticeMonths }) =>
        propertyType === 'dwelling' &&
        noticeMonths !== undefined &&
        noticeMonths < MIN_DWELLING_NOTICE_MONTHS,
      text: [
        'For a flat or house, the notice period is at least 3 months (Art. 266c CO).',
        'Bei Wohnungen beträgt die Frist mindestens 3 Monate (Art. 266c OR).',
        'Pour une habitation, le délai est de 3 mois au moins (art. 266c CO).',
        'Per un’abitazione il preavviso è di almeno 3 mesi (art. 266c CO).',
        'Для квартиры или дома срок не меньше 3 месяцев (ст. 266c OR).',
        'Za stan ili kuću rok je najmanje 3 meseca (čl. 266c OR).',
      ],
    },
    {
      field: 'rentType',
      severity: 'error',
      when: { isTermTooShort: true },
      text: [
        'This kind of rent needs a term of {rentType||5|3} years. Enter a fixed end or a minimum term up to {requiredEndDate:date} or later.',
        'Diese Mietzinsart setzt eine Dauer von {rentType||5|3} Jahren voraus. Wählen Sie eine Befristung oder Mindestdauer bis mindestens {requiredEndDate:date}.',
        'Ce type de loyer suppose une durée de {rentType||5|3} ans. Indiquez une durée fixe ou minimale jusqu’au {requiredEndDate:date} au moins.',
        'Questo tipo di pigione richiede una durata di {rentType||5|3} anni. Indichi una durata fissa o minima almeno fino al {requiredEndDate:date}.',
        'Для такой платы нужен срок {rentType||5 лет|3 года}. Укажите твёрдый или минимальный срок хотя бы до {requiredEndDate:date}.',
        'Ova vrsta zakupnine traži trajanje od {rentType||5 godina|3 godine}. Unesite određeno ili najkraće trajanje bar do {requiredEndDate:date}.',
      ],
    },
    {
      field: 'priceIndex',
      severity: 'error',
      when: { rentType: 'indexedRent', priceIndex: false },
      text: [
        'An indexed rent needs the current index.',
        'Eine Indexmiete braucht den aktuellen Indexstand.',
        'Un loyer indexé exige l’indice actuel.',
        'Una pigione indicizzata richiede l’indice attuale.',
        'Для индексируемой платы нужен текущий индекс.',
        'Za indeksiranu zakupninu potreban je važeći indeks.',
      ],
    },
    {
      field: 'consentDate',
      severity: 'warning',
      when: { isSublease: true, consentDate: false },
      text: [
        'You need your landlord’s consent, or you risk your own lease. The contract takes effect only with it.',
        'Sie brauchen die Zustimmung Ihrer Vermieterschaft, sonst riskieren Sie die Kündigung. Der Vertrag gilt erst mit ihr.',
        'Il vous faut l’accord de votre bailleur, sinon vous risquez la résiliation. Le contrat ne prend effet qu’avec cet accord.',
        'Le serve il consenso del Suo locatore, altrimenti rischia la disdetta. Il contratto ha effetto solo con esso.',
        'Нужно согласие вашего наймодателя, иначе вы рискуете своим договором. Без согласия поднаём не вступит в силу.',
        'Potrebna vam je saglasnost zakupodavca, inače rizikujete otkaz. Ugovor važi tek uz nju.',
      ],
    },
  ],
  warnings: [
    [
      'Some cantons require an official form for the initial rent; without it, the agreed rent is void. This contract does not replace it (Art. 270 para. 2 CO).',
      'Einige Kantone verlangen ein amtliches Formular zum Anfangsmietzins; ohne dieses ist der vereinbarte Mietzins nichtig. Dieser Vertrag ersetzt es nicht (Art. 270 Abs. 2 OR).',
      'Certains cantons exigent une formule officielle pour le loyer initial ; sans elle, le loyer convenu est nul. Ce contrat ne la remplace pas (art. 270 al. 2 CO).',
      'Alcuni Cantoni esigono un modulo ufficiale per la pigione iniziale; senza di esso la pigione pattuita è nulla. Questo contratto non lo sostituisce (art. 270 cpv. 2 CO).',
      'Некоторые кантоны требуют официальный бланк о начальной плате; без него условие о плате ничтожно. Этот договор его не заменяет (ст. 270 ч. 2 OR).',
      'Neki kantoni traže zvanični obrazac za početnu zakupninu; bez njega je ugovorena zakupnina ništava. Ovaj ugovor ga ne zamenjuje (čl. 270 st. 2 OR).',
    ],
  ],
  content: [
    {
      title: [
        '{isSublease|Sublease agreement|Residential lease agreement}',
        '{isSublease|Untermietvertrag|Mietvertrag für Wohnräume}',
        '{isSublease|Contrat de sous-location|Contrat de bail d’habitation}',
        '{isSublease|Contratto di sublocazione|Contratto di locazione abitativa}',
        '{isSublease|Договор поднайма|Договор найма жилья}',
        '{isSublease|Ugovor o podzakupu|Ugovor o zakupu stana}',
      ],
    },
    {
      rows: [
        { label: LANDLORD, value: '{sender}' },
        { label: TENANT, value: '{tenant}' },
        { forEach: 'coTenants', label: '', value: '{name}' },
      ],
    },
    ...termClauses,
    ...rentClauses,
    ...dutyClauses,
    PLACE_AND_DATE,
    {
      signatures: [
        '{sender.name}\n{landlordRole}',
        '{tenant.name}\n{tenantRole}',
        { forEach: 'coTenants', text: '{name}\n{tenantRole}' },
      ],
    },
  ],
  nextSteps: [
    {
      when: { isSublease: true },
      text: [
        'Show your landlord the terms and keep the consent in writing. Make no abusive profit. You remain liable for the rent and for damage, and must end the sublease in time before your own lease ends.',
        'Legen Sie Ihrer Vermieterschaft die Bedingungen offen und bewahren Sie die schriftliche Zustimmung auf. Erzielen Sie keinen missbräuchlichen Gewinn. Sie haften weiter für Mietzins und Schäden und müssen die Untermiete rechtzeitig vor Ihrem Mietende kündigen.',
        'Communiquez les conditions à votre bailleur et gardez son accord écrit. Ne réalisez pas de gain abusif. Vous répondez toujours du loyer et des dégâts, et devez résilier à temps avant la fin de votre bail.',
        'Comunichi le condizioni al Suo locatore e conservi il consenso scritto. Non realizzi un guadagno abusivo. Risponde sempre di pigione e danni e deve disdire per tempo prima della fine della Sua locazione.',
        'Сообщите условия своему наймодателю и храните письменное согласие. Не завышайте плату. Вы по-прежнему отвечаете за оплату и ущерб и должны вовремя прекратить поднаём до конца своего найма.',
        'Saopštite uslove svom zakupodavcu i čuvajte pisanu saglasnost. Ne ostvarujte preteranu dobit. I dalje odgovarate za zakupninu i štetu i morate na vreme otkazati podzakup pre kraja svog zakupa.',
      ],
      articleIds: ['OR 262', 'OR 273b'],
    },
    {
      text: [
        'Ask the conciliation authority whether the official form for the initial rent is required. If so, hand it over with the contract.',
        'Fragen Sie die Schlichtungsbehörde, ob das amtliche Formular zum Anfangsmietzins Pflicht ist. Wenn ja, übergeben Sie es mit dem Vertrag.',
        'Demandez à l’autorité de conciliation si la formule du loyer initial est obligatoire. Si oui, remettez-la avec le contrat.',
        'Chieda all’autorità di conciliazione se il modulo per la pigione iniziale è obbligatorio. Se sì, lo consegni con il contratto.',
        'Узнайте в примирительном органе, обязателен ли бланк о начальной плате. Если да, передайте его вместе с договором.',
        'Pitajte organ za mirenje da li je obrazac za početnu zakupninu obavezan. Ako jeste, predajte ga uz ugovor.',
      ],
      articleIds: ['OR 270', 'VMWG 19'],
    },
    {
      text: [
        'Print a copy for each party. Everyone signs each copy by hand.',
        'Drucken Sie für jede Partei ein Exemplar. Alle unterschreiben jedes Exemplar von Hand.',
        'Imprimez un exemplaire par partie. Chacun signe chaque exemplaire à la main.',
        'Stampi un esemplare per parte. Tutti firmano a mano ogni esemplare.',
        'Распечатайте по экземпляру для каждой стороны. Все подписывают каждый экземпляр от руки.',
        'Odštampajte po primerak za svaku stranu. Svi svojeručno potpisuju svaki primerak.',
      ],
    },
    {
      when: { deposit: true },
      text: [
        'Open a deposit account in the tenant’s name at a bank. The money must not stay in your own account.',
        'Eröffnen Sie bei einer Bank ein Kautionskonto auf den Namen der Mieterschaft. Das Geld darf nicht auf Ihrem Konto liegen.',
        'Ouvrez un compte de garantie bancaire au nom du locataire. L’argent ne doit pas rester sur votre compte.',
        'Apra in banca un conto di garanzia a nome del conduttore. Il denaro non può restare sul Suo conto.',
        'Откройте в банке залоговый счёт на имя нанимателя. Деньги нельзя держать на своём счёте.',
        'Otvorite u banci depozitni račun na ime zakupca. Novac ne sme ostati na vašem računu.',
      ],
      articleIds: ['OR 257e'],
    },
    {
      text: [
        'At the handover, write a report together: defects, photos, meter readings and keys.',
        'Erstellen Sie bei der Übergabe gemeinsam ein Protokoll: Mängel, Fotos, Zählerstände und Schlüssel.',
        'À l’entrée, dressez ensemble un état des lieux : défauts, photos, compteurs et clés.',
        'Alla consegna redigete insieme un verbale: difetti, foto, contatori e chiavi.',
        'При передаче вместе составьте акт: недостатки, фото, показания счётчиков и ключи.',
        'Pri predaji zajedno sastavite zapisnik: nedostaci, fotografije, brojila i ključevi.',
      ],
      articleIds: ['OR 256', 'OR 256a'],
      deadline: { dateKey: 'leaseStartDate', title: fields.leaseStartDate.label },
    },
    {
      text: [
        'In a housing shortage, an emergency or after a sharp rise, the tenant can contest the initial rent within 30 days of the handover: until {challengeDate:date}, if that is on {leaseStartDate}.',
        'Bei Wohnungsmangel, Notlage oder starker Erhöhung kann die Mieterschaft den Anfangsmietzins innert 30 Tagen anfechten: bei Übergabe am {leaseStartDate} bis zum {challengeDate:date}.',
        'En cas de pénurie, de nécessité ou de forte hausse, le locataire peut contester le loyer initial dans les 30 jours : jusqu’au {challengeDate:date} pour une entrée le {leaseStartDate}.',
        'In caso di penuria, necessità o forte aumento il conduttore può contestare la pigione iniziale entro 30 giorni: fino al {challengeDate:date} con consegna il {leaseStartDate}.',
        'При нехватке жилья, крайней нужде или резком росте наниматель может оспорить начальную плату за 30 дней: до {challengeDate:date} при передаче {leaseStartDate}.',
        'Kod nestašice stanova, nužde ili velikog povećanja zakupac može osporiti početnu zakupninu u roku od 30 dana: do {challengeDate:date} ako je predaja {leaseStartDate}.',
      ],
      articleIds: ['OR 270'],
    },
  ],
});
