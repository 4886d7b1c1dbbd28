import { LANGUAGES } from '../../../src/domain/language';
import { defineTemplate } from '../../../src/domain/templates/Template';
import { isMinorOn } from '../common/representation';
import { content } from './content';
import { fields } from './fields';

export const template = defineTemplate({
  isHandwrittenDraft: true,
  languages: LANGUAGES,
  fields,
  computeValues: (values, today) => ({ isMinor: isMinorOn(today, values.birthDate) }),
  rules: [
    {
      field: 'birthDate',
      severity: 'error',
      when: { isMinor: true },
      text: [
        'You must be 18 to make an incapacity mandate.',
        'Einen Vorsorgeauftrag können Sie erst mit 18 Jahren errichten.',
        'Il faut avoir 18 ans pour constituer ce mandat.',
        'Per costituire questo mandato occorre avere 18 anni.',
        'Такое поручение можно дать только с 18 лет.',
        'Ovaj nalog možete dati tek sa 18 godina.',
      ],
    },
    {
      field: 'coversPersonalCare',
      severity: 'error',
      when: { coversPersonalCare: false, coversAssets: false, coversRepresentation: false },
      text: [
        'Choose at least one task.',
        'Wählen Sie mindestens eine Aufgabe.',
        'Choisissez au moins une tâche.',
        'Scelga almeno un compito.',
        'Выберите хотя бы одну задачу.',
        'Izaberite bar jedan zadatak.',
      ],
    },
  ],
  warnings: [
    [
      'This draft is valid only once you have copied it entirely by hand, dated and signed it, or had it notarised.',
      'Dieser Entwurf gilt erst, wenn Sie ihn vollständig von Hand abschreiben, datieren und unterschreiben oder öffentlich beurkunden lassen.',
      'Ce projet n’est valable qu’entièrement recopié à la main, daté et signé, ou passé en la forme authentique.',
      'Questa bozza vale solo se interamente ricopiata a mano, datata e firmata, oppure come atto pubblico.',
      'Черновик получит силу, только если вы целиком перепишете его от руки, поставите дату и подпись или оформите у нотариуса.',
      'Ovaj nacrt važi tek kada ga u celosti prepišete rukom, datirate i potpišete ili ga sačinite kod notara.',
    ],
  ],
  content,
  nextSteps: [
    {
      articleIds: ['ZGB 360'],
      text: [
        'Ask each person named whether they are willing to act.',
        'Fragen Sie die genannten Personen, ob sie den Auftrag übernehmen würden.',
        'Demandez à chaque personne désignée si elle accepterait le mandat.',
        'Chieda a ogni persona indicata se accetterebbe il mandato.',
        'Спросите указанных людей, готовы ли они принять поручение.',
        'Pitajte navedena lica da li bi prihvatila nalog.',
      ],
    },
    {
      text: [
        'Choose a language that you understand. If it is not the official language where you live, the authority may ask for a translation.',
        'Wählen Sie eine Sprache, die Sie verstehen. Ist es nicht die Amtssprache Ihres Wohnorts, kann die Behörde eine Übersetzung verlangen.',
        'Choisissez une langue que vous comprenez. Si ce n’est pas la langue officielle de votre domicile, l’autorité peut exiger une traduction.',
        'Scelga una lingua che comprende. Se non è la lingua ufficiale del Suo domicilio, l’autorità può chiedere una traduzione.',
        'Выберите понятный вам язык. Если это не официальный язык вашего места жительства, ведомство может потребовать перевод.',
        'Izaberite jezik koji razumete. Ako to nije službeni jezik vašeg prebivališta, organ može zatražiti prevod.',
      ],
    },
    {
      articleIds: ['ZGB 361'],
      text: [
        'Write out the whole text yourself, by hand, then date and sign it. If you cannot, go to a notary.',
        'Schreiben Sie den ganzen Text selbst von Hand ab, datieren und unterschreiben Sie ihn. Geht das nicht, wenden Sie sich an ein Notariat.',
        'Recopiez vous-même tout le texte à la main, datez-le et signez-le. Si c’est impossible, adressez-vous à un notaire.',
        'Ricopi personalmente a mano tutto il testo, lo dati e lo firmi. Se non può, si rivolga a un notaio.',
        'Сами перепишите весь текст от руки, поставьте дату и подпись. Если не можете, обратитесь к нотариусу.',
        'Sami prepišite ceo tekst rukom, datirajte ga i potpišite. Ako ne možete, obratite se notaru.',
      ],
    },
    {
      articleIds: ['ZGB 361'],
      text: [
        'Keep the original where it will be found, and have its location registered at the civil registry office.',
        'Bewahren Sie das Original auffindbar auf und lassen Sie den Hinterlegungsort beim Zivilstandsamt eintragen.',
        'Gardez l’original là où on le trouvera et faites inscrire son lieu de dépôt à l’office de l’état civil.',
        'Conservi l’originale dove possa essere trovato e ne faccia iscrivere il luogo di deposito all’ufficio dello stato civile.',
        'Храните оригинал там, где его найдут, и зарегистрируйте место хранения в загсе (Zivilstandsamt).',
        'Čuvajte original tamo gde će biti pronađen i upišite mesto čuvanja u matičnoj službi (Zivilstandsamt).',
      ],
    },
    {
      articleIds: ['ZGB 362', 'ZGB 363'],
      text: [
        'It takes effect only when you have lost capacity and the adult protection authority has checked it. While you have capacity, you can revoke it by destroying the original.',
        'Der Auftrag wirkt erst, wenn Sie urteilsunfähig sind und die KESB ihn geprüft hat. Solange Sie urteilsfähig sind, können Sie ihn widerrufen, indem Sie das Original vernichten.',
        'Le mandat ne prend effet qu’après la perte du discernement et son examen par l’APEA. Tant que vous avez votre discernement, vous pouvez le révoquer en détruisant l’original.',
        'Il mandato ha effetto solo dopo la perdita del discernimento e la verifica dell’autorità di protezione. Finché è capace di discernimento può revocarlo distruggendo l’originale.',
        'Поручение действует лишь после утраты способности к суждению и проверки ведомством по защите взрослых (KESB). До её утраты его можно отменить, уничтожив оригинал.',
        'Nalog deluje tek kada izgubite sposobnost rasuđivanja i proveri ga organ za zaštitu odraslih (KESB). Dok ste sposobni, možete ga opozvati uništenjem originala.',
      ],
    },
    {
      articleIds: ['ZGB 374', 'ZGB 370'],
      text: [
        'Spouses each need their own mandate: by law they can represent each other only in ordinary affairs. Put medical wishes in an advance directive.',
        'Eheleute brauchen je einen eigenen Auftrag: Von Gesetzes wegen vertreten sie einander nur in ordentlichen Angelegenheiten. Medizinische Wünsche gehören in eine Patientenverfügung.',
        'Chaque conjoint a besoin de son propre mandat : la représentation légale se limite aux affaires ordinaires. Les volontés médicales vont dans des directives anticipées.',
        'Ogni coniuge ha bisogno di un proprio mandato: la rappresentanza legale copre solo gli affari ordinari. Le volontà mediche vanno nelle direttive del paziente.',
        'Каждому супругу нужно своё поручение: по закону они представляют друг друга лишь в обычных делах. Пожелания о лечении запишите в распоряжении пациента.',
        'Svakom supružniku treba sopstveni nalog: po zakonu se zastupaju samo u redovnim poslovima. Želje o lečenju unesite u izjavu volje pacijenta.',
      ],
    },
  ],
});
