import { checkDateOrder } from '../../../src/domain/calculators/checkDateOrder';
import { addDays, countDaysBetween } from '../../../src/domain/calendarDate';
import { defineTemplate } from '../../../src/domain/templates/Template';
import { TENANT_CLOSING, TENANT_SIGNATURES, TENANT_SIGNING_STEPS } from '../common/housing/tenancy';
import { REGISTERED_LETTER_HEAD, SALUTATION } from '../common/letter';
import { KEEP_COPY_AND_RECEIPT } from '../common/nextSteps';
import { fields } from './fields';

/** Registered mail can wait 7 days for collection, which leaves little of a shorter period. */
const SHORT_REPAIR_DAY_COUNT = 10;

export const template = defineTemplate({
  fields,
  checkValues: ({ defectStartDate, firstReportDate, signingDate, repairDate }) => [
    ...checkDateOrder('firstReportDate', firstReportDate, defectStartDate),
    ...checkDateOrder('signingDate', signingDate, firstReportDate ?? defectStartDate),
    ...checkDateOrder('repairDate', repairDate, addDays(signingDate, 1)),
  ],
  rules: [
    {
      field: 'repairDate',
      severity: 'warning',
      when: values =>
        countDaysBetween(values.signingDate, values.repairDate) < SHORT_REPAIR_DAY_COUNT,
      text: [
        'So short a period is reasonable only in an emergency. In that case, also phone the landlord today.',
        'Eine so kurze Frist ist nur im Notfall angemessen. Rufen Sie dann heute zusätzlich an.',
        'Un délai aussi court ne convient qu’en cas d’urgence. Téléphonez alors aussi aujourd’hui.',
        'Un termine così breve è congruo solo in caso d’urgenza. In tal caso telefoni anche oggi stesso.',
        'Такой короткий срок разумен только в экстренном случае. Тогда ещё и позвоните сегодня.',
        'Ovako kratak rok je primeren samo u hitnom slučaju. Tada se danas javite i telefonom.',
      ],
    },
  ],
  warnings: [
    [
      'Never withhold or cut the rent yourself: arrears can cost you the lease (Art. 257d CO).',
      'Behalten Sie den Mietzins nie zurück und kürzen Sie ihn nicht selbst: Bei Rückstand droht die Kündigung (Art. 257d OR).',
      'Ne retenez ni ne réduisez jamais le loyer vous-même : un retard expose à la résiliation (art. 257d CO).',
      'Non trattenga né riduca mai la pigione di Sua iniziativa: la mora può costarle la disdetta (art. 257d CO).',
      'Не удерживайте и не уменьшайте плату сами: из-за долга договор могут расторгнуть (ст. 257d OR).',
      'Nikada sami ne zadržavajte i ne umanjujte zakupninu: zbog duga možete dobiti otkaz (čl. 257d OR).',
    ],
  ],
  content: [
    { letterHead: REGISTERED_LETTER_HEAD },
    {
      heading: [
        'Notice of defects: {premises}',
        'Mängelrüge: {premises}',
        'Avis des défauts : {premises}',
        'Notifica di difetti: {premises}',
        'Уведомление о недостатках: {premises}',
        'Prijava nedostataka: {premises}',
      ],
    },
    SALUTATION,
    [
      '{coTenants|We|I} report the following defects in the premises, present since {defectStartDate}:',
      '{coTenants|Wir melden|Ich melde} Ihnen folgende Mängel am Mietobjekt, die seit dem {defectStartDate} bestehen:',
      '{coTenants|Nous vous signalons|Je vous signale} les défauts suivants de l’objet loué, présents depuis le {defectStartDate} :',
      'Vi {coTenants|segnaliamo|segnalo} i seguenti difetti dell’ente locato, presenti dal {defectStartDate}:',
      '{coTenants|Сообщаем|Сообщаю} о следующих недостатках помещения, существующих с {defectStartDate}:',
      '{coTenants|prijavljujemo|prijavljujem} sledeće nedostatke zakupljenog prostora, koji postoje od {defectStartDate}:',
    ],
    '{defectDescription}',
    {
      when: { firstReportDate: true },
      text: [
        'You were informed of them on {firstReportDate}. They have not been remedied.',
        'Sie wurden darüber bereits am {firstReportDate} informiert. Die Mängel sind bis heute nicht behoben.',
        'Ces défauts vous ont déjà été signalés le {firstReportDate}. Ils subsistent à ce jour.',
        'I difetti Vi sono già stati segnalati il {firstReportDate} e sussistono tuttora.',
        'Вам сообщили о них ещё {firstReportDate}. Они до сих пор не устранены.',
        'O njima ste obavešteni još {firstReportDate}. Do danas nisu otklonjeni.',
      ],
    },
    {
      isLocked: true,
      text: [
        '{coTenants|We|I} call on you **to remedy the defects by {repairDate}** at your expense (Art. 259a CO).',
        '{coTenants|Wir fordern|Ich fordere} Sie auf, die Mängel auf Ihre Kosten **bis zum {repairDate} zu beheben** (Art. 259a OR).',
        '{coTenants|Nous vous mettons|Je vous mets} en demeure **de remédier aux défauts d’ici au {repairDate}**, à vos frais (art. 259a CO).',
        'Vi {coTenants|invitiamo|invito} a **eliminare i difetti entro il {repairDate}** a Vostre spese (art. 259a CO).',
        '{coTenants|Требуем|Требую} **устранить недостатки до {repairDate}** за ваш счёт (ст. 259a OR).',
        '{coTenants|Pozivamo|Pozivam} vas da o svom trošku **otklonite nedostatke do {repairDate}** (čl. 259a OR).',
      ],
    },
    {
      when: { requestsReduction: true, reductionPercent: true },
      text: [
        'From the day you learnt of the defects until they are remedied, {coTenants|we|I} request a **reduction of the net rent by {reductionPercent} %** (Art. 259d CO).',
        'Ab Ihrer Kenntnis der Mängel bis zu deren Behebung {coTenants|verlangen wir|verlange ich} eine **Herabsetzung des Nettomietzinses um {reductionPercent} %** (Art. 259d OR).',
        'Dès votre connaissance des défauts et jusqu’à leur élimination, {coTenants|nous demandons|je demande} une **réduction du loyer net de {reductionPercent} %** (art. 259d CO).',
        'Da quando avete avuto conoscenza dei difetti e fino alla loro eliminazione {coTenants|chiediamo|chiedo} una **riduzione della pigione netta pari a {reductionPercent} %** (art. 259d CO).',
        'Со дня, когда вы узнали о недостатках, и до их устранения {coTenants|требуем|требую} **снизить чистую плату на {reductionPercent} %** (ст. 259d OR).',
        'Od vašeg saznanja za nedostatke do njihovog otklanjanja {coTenants|tražimo|tražim} **sniženje neto zakupnine za {reductionPercent} %** (čl. 259d OR).',
      ],
    },
    {
      when: { requestsReduction: true, reductionPercent: false },
      text: [
        'From the day you learnt of the defects until they are remedied, {coTenants|we|I} request an **appropriate reduction of the rent** (Art. 259d CO).',
        'Ab Ihrer Kenntnis der Mängel bis zu deren Behebung {coTenants|verlangen wir|verlange ich} eine **angemessene Herabsetzung des Mietzinses** (Art. 259d OR).',
        'Dès votre connaissance des défauts et jusqu’à leur élimination, {coTenants|nous demandons|je demande} une **réduction proportionnelle du loyer** (art. 259d CO).',
        'Da quando avete avuto conoscenza dei difetti e fino alla loro eliminazione {coTenants|chiediamo|chiedo} una **riduzione proporzionale della pigione** (art. 259d CO).',
        'Со дня, когда вы узнали о недостатках, и до их устранения {coTenants|требуем|требую} **соразмерно снизить плату** (ст. 259d OR).',
        'Od vašeg saznanja za nedostatke do njihovog otklanjanja {coTenants|tražimo|tražim} **srazmerno sniženje zakupnine** (čl. 259d OR).',
      ],
    },
    {
      when: { warnsOfDeposit: true },
      isLocked: true,
      text: [
        'If the defects are not remedied by {repairDate}, {coTenants|we|I} will **deposit the rent that falls due after that date** with the office designated by the canton (Art. 259g CO).',
        'Sind die Mängel bis zum {repairDate} nicht behoben, {coTenants|werden wir|werde ich} die **künftig fälligen Mietzinse bei der vom Kanton bezeichneten Stelle hinterlegen** (Art. 259g OR).',
        'Si les défauts ne sont pas éliminés d’ici au {repairDate}, {coTenants|nous|je} **{coTenants|consignerons|consignerai} les loyers à échoir** auprès de l’office désigné par le canton (art. 259g CO).',
        'Se i difetti non saranno eliminati entro il {repairDate}, **{coTenants|depositeremo|depositerò} le pigioni che giungeranno a scadenza** presso l’ufficio designato dal Cantone (art. 259g CO).',
        'Если недостатки не будут устранены до {repairDate}, **будущие платежи будут депонироваться** в органе, назначенном кантоном (ст. 259g OR).',
        'Ako nedostaci ne budu otklonjeni do {repairDate}, **buduće zakupnine biće deponovane** kod službe koju je odredio kanton (čl. 259g OR).',
      ],
    },
    [
      'Please get in touch to arrange access and confirm in writing when the work will be done. Further rights, in particular to a rent reduction and to damages, are reserved.',
      'Bitte vereinbaren Sie mit {coTenants|uns|mir} einen Termin und bestätigen Sie schriftlich, wann die Arbeiten ausgeführt werden. Weitere Rechte, namentlich auf Herabsetzung und Schadenersatz, bleiben vorbehalten.',
      'Merci de convenir d’un rendez-vous avec {coTenants|nous|moi} et de confirmer par écrit la date des travaux. Tous autres droits, notamment à une réduction et à des dommages-intérêts, sont réservés.',
      'Vogliate fissare un appuntamento con {coTenants|noi|me} e confermare per scritto la data dei lavori. Restano riservati gli ulteriori diritti, segnatamente alla riduzione e al risarcimento.',
      'Пожалуйста, согласуйте {coTenants|с нами|со мной} время и письменно подтвердите дату работ. Прочие права, в частности на снижение платы и возмещение ущерба, сохраняются.',
      'Dogovorite termin {coTenants|sa nama|sa mnom} i pisano potvrdite kada će radovi biti izvedeni. Zadržavaju se ostala prava, naročito na sniženje i naknadu štete.',
    ],
    TENANT_CLOSING,
    { signatures: TENANT_SIGNATURES },
    {
      when: { enclosesPhotos: true },
      note: [
        'Enclosure: photos',
        'Beilage: Fotos',
        'Annexe : photos',
        'Allegato: fotografie',
        'Приложение: фотографии',
        'Prilog: fotografije',
      ],
    },
  ],
  nextSteps: [
    ...TENANT_SIGNING_STEPS,
    {
      text: [
        'Send it by registered mail today. Take dated photos and note how the defect develops.',
        'Senden Sie den Brief heute eingeschrieben. Machen Sie datierte Fotos und notieren Sie den Verlauf.',
        'Envoyez la lettre aujourd’hui en recommandé. Prenez des photos datées et notez l’évolution.',
        'Invii la lettera oggi per raccomandata. Scatti foto datate e annoti l’evoluzione.',
        'Отправьте письмо сегодня заказным. Делайте фото с датой и записывайте изменения.',
        'Pošaljite pismo danas preporučeno. Pravite fotografije sa datumom i beležite promene.',
      ],
      articleIds: ['OR 257g', 'OR 259d'],
    },
    { text: KEEP_COPY_AND_RECEIPT },
    {
      text: [
        'Let the tradespeople in. If nothing has happened by your date, you can apply to the conciliation authority free of charge.',
        'Gewähren Sie den Handwerkern Zutritt. Geschieht bis zu Ihrer Frist nichts, können Sie kostenlos die Schlichtungsbehörde anrufen.',
        'Laissez entrer les artisans. Si rien n’est fait dans votre délai, vous pouvez saisir gratuitement l’autorité de conciliation.',
        'Lasci entrare gli artigiani. Se entro il termine non accade nulla, può adire gratuitamente l’autorità di conciliazione.',
        'Впустите мастеров. Если к вашему сроку ничего не сделано, можно бесплатно обратиться в примирительный орган.',
        'Omogućite pristup majstorima. Ako se do vašeg roka ništa ne desi, možete se besplatno obratiti organu za mirenje.',
      ],
      articleIds: ['OR 257h', 'OR 259a', 'ZPO 113'],
      deadline: {
        dateKey: 'repairDate',
        title: [
          'End of the repair period',
          'Ende der Frist zur Behebung',
          'Fin du délai de réparation',
          'Fine del termine di riparazione',
          'Конец срока на ремонт',
          'Kraj roka za popravku',
        ],
      },
    },
    {
      when: { warnsOfDeposit: true },
      text: [
        'After that date, announce the deposit to the landlord in writing. Ask the conciliation authority for the account and pay each full rent into it before it falls due. Rent that is already due cannot be deposited.',
        'Kündigen Sie die Hinterlegung nach Fristablauf schriftlich an. Erfragen Sie das Konto bei der Schlichtungsbehörde und zahlen Sie jeden Mietzins vor Fälligkeit ganz ein. Bereits fällige Mietzinse können Sie nicht hinterlegen.',
        'Le délai passé, annoncez la consignation par écrit au bailleur. Demandez le compte à l’autorité de conciliation et versez-y chaque loyer entier avant l’échéance. Un loyer déjà échu ne peut pas être consigné.',
        'Scaduto il termine, annunci il deposito per scritto al locatore. Chieda il conto all’autorità di conciliazione e vi versi ogni pigione intera prima della scadenza. Le pigioni già scadute non possono essere depositate.',
        'По истечении срока письменно известите наймодателя о депонировании. Узнайте счёт в примирительном органе и вносите всю плату до срока платежа. Уже просроченную плату депонировать нельзя.',
        'Po isteku roka pisano najavite deponovanje zakupodavcu. Račun zatražite od organa za mirenje i uplaćujte celu zakupninu pre dospeća. Već dospele zakupnine ne mogu se deponovati.',
      ],
      articleIds: ['OR 259g'],
    },
    {
      when: { warnsOfDeposit: true },
      text: [
        'Apply to the conciliation authority within 30 days of the first deposited rent falling due, or the money goes to the landlord.',
        'Rufen Sie innert 30 Tagen seit Fälligkeit des ersten hinterlegten Mietzinses die Schlichtungsbehörde an, sonst fällt das Geld der Vermieterschaft zu.',
        'Saisissez l’autorité de conciliation dans les 30 jours dès l’échéance du premier loyer consigné, sinon l’argent revient au bailleur.',
        'Adisca l’autorità di conciliazione entro 30 giorni dalla scadenza della prima pigione depositata, altrimenti il denaro va al locatore.',
        'Обратитесь в примирительный орган в течение 30 дней со срока первого депонированного платежа, иначе деньги получит наймодатель.',
        'Obratite se organu za mirenje u roku od 30 dana od dospeća prve deponovane zakupnine, inače novac pripada zakupodavcu.',
      ],
      articleIds: ['OR 259h'],
    },
  ],
});
