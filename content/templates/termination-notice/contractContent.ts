import type { ContentNode } from '../../../src/domain/templates/Template';
import { CLOSING, SALUTATION } from '../common/letter';
import { IS_POLICYHOLDER } from './fields';

export const contractLetter: readonly ContentNode[] = [
  {
    heading: [
      'Termination: {contractName}',
      'Kündigung: {contractName}',
      'Résiliation : {contractName}',
      'Disdetta: {contractName}',
      'Расторжение: {contractName}',
      'Otkaz: {contractName}',
    ],
  },
  {
    when: { contractNumber: true },
    text: [
      'Reference: {contractNumber}',
      'Referenz: {contractNumber}',
      'Référence : {contractNumber}',
      'Riferimento: {contractNumber}',
      'Номер: {contractNumber}',
      'Broj: {contractNumber}',
    ],
  },
  SALUTATION,
  {
    when: { noticeEndDate: true },
    isLocked: true,
    text: [
      'I hereby **terminate the above contract as of {noticeEndDate:date}**, or else as of the next possible date.',
      'Hiermit **kündige ich den oben genannten Vertrag auf den {noticeEndDate:date}**, andernfalls auf den nächstmöglichen Termin.',
      'Par la présente, **je résilie le contrat susmentionné pour le {noticeEndDate:date}**, ou à défaut pour la prochaine échéance possible.',
      'con la presente **disdico il contratto sopra indicato per il {noticeEndDate:date}**, o altrimenti per la prossima scadenza possibile.',
      'Настоящим **расторгаю указанный договор с {noticeEndDate:date}**, а иначе с ближайшей возможной даты.',
      'ovim **otkazujem navedeni ugovor sa danom {noticeEndDate:date}**, a u suprotnom za prvi mogući termin.',
    ],
  },
  {
    when: { noticeEndDate: false },
    isLocked: true,
    text: [
      'I hereby **terminate the above contract as of the next possible date**.',
      'Hiermit **kündige ich den oben genannten Vertrag auf den nächstmöglichen Termin**.',
      'Par la présente, **je résilie le contrat susmentionné pour la prochaine échéance possible**.',
      'con la presente **disdico il contratto sopra indicato per la prossima scadenza possibile**.',
      'Настоящим **расторгаю указанный договор с ближайшей возможной даты**.',
      'ovim **otkazujem navedeni ugovor za prvi mogući termin**.',
    ],
  },
  {
    when: IS_POLICYHOLDER,
    text: [
      'Even if a longer term was agreed, the policy can be terminated with 3 months’ notice to the end of the third or any later year (Art. 35a VVG).',
      'Die Versicherung kann auch bei längerer vereinbarter Dauer mit einer Frist von 3 Monaten auf das Ende des dritten oder jedes folgenden Jahres gekündigt werden (Art. 35a VVG).',
      'Même conclue pour une durée plus longue, l’assurance peut être résiliée pour la fin de la troisième année ou de chaque année suivante, moyennant un préavis de 3 mois (art. 35a LCA).',
      'Anche se conclusa per una durata più lunga, l’assicurazione può essere disdetta con 3 mesi di preavviso per la fine del terzo anno o di ogni anno successivo (art. 35a LCA).',
      'Даже при более долгом сроке страховку можно расторгнуть к концу третьего или любого следующего года, предупредив за 3 месяца (ст. 35a VVG).',
      'I kada je ugovoreno na duže, osiguranje se može otkazati uz rok od 3 meseca za kraj treće ili svake naredne godine (čl. 35a VVG).',
    ],
  },
  [
    'Please confirm the termination and the end date in writing. Any authorisation to debit my account or card ends with the contract.',
    'Bitte bestätigen Sie mir die Kündigung und das Vertragsende schriftlich. Eine allfällige Ermächtigung zur Belastung meines Kontos oder meiner Karte erlischt mit dem Vertrag.',
    'Merci de me confirmer par écrit la résiliation et la date de fin. Toute autorisation de débiter mon compte ou ma carte s’éteint avec le contrat.',
    'Vi prego di confermarmi per scritto la disdetta e la data di fine. Ogni autorizzazione di addebito sul mio conto o sulla mia carta cessa con il contratto.',
    'Прошу письменно подтвердить расторжение и дату окончания. Разрешение на списания с моего счёта или карты прекращается вместе с договором.',
    'Molim vas da pisano potvrdite otkaz i datum prestanka. Ovlašćenje za zaduženje mog računa ili kartice prestaje sa ugovorom.',
  ],
  CLOSING,
  { signatures: ['{sender.name}'] },
];
