import { checkDateOrder } from '../../../src/domain/calculators/checkDateOrder';
import { defineTemplate } from '../../../src/domain/templates/Template';
import {
  BLOCKING_PERIODS_VALID_UNTIL_DATE,
  checkEmploymentDates,
  EMPLOYMENT_TYPE_RULE,
  isSpecialLeaveItem,
} from '../common/employmentNotice';
import { SEND_TO_ARRIVE, CO_TENANT_SIGNING_STEP } from '../common/housing/tenancy';
import { REGISTERED_LETTER_HEAD } from '../common/letter';
import { KEEP_COPY_AND_RECEIPT, SIGN_IN_INK } from '../common/nextSteps';
import { computeValues } from './computeValues';
import { contractLetter } from './contractContent';
import { employeeLetter, employerLetter } from './employmentContent';
import {
  fields,
  HAS_LETTER,
  IS_CUSTOMER,
  IS_EMPLOYEE,
  IS_EMPLOYER,
  IS_LANDLORD,
  IS_OTHER_CONTRACT,
  IS_POLICYHOLDER,
  IS_TENANT,
} from './fields';
import { landlordChecklist, NEEDS_OFFICIAL_FORM, tenantLetter } from './leaseContent';

const ARRIVAL_DEADLINE = {
  dateKey: 'arrivalDate',
  delivery: 'arrive',
  title: [
    'Termination notice',
    'Kündigung',
    'Résiliation',
    'Disdetta',
    'Уведомление о расторжении',
    'Otkaz',
  ],
} as const;

