import { defineTemplate } from '../../../src/domain/templates/Template';
import { PLACE_AND_DATE } from '../common/letter';
import { closingClauses } from './closingClauses';
import { fields } from './fields';
import { secrecyClauses } from './secrecyClauses';

export const template = defineTemplate({
  fields,
  computeValues: ({ direction, sender, recipient, penalty }) => ({
    discloserName: direction === 'incoming' ? recipient.name : sender.name,
    receiverName: direction === 'incoming' ? sender.name : recipient.name,
    hasPenalty: Boolean(penalty),
  }),
  rules: [
    {
      field: 'penalty',
      severity: 'warning',
      when: { penalty: true },
      text: [
        'A court reduces an excessive penalty (Art. 163 para. 3 CO). Keep it in proportion to the possible loss.',
        'Das Gericht setzt eine übermässige Strafe herab (Art. 163 Abs. 3 OR). Bemessen Sie sie am möglichen Schaden.',
        'Le tribunal réduit une peine excessive (art. 163 al. 3 CO). Proportionnez-la au dommage possible.',
        'Il giudice riduce una pena eccessiva (art. 163 cpv. 3 CO). La commisuri al danno possibile.',
        'Чрезмерную неустойку суд снизит (ст. 163 ч. 3 OR). Соразмеряйте её с возможным ущербом.',
        'Sud smanjuje preteranu kaznu (čl. 163 st. 3 OR). Odmerite je prema mogućoj šteti.',
      ],
    },
  ],
  warnings: [
    {
      when: { isEmployment: true },
      text: [
        'This agreement does not bar work for a competitor. That needs a written non-compete clause limited in place, time and subject, as the template “Employment contract” offers (Art. 340 and 340a CO).',
        'Diese Vereinbarung verbietet keine Arbeit bei der Konkurrenz. Dafür braucht es ein schriftliches, nach Ort, Zeit und Gegenstand begrenztes Konkurrenzverbot wie in der Vorlage «Arbeitsvertrag» (Art. 340 und 340a OR).',
        'Cet accord n’interdit pas de travailler pour la concurrence. Il faut pour cela une clause écrite, limitée quant au lieu, au temps et au genre d’affaires, comme dans le modèle « Contrat de travail » (art. 340 et 340a CO).',
        'Questo accordo non vieta di lavorare per la concorrenza. Occorre un divieto scritto, limitato per luogo, tempo e oggetto, come nel modello «Contratto di lavoro» (art. 340 e 340a CO).',
        'Это соглашение не запрещает работать у конкурента. Для этого нужен письменный запрет, ограниченный по месту, сроку и предмету, как в шаблоне «Трудовой договор» (ст. 340 и 340a OR).',
        'Ovaj ugovor ne zabranjuje rad kod konkurencije. Za to je potrebna pisana zabrana, ograničena po mestu, vremenu i predmetu, kao u šablonu „Ugovor o radu“ (čl. 340 i 340a OR).',
      ],
    },
  ],
  content: [
    {
      title: [
        'Non-disclosure agreement',
        'Geheimhaltungsvereinbarung',
        'Accord de confidentialité',
        'Accordo di riservatezza',
        'Соглашение о неразглашении',
        'Ugovor o poverljivosti',
      ],
    },
    {
      rows: [
        { label: ['between', 'zwischen', 'entre', 'tra', 'между', 'između'], value: '{sender}' },
        { label: ['and', 'und', 'et', 'e', 'и', 'i'], value: '{recipient}' },
      ],
    },
    ...secrecyClauses,
    ...closingClauses,
    PLACE_AND_DATE,
    { signatures: ['{sender.name}', '{recipient.name}'] },
  ],
  nextSteps: [
    {
      text: [
        'Print two copies. Both sides sign both by hand before anything is disclosed, and each keeps one.',
        'Drucken Sie zwei Exemplare. Beide Seiten unterschreiben beide von Hand, bevor etwas offengelegt wird, und behalten je eines.',
        'Imprimez deux exemplaires. Les deux parties les signent à la main avant toute communication et en gardent un chacune.',
        'Stampi due esemplari. Entrambe le parti li firmano a mano prima di ogni comunicazione e ne conservano uno ciascuna.',
        'Распечатайте два экземпляра. Обе стороны подписывают их от руки до раскрытия сведений и оставляют себе по одному.',
        'Odštampajte dva primerka. Obe strane ih svojeručno potpisuju pre bilo kakvog otkrivanja i zadržavaju po jedan.',
      ],
    },
    {
      text: [
        'For a company, check in the commercial register who may sign, and whether two signatures are needed.',
        'Prüfen Sie bei einer Firma im Handelsregister, wer zeichnungsberechtigt ist und ob es zwei Unterschriften braucht.',
        'Pour une société, vérifiez au registre du commerce qui peut signer et s’il faut deux signatures.',
        'Per una società, verifichi nel registro di commercio chi ha diritto di firma e se servono due firme.',
        'Для компании проверьте в торговом реестре, кто вправе подписывать и нужны ли две подписи.',
        'Za firmu proverite u trgovinskom registru ko sme da potpiše i da li su potrebna dva potpisa.',
      ],
    },
    {
      text: [
        'Mark documents as confidential, and note what you handed over and when.',
        'Kennzeichnen Sie Unterlagen als vertraulich und notieren Sie, was Sie wann übergeben haben.',
        'Marquez les documents comme confidentiels et notez ce que vous avez remis, et quand.',
        'Contrassegni i documenti come riservati e annoti che cosa ha consegnato e quando.',
        'Помечайте документы как конфиденциальные и записывайте, что и когда вы передали.',
        'Označite dokumenta kao poverljiva i beležite šta ste i kada predali.',
      ],
    },
  ],
});
