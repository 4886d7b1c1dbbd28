import { checkDateOrder } from '../../../src/domain/calculators/checkDateOrder';
import { defineTemplate } from '../../../src/domain/templates/Template';
import {
  BLOCKING_PERIODS_VALID_UNTIL_DATE,
  checkEmploymentDates,
  EMPLOYMENT_TYPE_RULE,
} from '../common/employmentNotice';
import { DEADLINE_TITLES } from '../../calculators/deadlineTitles';
import { KEEP_COPY_AND_RECEIPT, SIGN_IN_INK } from '../common/nextSteps';
import { computeValues } from './computeValues';
import { content } from './content';
import { fields } from './fields';

export const template = defineTemplate({
  validUntilDate: BLOCKING_PERIODS_VALID_UNTIL_DATE,
  fields,
  checkValues: values => [
    ...checkEmploymentDates(values),
    ...checkDateOrder('signingDate', values.signingDate, values.noticeReceiptDate),
  ],
  computeValues,
  rules: [
    EMPLOYMENT_TYPE_RULE,
    {
      field: 'noticeReceiptDate',
      severity: 'warning',
      when: { isLate: true },
      text: [
        'Without a blocking period, the time for an objection ended on {objectionDate:date}. Send the letter anyway and get advice at once: claims to salary remain.',
        'Ohne Sperrfrist ist die Einsprachefrist am {objectionDate:date} abgelaufen. Senden Sie den Brief trotzdem und lassen Sie sich sofort beraten: Lohnansprüche bleiben bestehen.',
        'Sans période de protection, le délai d’opposition a expiré le {objectionDate:date}. Envoyez tout de même la lettre et demandez vite conseil : le droit au salaire subsiste.',
        'Senza periodo di protezione, il termine d’opposizione è scaduto il {objectionDate:date}. Invii comunque la lettera e chieda subito consulenza: le pretese salariali restano.',
        'Без защитного периода срок возражения истёк {objectionDate:date}. Всё равно отправьте письмо и срочно обратитесь за консультацией: право на зарплату сохраняется.',
        'Bez zaštitnog perioda rok za prigovor je istekao {objectionDate:date}. Ipak pošaljite pismo i odmah potražite savet: pravo na zaradu ostaje.',
      ],
    },
    {
      field: 'absences',
      severity: 'warning',
      when: { hasSpecialLeave: true },
      text: [
        'The blocking period for this leave is not calculated. The dismissal may be void or end later. The letter reserves your rights; get advice.',
        'Die Sperrfrist für diesen Urlaub wird nicht berechnet. Die Kündigung kann nichtig sein oder später wirken. Der Brief behält Ihre Rechte vor; lassen Sie sich beraten.',
        'La protection liée à cette absence n’est pas calculée. Le licenciement peut être nul ou reporté. La lettre réserve vos droits ; demandez conseil.',
        'La protezione per questo congedo non è calcolata. La disdetta può essere nulla o differita. La lettera riserva i Suoi diritti; chieda consulenza.',
        'Защитный период для этого отпуска не рассчитывается. Увольнение может быть ничтожным или отсроченным. Письмо сохраняет ваши права; обратитесь за консультацией.',
        'Zaštitni period za ovo odsustvo se ne računa. Otkaz može biti ništav ili odložen. Pismo zadržava vaša prava; potražite savet.',
      ],
    },
  ],
  warnings: [
    {
      when: { isInProbation: true, absences: true },
      text: [
        'The notice arrived during probation, when blocking periods do not apply.',
        'Die Kündigung traf in der Probezeit ein. Dann gelten keine Sperrfristen.',
        'Le congé est arrivé pendant le temps d’essai, où les périodes de protection ne s’appliquent pas.',
        'La disdetta è giunta nel tempo di prova, in cui non valgono periodi di protezione.',
        'Уведомление получено в испытательный срок, когда защитные периоды не действуют.',
        'Otkaz je stigao tokom probnog rada, kada zaštitni periodi ne važe.',
      ],
    },
    {
      when: { isProbationUncertain: true },
      text: [
        'The notice arrived one day after probation. A court could still count that day as probation, with 7 days’ notice: deliver the letter at once.',
        'Die Kündigung traf einen Tag nach der Probezeit ein. Ein Gericht könnte diesen Tag noch dazuzählen, mit 7 Tagen Frist: Übergeben Sie den Brief sofort.',
        'Le congé est arrivé le lendemain du temps d’essai. Un tribunal pourrait y inclure ce jour, avec un délai de 7 jours : remettez la lettre sans attendre.',
        'La disdetta è giunta il giorno dopo il tempo di prova. Un giudice potrebbe includervi quel giorno, con 7 giorni di preavviso: consegni subito la lettera.',
        'Уведомление получено на следующий день после испытательного срока. Суд может отнести этот день к нему, и тогда срок составит 7 дней: вручите письмо сразу.',
        'Otkaz je stigao dan posle probnog rada. Sud bi i taj dan mogao da uračuna, uz rok od 7 dana: odmah predajte pismo.',
      ],
    },
    {
      when: { followsBlockingPeriod: true },
      text: [
        'The notice arrived on the first day after a blocking period. Depending on how the days are counted, it may still be void. Get advice.',
        'Die Kündigung traf am ersten Tag nach einer Sperrfrist ein. Je nach Zählweise ist sie dennoch nichtig. Lassen Sie sich beraten.',
        'Le congé est arrivé le lendemain d’une période de protection. Selon le mode de calcul, il peut encore être nul. Demandez conseil.',
        'La disdetta è giunta il giorno dopo un periodo di protezione. A seconda del computo può essere comunque nulla. Chieda consulenza.',
        'Уведомление получено в первый день после защитного периода. При ином подсчёте дней оно ничтожно. Обратитесь за консультацией.',
        'Otkaz je stigao prvog dana posle zaštitnog perioda. Zavisno od računanja, ipak može biti ništav. Potražite savet.',
      ],
    },
    {
      when: { isQuotaUncertain: true },
      text: [
        'Your illness continues into a year of service with a longer blocking period. The employment may end later; get advice.',
        'Ihre Krankheit reicht in ein Dienstjahr mit längerer Sperrfrist. Das Arbeitsverhältnis kann später enden; lassen Sie sich beraten.',
        'Votre maladie se prolonge dans une année de service mieux protégée. Le contrat peut finir plus tard ; demandez conseil.',
        'La malattia prosegue in un anno di servizio con protezione più lunga. Il rapporto può finire più tardi; chieda consulenza.',
        'Болезнь продолжается в году стажа с более долгой защитой. Договор может закончиться позже; обратитесь за консультацией.',
        'Bolest traje i u godini staža sa dužom zaštitom. Radni odnos može prestati kasnije; potražite savet.',
      ],
    },
    {
      when: { hasBlockingIllness: true },
      text: [
        'If you are unfit only for this one workplace, no blocking period applies. The certificate should name no diagnosis.',
        'Sind Sie nur an diesem Arbeitsplatz arbeitsunfähig, gilt keine Sperrfrist. Das Arztzeugnis soll keine Diagnose nennen.',
        'Si l’incapacité se limite à ce poste, aucune protection ne s’applique. Le certificat ne doit pas mentionner de diagnostic.',
        'Se l’incapacità riguarda solo questo posto, non vale alcuna protezione. Il certificato non deve indicare la diagnosi.',
        'Если вы нетрудоспособны только на этом рабочем месте, защитный период не действует. В справке не должно быть диагноза.',
        'Ako ste nesposobni za rad samo na ovom radnom mestu, zaštitni period ne važi. U uverenju ne treba da stoji dijagnoza.',
      ],
    },
  ],
  content,
  nextSteps: [
    { text: SIGN_IN_INK },
    {
      text: [
        'Send it by registered mail today, or hand it over against a receipt. It must reach the employer before the notice period ends, or you lose compensation of up to 6 months’ pay.',
        'Senden Sie den Brief heute eingeschrieben oder übergeben Sie ihn gegen Quittung. Er muss vor Ende der Kündigungsfrist eintreffen, sonst entfällt die Entschädigung von bis zu 6 Monatslöhnen.',
        'Envoyez la lettre aujourd’hui en recommandé ou remettez-la contre reçu. Elle doit parvenir avant la fin du délai de congé, sinon l’indemnité, de 6 mois de salaire au plus, est perdue.',
        'Invii la lettera oggi per raccomandata o la consegni contro ricevuta. Deve giungere prima della fine del termine di disdetta, altrimenti perde l’indennità fino a 6 mesi di salario.',
        'Отправьте письмо сегодня заказным или вручите под расписку. Оно должно прийти до конца срока предупреждения, иначе вы потеряете компенсацию до 6 месячных зарплат.',
        'Pošaljite pismo danas preporučeno ili ga predajte uz potvrdu. Mora stići pre kraja otkaznog roka, inače gubite naknadu do 6 mesečnih zarada.',
      ],
      articleIds: ['OR 336a', 'OR 336b'],
      deadline: {
        dateKey: 'objectionDate',
        delivery: 'arrive',
        title: DEADLINE_TITLES.abusiveDismissalObjection,
      },
    },
    { text: KEEP_COPY_AND_RECEIPT },
    {
      text: [
        'Report for work as soon as you are able to. Sign no termination agreement or final settlement without advice.',
        'Erscheinen Sie zur Arbeit, sobald Sie können. Unterschreiben Sie ohne Beratung keine Aufhebungsvereinbarung und keine Saldoerklärung.',
        'Présentez-vous au travail dès que vous le pouvez. Ne signez ni convention de départ ni solde de tout compte sans conseil.',
        'Si presenti al lavoro appena può. Non firmi accordi di scioglimento o dichiarazioni a saldo senza consulenza.',
        'Выходите на работу, как только сможете. Не подписывайте соглашение о расторжении или отказ от претензий без консультации.',
        'Javite se na posao čim budete mogli. Bez saveta ne potpisujte sporazumni raskid ni izjavu o namirenju.',
      ],
      articleIds: ['OR 324', 'OR 336c'],
    },
    {
      text: [
        'Register with the job centre (RAV) now, look for work and keep proof of your applications.',
        'Melden Sie sich jetzt beim RAV an, suchen Sie eine Stelle und bewahren Sie Ihre Bewerbungen auf.',
        'Inscrivez-vous dès maintenant à l’ORP, cherchez un emploi et gardez la preuve de vos candidatures.',
        'Si annunci subito all’URC, cerchi lavoro e conservi le prove delle candidature.',
        'Уже сейчас встаньте на учёт в центре занятости (RAV), ищите работу и сохраняйте отклики.',
        'Odmah se prijavite službi za zapošljavanje (RAV), tražite posao i čuvajte dokaze o prijavama.',
      ],
      articleIds: ['AVIG 17'],
    },
    {
      text: [
        'Without an agreement, claim compensation at the conciliation authority within 180 days of the end of employment. This date is counted from the earliest possible end.',
        'Ohne Einigung müssen Sie die Entschädigung innert 180 Tagen nach dem Ende der Anstellung bei der Schlichtungsbehörde einklagen. Dieses Datum ist ab dem frühestmöglichen Ende gerechnet.',
        'Faute d’accord, réclamez l’indemnité devant l’autorité de conciliation dans les 180 jours dès la fin du contrat. Cette date part de la fin la plus proche possible.',
        'Senza accordo, chieda l’indennità all’autorità di conciliazione entro 180 giorni dalla fine del rapporto. Questa data è calcolata dalla prima fine possibile.',
        'Если договориться не удалось, потребуйте компенсацию в примирительном органе в течение 180 дней после окончания работы. Дата отсчитана от самого раннего возможного окончания.',
        'Ako nema dogovora, zatražite naknadu pred organom za mirenje u roku od 180 dana od prestanka rada. Datum je računat od najranijeg mogućeg prestanka.',
      ],
      articleIds: ['OR 336b'],
      deadline: {
        dateKey: 'actionDate',
        delivery: 'post',
        title: [
          'Claim for compensation',
          'Klage auf Entschädigung',
          'Action en indemnité',
          'Azione d’indennità',
          'Иск о компенсации',
          'Tužba za naknadu',
        ],
      },
    },
  ],
});