export const template = defineTemplate({
  validUntilDate: BLOCKING_PERIODS_VALID_UNTIL_DATE,
  fields,
  checkValues: values => [
    ...checkEmploymentDates(values),
    ...checkDateOrder('noticeReceiptDate', values.noticeReceiptDate, values.signingDate),
    ...checkDateOrder('earlyReturnDate', values.earlyReturnDate, values.noticeReceiptDate),
  ],
  computeValues,
  rules: [
    EMPLOYMENT_TYPE_RULE,
    {
      field: 'noticeReceiptDate',
      severity: 'error',
      when: { unblockedDate: true },
      text: [
        'Notice that arrives in a blocking period is void, and the day after it is not safe. Give notice on {unblockedDate:date} at the earliest.',
        'In einer Sperrfrist ist die Kündigung nichtig, und auch der Tag danach ist unsicher. Kündigen Sie frühestens am {unblockedDate:date}.',
        'Un congé reçu en période de protection est nul, et le lendemain reste incertain. Donnez-le au plus tôt le {unblockedDate:date}.',
        'In un periodo di protezione la disdetta è nulla e anche il giorno dopo è incerto. La dia al più presto il {unblockedDate:date}.',
        'В защитный период увольнение ничтожно, и следующий день тоже ненадёжен. Увольняйте не ранее {unblockedDate:date}.',
        'Otkaz u zaštitnom periodu je ništav, a ni sledeći dan nije siguran. Dajte otkaz najranije {unblockedDate:date}.',
      ],
    },
    {
      field: 'absences',
      severity: 'error',
      when: values =>
        values.noticeGivenBy === 'employer' &&
        !values.isInProbation &&
        values.absences.some(isSpecialLeaveItem),
      text: [
        'This leave has a blocking period that the app does not calculate. The notice could be void: get advice first.',
        'Für diesen Urlaub gilt eine Sperrfrist, die die App nicht berechnet. Die Kündigung könnte nichtig sein: Lassen Sie sich zuerst beraten.',
        'Cette absence ouvre une protection que l’app ne calcule pas. Le congé pourrait être nul : demandez d’abord conseil.',
        'Per questo congedo vale una protezione che l’app non calcola. La disdetta potrebbe essere nulla: chieda prima consulenza.',
        'Защитный период для этого отпуска приложение не рассчитывает. Увольнение может быть ничтожным: сначала проконсультируйтесь.',
        'Zaštitni period za ovo odsustvo aplikacija ne računa. Otkaz bi mogao biti ništav: prvo potražite savet.',
      ],
    },
    {
      field: 'earlyReturnDate',
      severity: 'error',
      when: ({ earlyReturnDate, noticeEndDate }) =>
        earlyReturnDate !== undefined &&
        noticeEndDate !== undefined &&
        earlyReturnDate >= noticeEndDate,
      text: [
        'You can end the lease on {noticeEndDate:date} without a replacement. Leave this field empty.',
        'Sie können ohne Nachmieter auf den {noticeEndDate:date} kündigen. Lassen Sie dieses Feld leer.',
        'Vous pouvez résilier pour le {noticeEndDate:date} sans remplaçant. Laissez ce champ vide.',
        'Può disdire per il {noticeEndDate:date} senza subentrante. Lasci vuoto questo campo.',
        'Договор можно закончить {noticeEndDate:date} без нового нанимателя. Оставьте поле пустым.',
        'Možete otkazati za {noticeEndDate:date} bez novog zakupca. Ostavite ovo polje prazno.',
      ],
    },
    {
      field: 'statedEndDate',
      severity: 'warning',
      when: ({ statedEndDate, noticeEndDate }) =>
        statedEndDate !== undefined &&
        noticeEndDate !== undefined &&
        statedEndDate !== noticeEndDate,
      text: [
        '{statedEndDate} does not fit the notice period and end dates. The notice is for {noticeEndDate:date}.',
        'Der {statedEndDate} passt nicht zu Frist und Terminen. Gekündigt wird auf den {noticeEndDate:date}.',
        'Le {statedEndDate} ne correspond pas au délai et aux termes. Le congé est donné pour le {noticeEndDate:date}.',
        'Il {statedEndDate} non corrisponde a preavviso e scadenze. La disdetta è data per il {noticeEndDate:date}.',
        'Дата {statedEndDate} не соответствует срокам. Договор расторгается с {noticeEndDate:date}.',
        'Datum {statedEndDate} ne odgovara roku i terminima. Otkaz se daje za {noticeEndDate:date}.',
      ],
    },
    {
      field: 'contractEndDate',
      severity: 'warning',
      when: { isLate: true },
      text: [
        'The notice arrives too late for this date. It will count for the next possible one.',
        'Für diesen Termin trifft die Kündigung zu spät ein. Sie gilt dann für den nächstmöglichen.',
        'La résiliation arrive trop tard pour cette échéance. Elle vaudra pour la suivante.',
        'La disdetta arriva troppo tardi per questa scadenza. Varrà per la successiva.',
        'Для этой даты уведомление придёт слишком поздно. Оно подействует со следующей.',
        'Za ovaj termin otkaz stiže prekasno. Važiće za sledeći mogući.',
      ],
    },
  ],
  warnings: [
    {
      when: { earlyReturnDate: true },
      text: [
        'You are released early only if you propose one solvent, acceptable tenant who takes over on the same terms. Otherwise you owe rent until {noticeEndDate:date}.',
        'Vorzeitig befreit sind Sie nur mit einer zahlungsfähigen, zumutbaren Person, die den Vertrag zu gleichen Bedingungen übernimmt. Sonst schulden Sie den Mietzins bis {noticeEndDate:date}.',
        'La libération anticipée suppose une personne solvable et acceptable qui reprenne le bail aux mêmes conditions. Sinon le loyer est dû jusqu’au {noticeEndDate:date}.',
        'La liberazione anticipata richiede una persona solvibile e idonea che subentri alle stesse condizioni. Altrimenti la pigione è dovuta fino al {noticeEndDate:date}.',
        'Досрочно вас освободят, только если платёжеспособный и приемлемый наниматель примет договор на тех же условиях. Иначе платить придётся до {noticeEndDate:date}.',
        'Pre roka ste oslobođeni samo uz platežno sposobnog, prihvatljivog zakupca koji preuzima iste uslove. Inače dugujete zakupninu do {noticeEndDate:date}.',
      ],
    },
    {
      when: IS_EMPLOYEE,
      text: [
        'If you resign, illness, accident or pregnancy will not extend your employment. Without a new job, you usually lose 31 to 60 days of unemployment benefit.',
        'Kündigen Sie selbst, verlängern Krankheit, Unfall oder Schwangerschaft die Anstellung nicht. Ohne neue Stelle verlieren Sie in der Regel 31 bis 60 Taggelder der Arbeitslosenversicherung.',
        'Si vous démissionnez, ni maladie, ni accident, ni grossesse ne prolongent le contrat. Sans nouvel emploi, vous perdez en général 31 à 60 indemnités de chômage.',
        'Se si dimette, malattia, infortunio o gravidanza non prolungano l’impiego. Senza un nuovo posto perde di regola da 31 a 60 indennità di disoccupazione.',
        'Если вы увольняетесь сами, болезнь, травма или беременность не продлят договор. Без новой работы вы обычно теряете пособие по безработице за 31–60 дней.',
        'Ako sami date otkaz, bolest, nezgoda ili trudnoća ne produžavaju radni odnos. Bez novog posla obično gubite 31 do 60 dana naknade za nezaposlenost.',
      ],
    },
    {
      when: IS_EMPLOYER,
      text: [
        'A collective agreement may set other rules. Illness, pregnancy or service during the notice period, and untaken leave of the other parent, can postpone the end.',
        'Ein GAV kann andere Regeln vorsehen. Krankheit, Schwangerschaft oder Dienst in der Kündigungsfrist und nicht bezogener Urlaub des anderen Elternteils können das Ende hinausschieben.',
        'Une CCT peut prévoir d’autres règles. Maladie, grossesse ou service pendant le délai, et le congé non pris de l’autre parent, peuvent reporter la fin.',
        'Un CCL può prevedere altre regole. Malattia, gravidanza o servizio durante il preavviso e il congedo non goduto dell’altro genitore possono differire la fine.',
        'Коллективный договор может устанавливать иное. Болезнь, беременность или служба в срок предупреждения и неиспользованный отпуск второго родителя могут отсрочить окончание.',
        'Kolektivni ugovor može propisati druga pravila. Bolest, trudnoća ili služba u otkaznom roku i neiskorišćeno odsustvo drugog roditelja mogu odložiti prestanak.',
      ],
    },
    {
      when: { isUncertain: true },
      text: [
        'The illness continues into a year of service with a longer blocking period. Get advice before you give notice.',
        'Die Krankheit reicht in ein Dienstjahr mit längerer Sperrfrist. Lassen Sie sich vor der Kündigung beraten.',
        'La maladie se prolonge dans une année de service mieux protégée. Demandez conseil avant de résilier.',
        'La malattia prosegue in un anno di servizio con protezione più lunga. Chieda consulenza prima di disdire.',
        'Болезнь продолжается в году стажа с более долгой защитой. Проконсультируйтесь до увольнения.',
        'Bolest traje i u godini staža sa dužom zaštitom. Potražite savet pre otkaza.',
      ],
    },
    {
      when: IS_CUSTOMER,
      text: [
        'Check the contract for its minimum term, notice period and required form. Basic health insurance has its own template.',
        'Prüfen Sie im Vertrag Mindestdauer, Frist und verlangte Form. Für die Grundversicherung gibt es eine eigene Vorlage.',
        'Vérifiez dans le contrat la durée minimale, le délai et la forme exigée. L’assurance-maladie de base a son propre modèle.',
        'Verifichi nel contratto durata minima, preavviso e forma richiesta. Per la cassa malati di base c’è un modello apposito.',
        'Проверьте в договоре минимальный срок, срок предупреждения и форму. Для базовой медстраховки есть свой шаблон.',
        'Proverite u ugovoru najkraće trajanje, rok i traženu formu. Za osnovno zdravstveno osiguranje postoji poseban šablon.',
      ],
    },
  ],
  checklist: { when: IS_LANDLORD, content: landlordChecklist },
  content: [
    { letterHead: REGISTERED_LETTER_HEAD },
    { when: IS_TENANT, content: tenantLetter },
    { when: IS_EMPLOYEE, content: employeeLetter },
    { when: IS_EMPLOYER, content: employerLetter },
    { when: IS_OTHER_CONTRACT, content: contractLetter },
  ],
  nextSteps: [
    {
      when: IS_POLICYHOLDER,
      text: [
        'If you still need the cover, wait until a new insurer has accepted you.',
        'Brauchen Sie den Schutz weiterhin, warten Sie die Zusage des neuen Versicherers ab.',
        'Si vous avez encore besoin de la couverture, attendez l’acceptation du nouvel assureur.',
        'Se la copertura Le serve ancora, attenda l’accettazione del nuovo assicuratore.',
        'Если защита вам ещё нужна, дождитесь согласия нового страховщика.',
        'Ako vam je pokriće i dalje potrebno, sačekajte potvrdu novog osiguravača.',
      ],
      articleIds: ['VVG 35a'],
    },
    {
      when: NEEDS_OFFICIAL_FORM,
      text: [
        'Fill in the canton’s official form with the dates from the checklist and sign it by hand.',
        'Füllen Sie das amtliche Formular des Kantons mit den Daten der Checkliste aus und unterschreiben Sie von Hand.',
        'Remplissez la formule officielle du canton avec les dates de la liste et signez-la à la main.',
        'Compili il modulo ufficiale del Cantone con le date della lista e lo firmi a mano.',
        'Заполните официальный бланк кантона по датам из памятки и подпишите от руки.',
        'Popunite zvanični obrazac kantona datumima sa liste i potpišite ga svojeručno.',
      ],
      articleIds: ['OR 266l', 'OR 266n', 'OR 266o'],
    },
    { when: HAS_LETTER, text: SIGN_IN_INK },
    CO_TENANT_SIGNING_STEP,
    {
      when: { spouseName: true },
      text: [
        '{spouseName} must sign too, or the notice is void.',
        '{spouseName} muss mitunterschreiben, sonst ist die Kündigung nichtig.',
        '{spouseName} doit aussi signer, sinon le congé est nul.',
        'Deve firmare anche {spouseName}, altrimenti la disdetta è nulla.',
        'Нужна и подпись: {spouseName}. Без неё расторжение ничтожно.',
        'I {spouseName} mora da potpiše, inače je otkaz ništav.',
      ],
      articleIds: ['OR 266m', 'OR 266o'],
    },
    {
      when: values => values.noticeGivenBy !== 'employer',
      text: SEND_TO_ARRIVE,
      deadline: ARRIVAL_DEADLINE,
    },
    // Unlike the other notices, a dismissal that arrives early can fall into a blocking period.
    {
      when: IS_EMPLOYER,
      text: [
        'Hand it over on {noticeReceiptDate}, against a signature or before a witness. Registered mail counts from the day it arrives or can first be collected. For any other day, check the end date and the blocking periods again.',
        'Übergeben Sie den Brief am {noticeReceiptDate} gegen Unterschrift oder vor Zeugen. Ein Einschreiben gilt ab dem Empfang oder dem ersten möglichen Abholtag. Prüfen Sie für jeden anderen Tag Endtermin und Sperrfristen neu.',
        'Remettez la lettre le {noticeReceiptDate} contre signature ou devant témoin. Un recommandé vaut dès sa réception ou le premier jour de retrait possible. Pour tout autre jour, revérifiez le terme et les périodes de protection.',
        'Consegni la lettera il {noticeReceiptDate} contro firma o davanti a testimoni. Una raccomandata vale dalla ricezione o dal primo giorno utile per il ritiro. Per ogni altro giorno riverifichi scadenza e periodi di protezione.',
        'Вручите письмо {noticeReceiptDate} под подпись или при свидетеле. Заказное действует со дня получения или первого дня, когда его можно забрать. Для любой другой даты заново проверьте окончание и защитные периоды.',
        'Predajte pismo {noticeReceiptDate} uz potpis ili pred svedokom. Preporučeno pismo važi od prijema ili prvog dana kada se može preuzeti. Za svaki drugi dan ponovo proverite datum prestanka i zaštitne periode.',
      ],
      articleIds: ['OR 335c', 'OR 336c'],
      deadline: ARRIVAL_DEADLINE,
    },
    { text: KEEP_COPY_AND_RECEIPT },
    {
      when: { earlyReturnDate: true },
      text: [
        'Send the replacement’s signed application and debt register extract, and keep copies.',
        'Reichen Sie die unterschriebene Bewerbung und den Betreibungsauszug der Nachmieterschaft ein und behalten Sie Kopien.',
        'Transmettez la candidature signée et l’extrait des poursuites du remplaçant, et gardez-en copie.',
        'Trasmetta la candidatura firmata e l’estratto delle esecuzioni del subentrante e ne tenga copia.',
        'Передайте подписанную заявку нового нанимателя и его выписку из реестра взысканий, сохранив копии.',
        'Dostavite potpisanu prijavu novog zakupca i njegov izvod iz registra naplate i sačuvajte kopije.',
      ],
      articleIds: ['OR 264'],
    },
    {
      when: IS_TENANT,
      text: [
        'Return the premises clean and with all keys. Sign the handover report only if you agree with it: normal wear is not your cost.',
        'Geben Sie das Mietobjekt gereinigt und mit allen Schlüsseln zurück. Unterschreiben Sie das Protokoll nur, wenn es stimmt: Normale Abnützung zahlen Sie nicht.',
        'Rendez l’objet nettoyé, avec toutes les clés. Ne signez l’état des lieux que s’il est exact : l’usure normale n’est pas à votre charge.',
        'Riconsegni l’ente pulito e con tutte le chiavi. Firmi il verbale solo se è corretto: la normale usura non è a Suo carico.',
        'Верните помещение убранным и со всеми ключами. Подписывайте акт, только если он верен: за обычный износ вы не платите.',
        'Vratite prostor očišćen i sa svim ključevima. Zapisnik potpišite samo ako je tačan: redovno habanje ne plaćate.',
      ],
      articleIds: ['OR 267', 'OR 267a'],
    },
    {
      when: IS_EMPLOYEE,
      text: [
        'Without a new job, register with the job centre (RAV) now, keep proof of your applications and arrange accident cover.',
        'Ohne neue Stelle: Melden Sie sich jetzt beim RAV an, bewahren Sie Ihre Bewerbungen auf und regeln Sie die Unfalldeckung.',
        'Sans nouvel emploi, inscrivez-vous dès maintenant à l’ORP, gardez vos candidatures et réglez la couverture accidents.',
        'Senza un nuovo posto, si annunci subito all’URC, conservi le candidature e regoli la copertura infortuni.',
        'Если новой работы нет, встаньте на учёт в RAV, сохраняйте отклики и оформите страховку от несчастных случаев.',
        'Ako nemate novi posao, odmah se prijavite RAV-u, čuvajte prijave i regulišite osiguranje od nezgode.',
      ],
      articleIds: ['AVIG 17', 'AVIG 30', 'UVG 3'],
    },
    {
      when: IS_EMPLOYER,
      text: [
        'Give your true reasons in writing if asked. An abusive dismissal costs up to 6 months’ pay. All claims fall due on the last day.',
        'Begründen Sie die Kündigung auf Verlangen schriftlich und wahr. Eine missbräuchliche Kündigung kostet bis zu 6 Monatslöhne. Am letzten Tag werden alle Forderungen fällig.',
        'Sur demande, donnez vos vrais motifs par écrit. Un congé abusif coûte jusqu’à 6 mois de salaire. Toutes les créances sont exigibles le dernier jour.',
        'Su richiesta indichi per scritto i veri motivi. Una disdetta abusiva costa fino a 6 mesi di salario. L’ultimo giorno tutti i crediti diventano esigibili.',
        'По требованию письменно назовите истинные причины. Недобросовестное увольнение стоит до 6 месячных зарплат. В последний день наступает срок всех выплат.',
        'Na zahtev pisano navedite prave razloge. Zloupotreba otkaza košta do 6 mesečnih zarada. Poslednjeg dana dospevaju sva potraživanja.',
      ],
      articleIds: ['OR 335', 'OR 336a', 'OR 339'],
    },
  ],
});
