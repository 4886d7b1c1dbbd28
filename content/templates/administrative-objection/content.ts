import type { ContentNode } from '../../../src/domain/templates/Template';
import { CLOSING, ENCLOSURES, REGISTERED_LETTER_HEAD, SALUTATION } from '../common/letter';
import { REFERENCE_ROWS } from '../common/objection';
import { fields, IS_SOCIAL_INSURANCE, IS_TAX } from './fields';

export const content: readonly ContentNode[] = [
  { letterHead: REGISTERED_LETTER_HEAD },
  {
    when: IS_TAX,
    heading: [
      'Objection to the tax assessment for {taxYear}, dated {letterDate}',
      'Einsprache gegen die Steuerveranlagung {taxYear} vom {letterDate}',
      'Réclamation contre la décision de taxation {taxYear} du {letterDate}',
      'Reclamo contro la decisione di tassazione {taxYear} del {letterDate}',
      'Возражение на налоговое решение за {taxYear} год от {letterDate}',
      'Prigovor na poresko rešenje za {taxYear}. godinu od {letterDate}',
    ],
  },
  {
    when: IS_SOCIAL_INSURANCE,
    heading: [
      'Objection to the decision of {letterDate}',
      'Einsprache gegen die Verfügung vom {letterDate}',
      'Opposition à la décision du {letterDate}',
      'Opposizione alla decisione del {letterDate}',
      'Возражение на решение от {letterDate}',
      'Prigovor na rešenje od {letterDate}',
    ],
  },
  {
    rows: [{ when: IS_TAX, label: fields.taxScope.label, value: '{taxNames}' }, ...REFERENCE_ROWS],
  },
  SALUTATION,
  {
    isLocked: true,
    text: [
      '**I hereby object to the above decision** ({legalBasis}) and make the following requests:',
      '**Gegen die oben genannte Verfügung erhebe ich hiermit Einsprache** ({legalBasis}) und stelle folgende Anträge:',
      '**Par la présente, je forme {deadlineType|réclamation|opposition} contre la décision susmentionnée** ({legalBasis}) et prends les conclusions suivantes :',
      '**con la presente interpongo {deadlineType|reclamo|opposizione} contro la decisione sopra indicata** ({legalBasis}) e formulo le seguenti conclusioni:',
      '**Настоящим я заявляю возражение на указанное решение** ({legalBasis}) и прошу:',
      '**ovim ulažem prigovor na navedeno rešenje** ({legalBasis}) i tražim:',
    ],
  },
  {
    style: 'numbered',
    list: [
      [
        'The decision is to be amended as follows: {requestedChange}',
        'Die Verfügung sei wie folgt abzuändern: {requestedChange}',
        'La décision est modifiée comme suit : {requestedChange}',
        'La decisione è modificata come segue: {requestedChange}',
        'Изменить решение следующим образом: {requestedChange}',
        'Da se rešenje izmeni ovako: {requestedChange}',
      ],
      {
        when: IS_SOCIAL_INSURANCE,
        text: [
          'I am to be given access to the file (Art. 47 ATSG) and then the opportunity to add to my reasons.',
          'Es sei mir Akteneinsicht zu gewähren (Art. 47 ATSG) und danach Gelegenheit zu geben, die Begründung zu ergänzen.',
          'L’accès au dossier m’est accordé (art. 47 LPGA), puis la possibilité de compléter mes motifs.',
          'Mi è concesso l’esame degli atti (art. 47 LPGA) e in seguito la possibilità di completare la motivazione.',
          'Ознакомить меня с делом (ст. 47 ATSG) и затем дать возможность дополнить обоснование.',
          'Da mi se omogući uvid u spise (čl. 47 ATSG), a zatim i dopuna obrazloženja.',
        ],
      },
      [
        'I am to be heard before any change to my disadvantage.',
        'Vor einer Änderung zu meinem Nachteil sei ich anzuhören.',
        'L’occasion de me déterminer m’est donnée avant toute modification à mon détriment.',
        'Mi è data occasione di esprimermi prima di ogni modifica a mio svantaggio.',
        'Выслушать меня перед любым изменением не в мою пользу.',
        'Da mi se omogući izjašnjenje pre svake izmene na moju štetu.',
      ],
    ],
  },
  { subheading: fields.reasons.label },
  {
    when: { isDiscretionary: true },
    isLocked: true,
    text: [
      'The discretionary assessment is manifestly incorrect. The actual figures are shown by the enclosed complete tax return and its supporting documents, which I submit as evidence.',
      'Die Ermessensveranlagung ist offensichtlich unrichtig. Die tatsächlichen Verhältnisse ergeben sich aus der beiliegenden vollständigen Steuererklärung samt Belegen, die ich als Beweismittel einreiche.',
      'La taxation d’office est manifestement inexacte. La situation réelle ressort de la déclaration complète et des justificatifs ci-joints, que je produis comme moyens de preuve.',
      'La tassazione d’ufficio è manifestamente inesatta. La situazione effettiva risulta dalla dichiarazione completa e dai giustificativi allegati, che produco come mezzi di prova.',
      'Начисление по оценке явно неверно. Действительные данные следуют из приложенной полной декларации и документов, которые я представляю как доказательства.',
      'Porez utvrđen procenom očigledno je netačan. Stvarno stanje proizlazi iz priložene potpune poreske prijave i dokumentacije, koje podnosim kao dokaz.',
    ],
  },
  '{reasons}',
  {
    when: { evidence: true, isDiscretionary: false },
    text: [
      'I submit the enclosures as evidence and reserve the right to submit more.',
      'Zum Beweis verweise ich auf die Beilagen. Weitere Beweismittel bleiben vorbehalten.',
      'Je produis les annexes à titre de preuve et me réserve d’en produire d’autres.',
      'Produco gli allegati come prova, con riserva di ulteriori mezzi di prova.',
      'В доказательство ссылаюсь на приложения и оставляю за собой право представить другие.',
      'Kao dokaz podnosim priloge i zadržavam pravo da podnesem i druge.',
    ],
  },
  CLOSING,
  { signatures: ['{sender.name}'] },
  { subheading: ENCLOSURES },
  {
    list: [
      [
        'Copy of the contested decision',
        'Kopie der angefochtenen Verfügung',
        'Copie de la décision contestée',
        'Copia della decisione contestata',
        'Копия оспариваемого решения',
        'Kopija osporenog rešenja',
      ],
      {
        when: { isDiscretionary: true },
        text: [
          'Signed tax return for {taxYear}, with supporting documents',
          'Unterzeichnete Steuererklärung {taxYear} samt Belegen',
          'Déclaration d’impôt {taxYear} signée, avec justificatifs',
          'Dichiarazione d’imposta {taxYear} firmata, con giustificativi',
          'Подписанная декларация за {taxYear} год с документами',
          'Potpisana poreska prijava za {taxYear}. godinu sa dokumentacijom',
        ],
      },
      { forEach: 'evidence', text: '{description}' },
    ],
  },
];
