import type { ContentNode } from '../../../src/domain/templates/Template';
import {
  GROUNDS,
  PARTY_ROWS,
  REQUESTS_INTRODUCTION,
  STATED_REASONS,
} from '../common/housing/conciliation';
import { TENANT_CLOSING, TENANT_SIGNATURES } from '../common/housing/tenancy';
import { REGISTERED_LETTER_HEAD, SALUTATION } from '../common/letter';
import { ALLOWS_EXTENSION } from './fields';

export const content: readonly ContentNode[] = [
  { letterHead: REGISTERED_LETTER_HEAD },
  {
    heading: [
      'Application for conciliation: protection against termination (Art. 273 CO)',
      'Schlichtungsgesuch betreffend Kündigungsschutz (Art. 273 OR)',
      'Requête de conciliation : protection contre le congé (art. 273 CO)',
      'Istanza di conciliazione: protezione dalla disdetta (art. 273 CO)',
      'Заявление о примирении: защита от расторжения найма (ст. 273 OR)',
      'Zahtev za mirenje: zaštita od otkaza zakupa (čl. 273 OR)',
    ],
  },
  PARTY_ROWS,
  SALUTATION,
  REQUESTS_INTRODUCTION,
  {
    style: 'numbered',
    isLocked: true,
    list: [
      {
        when: { disputesValidity: true },
        text: [
          'The notice for {statedEndDate} is to be declared void or ineffective.',
          'Es sei festzustellen, dass die Kündigung per {statedEndDate} nichtig bzw. unwirksam ist.',
          'Constater la nullité ou l’inefficacité du congé donné pour le {statedEndDate}.',
          'È accertata la nullità o l’inefficacia della disdetta per il {statedEndDate}.',
          'Признать расторжение с {statedEndDate} ничтожным или не имеющим силы.',
          'Da se utvrdi da je otkaz za {statedEndDate} ništav ili bez dejstva.',
        ],
      },
      {
        when: { requestsAnnulment: true },
        text: [
          '{disputesValidity|Alternatively, the|The} notice for {statedEndDate} is to be annulled as abusive.',
          '{disputesValidity|Eventualiter|Es} sei die Kündigung per {statedEndDate} als missbräuchlich aufzuheben.',
          '{disputesValidity|Subsidiairement, annuler|Annuler} le congé donné pour le {statedEndDate}.',
          '{disputesValidity|In via subordinata, la|La} disdetta per il {statedEndDate} è annullata siccome abusiva.',
          '{disputesValidity|В ином случае отменить|Отменить} расторжение с {statedEndDate} как недобросовестное.',
          '{disputesValidity|Podredno, da|Da} se otkaz za {statedEndDate} poništi kao zloupotreba.',
        ],
      },
      {
        when: ALLOWS_EXTENSION,
        text: [
          '{contestsNotice|If the notice stands, the|The} lease is to be extended by {requestedMonths} {requestedMonths|month|months} beyond {statedEndDate}.',
          '{contestsNotice|Für den Fall der Gültigkeit der Kündigung|Es} sei das Mietverhältnis über den {statedEndDate} hinaus um {requestedMonths} {requestedMonths|Monat|Monate} zu erstrecken.',
          '{contestsNotice|Si le congé est jugé valable, prolonger|Prolonger} le bail de {requestedMonths} mois au-delà du {statedEndDate}.',
          '{contestsNotice|Se la disdetta è ritenuta valida, la|La} locazione è protratta di {requestedMonths} {requestedMonths|mese|mesi} oltre il {statedEndDate}.',
          '{contestsNotice|Если расторжение действительно, продлить|Продлить} наём на {requestedMonths} {requestedMonths|месяц|месяца|месяцев} после {statedEndDate}.',
          '{contestsNotice|Ako otkaz važi, da|Da} se zakup produži za {requestedMonths} {requestedMonths|mesec|meseca|meseci} posle {statedEndDate}.',
        ],
      },
    ],
  },
  { subheading: GROUNDS },
  {
    when: { serviceDate: true },
    text: [
      'The notice counts as received on {serviceDate:date}.{isLate|| The 30-day period is observed.}',
      'Die Kündigung ist am {serviceDate:date} zugegangen.{isLate|| Die Frist von 30 Tagen ist gewahrt.}',
      'Le congé est réputé reçu le {serviceDate:date}.{isLate|| Le délai de 30 jours est respecté.}',
      'La disdetta è considerata ricevuta il {serviceDate:date}.{isLate|| Il termine di 30 giorni è rispettato.}',
      'Уведомление считается полученным {serviceDate:date}.{isLate|| Срок в 30 дней соблюдён.}',
      'Otkaz se smatra primljenim {serviceDate:date}.{isLate|| Rok od 30 dana je ispoštovan.}',
    ],
  },
  {
    when: { letterDate: true },
    text: [
      'The notice is dated {letterDate}.',
      'Die Kündigung datiert vom {letterDate}.',
      'Le congé est daté du {letterDate}.',
      'La disdetta è datata {letterDate}.',
      'Уведомление датировано {letterDate}.',
      'Otkaz nosi datum {letterDate}.',
    ],
  },
  {
    when: { isVoid: true },
    content: [
      [
        'The notice is void for the following defect of form (Art. 266o CO).',
        'Die Kündigung ist wegen Formmangels nichtig (Art. 266o OR).',
        'Le congé est nul pour vice de forme (art. 266o CO).',
        'La disdetta è nulla per vizio di forma (art. 266o CO).',
        'Расторжение ничтожно из-за нарушения формы (ст. 266o OR).',
        'Otkaz je ništav zbog nedostatka forme (čl. 266o OR).',
      ],
      {
        list: [
          {
            when: { isNotInWriting: true },
            text: [
              'It was not given in writing with a valid signature (Art. 266l para. 1 CO).',
              'Sie erfolgte nicht schriftlich mit gültiger Unterschrift (Art. 266l Abs. 1 OR).',
              'Il n’a pas été donné par un écrit valablement signé (art. 266l al. 1 CO).',
              'Non è stata data per scritto con firma valida (art. 266l cpv. 1 CO).',
              'Нет письменной формы с действительной подписью (ст. 266l ч. 1 OR).',
              'Nije dat u pisanom obliku sa važećim potpisom (čl. 266l st. 1 OR).',
            ],
          },
          {
            when: { usesOfficialForm: false },
            text: [
              'The form approved by the canton was not used (Art. 266l para. 2 CO).',
              'Das vom Kanton genehmigte Formular wurde nicht verwendet (Art. 266l Abs. 2 OR).',
              'La formule agréée par le canton n’a pas été utilisée (art. 266l al. 2 CO).',
              'Non è stato usato il modulo approvato dal Cantone (art. 266l cpv. 2 CO).',
              'Не использован бланк, утверждённый кантоном (ст. 266l ч. 2 OR).',
              'Nije korišćen obrazac koji je odobrio kanton (čl. 266l st. 2 OR).',
            ],
          },
          {
            when: { isFamilyHome: true, isSpouseIncluded: false },
            text: [
              'It concerns the family home and was not served separately on each spouse or registered partner (Art. 266n CO).',
              'Sie betrifft die Wohnung der Familie und wurde nicht beiden Ehegatten bzw. eingetragenen Partnern separat zugestellt (Art. 266n OR).',
              'Il vise le logement de la famille et n’a pas été communiqué séparément à chaque conjoint ou partenaire enregistré (art. 266n CO).',
              'Riguarda l’abitazione familiare e non è stata notificata separatamente a ciascun coniuge o partner registrato (art. 266n CO).',
              'Оно касается семейного жилья и не вручено каждому супругу или партнёру отдельно (ст. 266n OR).',
              'Odnosi se na porodični stan, a nije posebno dostavljen svakom supružniku ili partneru (čl. 266n OR).',
            ],
          },
        ],
      },
    ],
  },
  STATED_REASONS,
  {
    when: { statedReasons: false },
    text: [
      'The tenant requests that the landlord give reasons for the notice (Art. 271 para. 2 CO).',
      'Die Mieterschaft verlangt, dass die Kündigung begründet wird (Art. 271 Abs. 2 OR).',
      'La partie locataire demande que le congé soit motivé (art. 271 al. 2 CO).',
      'La parte conduttrice chiede che la disdetta sia motivata (art. 271 cpv. 2 CO).',
      'Наниматель требует обосновать расторжение (ст. 271 ч. 2 OR).',
      'Zakupac traži da se otkaz obrazloži (čl. 271 st. 2 OR).',
    ],
  },
  {
    when: { noticeType: ['arrears', 'breach'] },
    text: [
      'The tenant disputes that the conditions for an extraordinary notice are met.',
      'Die Mieterschaft bestreitet, dass die Voraussetzungen einer ausserordentlichen Kündigung erfüllt sind.',
      'La partie locataire conteste que les conditions d’un congé extraordinaire soient réunies.',
      'La parte conduttrice contesta che siano date le condizioni di una disdetta straordinaria.',
      'Наниматель оспаривает наличие условий для досрочного расторжения.',
      'Zakupac osporava da su ispunjeni uslovi za vanredni otkaz.',
    ],
  },
  {
    when: { challengeGround: 'badFaith' },
    text: [
      'The notice serves no legitimate interest and is contrary to good faith (Art. 271 para. 1 CO).',
      'Die Kündigung beruht auf keinem schützenswerten Interesse und verstösst gegen Treu und Glauben (Art. 271 Abs. 1 OR).',
      'Le congé ne répond à aucun intérêt digne de protection et contrevient à la bonne foi (art. 271 al. 1 CO).',
      'La disdetta non risponde ad alcun interesse degno di protezione ed è contraria alla buona fede (art. 271 cpv. 1 CO).',
      'Расторжение не основано на законном интересе и противоречит добросовестности (ст. 271 ч. 1 OR).',
      'Otkaz se ne zasniva na opravdanom interesu i protivan je savesnosti i poštenju (čl. 271 st. 1 OR).',
    ],
  },
  {
    when: { challengeGround: 'retaliation' },
    text: [
      'Notice was given because the tenant asserted claims under the lease in good faith (Art. 271a para. 1 CO).',
      'Gekündigt wurde, weil die Mieterschaft nach Treu und Glauben Ansprüche aus dem Mietverhältnis geltend gemacht hat (Art. 271a Abs. 1 OR).',
      'Le congé a été donné parce que la partie locataire a fait valoir de bonne foi des prétentions découlant du bail (art. 271a al. 1 CO).',
      'La disdetta è stata data perché la parte conduttrice ha fatto valere in buona fede pretese derivanti dalla locazione (art. 271a cpv. 1 CO).',
      'Договор расторгнут потому, что наниматель добросовестно заявил требования по нему (ст. 271a ч. 1 OR).',
      'Otkaz je dat zato što je zakupac savesno isticao zahteve iz zakupa (čl. 271a st. 1 OR).',
    ],
  },
  {
    when: { challengeGround: 'pressure' },
    text: [
      'The notice is meant to impose worse terms, a rent adjustment or the purchase of the home on the tenant (Art. 271a para. 1 CO).',
      'Die Kündigung dient dazu, eine nachteilige Vertragsänderung, eine Mietzinsanpassung oder den Kauf der Wohnung durchzusetzen (Art. 271a Abs. 1 OR).',
      'Le congé vise à imposer une modification défavorable du bail, une adaptation du loyer ou l’achat du logement (art. 271a al. 1 CO).',
      'La disdetta mira a imporre una modifica sfavorevole del contratto, un adeguamento della pigione o l’acquisto dell’abitazione (art. 271a cpv. 1 CO).',
      'Цель расторжения: навязать худшие условия, изменение платы или покупку жилья (ст. 271a ч. 1 OR).',
      'Otkazom se nameću lošiji uslovi, izmena zakupnine ili kupovina stana (čl. 271a st. 1 OR).',
    ],
  },
  {
    when: { challengeGround: 'proceedings' },
    text: [
      'Notice was given during proceedings concerning the lease, or in the three-year protected period after a dispute (Art. 271a CO).',
      'Gekündigt wurde während eines Verfahrens aus dem Mietverhältnis oder in der dreijährigen Sperrfrist nach einer Streitigkeit (Art. 271a OR).',
      'Le congé a été donné pendant une procédure liée au bail ou durant le délai de protection de trois ans qui suit un litige (art. 271a CO).',
      'La disdetta è stata data durante un procedimento relativo alla locazione o nel periodo di protezione di tre anni dopo una vertenza (art. 271a CO).',
      'Договор расторгнут во время разбирательства по найму или в трёхлетний защитный период после спора (ст. 271a OR).',
      'Otkaz je dat tokom postupka u vezi sa zakupom ili u trogodišnjem zaštitnom periodu posle spora (čl. 271a OR).',
    ],
  },
  {
    when: { challengeGround: 'familyChange' },
    text: [
      'Notice was given because of a change in the tenant’s family situation that causes the landlord no significant disadvantage (Art. 271a para. 1 CO).',
      'Gekündigt wurde wegen einer Änderung der familiären Situation, aus der der Vermieterschaft keine wesentlichen Nachteile entstehen (Art. 271a Abs. 1 OR).',
      'Le congé est dû à un changement de la situation familiale sans inconvénient majeur pour la partie bailleresse (art. 271a al. 1 CO).',
      'La disdetta è dovuta a un mutamento della situazione familiare senza svantaggi essenziali per la parte locatrice (art. 271a cpv. 1 CO).',
      'Договор расторгнут из-за перемен в семье, не причиняющих наймодателю существенного ущерба (ст. 271a ч. 1 OR).',
      'Otkaz je dat zbog promene porodičnih prilika koja zakupodavcu ne nanosi bitnu štetu (čl. 271a st. 1 OR).',
    ],
  },
  { when: { circumstances: true }, text: '{circumstances}' },
  {
    when: ALLOWS_EXTENSION,
    content: [
      [
        'The end of the lease would cause hardship that the landlord’s interests do not justify (Art. 272 CO).',
        'Die Beendigung der Miete hätte eine Härte zur Folge, die durch die Interessen der Vermieterschaft nicht zu rechtfertigen ist (Art. 272 OR).',
        'La fin du bail aurait des conséquences pénibles que les intérêts de la partie bailleresse ne justifient pas (art. 272 CO).',
        'La fine della locazione avrebbe effetti gravosi che gli interessi della parte locatrice non giustificano (art. 272 CO).',
        'Окончание найма повлекло бы тяготы, которые не оправданы интересами наймодателя (ст. 272 OR).',
        'Prestanak zakupa izazvao bi teškoće koje interesi zakupodavca ne opravdavaju (čl. 272 OR).',
      ],
      '{hardship}',
    ],
  },
  TENANT_CLOSING,
  { signatures: TENANT_SIGNATURES },
  {
    note: [
      'Enclosures: lease; notice with its envelope and any collection slip',
      'Beilagen: Mietvertrag; Kündigung samt Umschlag und allfälliger Abholungseinladung',
      'Annexes : bail ; congé, avec son enveloppe et l’éventuel avis de retrait',
      'Allegati: contratto di locazione; disdetta con la busta e l’eventuale invito di ritiro',
      'Приложения: договор найма; уведомление с конвертом и почтовым извещением, если оно было',
      'Prilozi: ugovor o zakupu; otkaz sa kovertom i eventualnim pozivom za preuzimanje',
    ],
  },
];
