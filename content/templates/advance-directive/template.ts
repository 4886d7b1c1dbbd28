import { checkDateOrder } from '../../../src/domain/calculators/checkDateOrder';
import { defineTemplate } from '../../../src/domain/templates/Template';
import { SIGN_IN_INK } from '../common/nextSteps';
import { content } from './content';
import { fields } from './fields';

export const template = defineTemplate({
  fields,
  checkValues: values => checkDateOrder('signingDate', values.signingDate, values.birthDate),
  rules: [
    {
      field: 'lifeSupport',
      severity: 'warning',
      when: { resuscitation: 'accepted', lifeSupport: 'refused' },
      text: [
        'Resuscitation is usually followed by intensive care, which you refuse. Discuss this conflict with your doctor.',
        'Auf eine Reanimation folgt meist eine Intensivbehandlung, die Sie ablehnen. Besprechen Sie diesen Widerspruch mit Ihrer Ärztin oder Ihrem Arzt.',
        'Une réanimation est en général suivie de soins intensifs, que vous refusez. Parlez de cette contradiction à votre médecin.',
        'A una rianimazione seguono di regola cure intense, che Lei rifiuta. Discuta questa contraddizione con il Suo medico.',
        'После реанимации обычно нужна интенсивная терапия, от которой вы отказываетесь. Обсудите это противоречие с врачом.',
        'Posle reanimacije obično sledi intenzivno lečenje, koje odbijate. Razgovarajte sa lekarom o toj protivrečnosti.',
      ],
    },
    {
      field: 'representativeName',
      severity: 'warning',
      when: { representativeName: false },
      text: [
        'Without a named representative, the law determines who decides for you (Art. 378 CC).',
        'Ohne bezeichnete Vertretung bestimmt das Gesetz, wer für Sie entscheidet (Art. 378 ZGB).',
        'Sans personne désignée, la loi détermine qui décide pour vous (art. 378 CC).',
        'Senza una persona designata, la legge stabilisce chi decide per Lei (art. 378 CC).',
        'Если представитель не назван, кто решает за вас, определяет закон (ст. 378 ZGB).',
        'Ako ne odredite zastupnika, zakon određuje ko odlučuje umesto vas (čl. 378 ZGB).',
      ],
    },
  ],
  content,
  nextSteps: [
    {
      articleIds: ['ZGB 372'],
      text: [
        'Discuss the text with your doctor and your representative before you sign: doctors must in principle follow it.',
        'Besprechen Sie den Text vor der Unterschrift in Ihrer Arztpraxis und mit Ihrer Vertretung: Er ist grundsätzlich verbindlich.',
        'Avant de signer, discutez du texte avec votre médecin et la personne qui vous représente : il lie en principe les médecins.',
        'Prima di firmare discuta il testo con il Suo medico e con chi La rappresenta: di principio è vincolante.',
        'До подписания обсудите текст с врачом и представителем: врачи, как правило, обязаны ему следовать.',
        'Pre potpisivanja razgovarajte o tekstu sa lekarom i zastupnikom: on u načelu obavezuje lekare.',
      ],
    },
    { articleIds: ['ZGB 371'], text: SIGN_IN_INK },
    {
      articleIds: ['ZGB 371'],
      text: [
        'Give copies to your doctor and your representative. Have the location of the original noted on your insurance card, and carry a note in your wallet.',
        'Geben Sie Ihrer Arztpraxis und Ihrer Vertretung eine Kopie. Lassen Sie den Hinterlegungsort auf der Versichertenkarte eintragen und tragen Sie einen Hinweis im Portemonnaie.',
        'Remettez une copie à votre médecin et à qui vous représente. Faites inscrire le lieu de dépôt sur votre carte d’assuré et gardez une note dans votre porte-monnaie.',
        'Dia una copia al medico e a chi La rappresenta. Faccia registrare il luogo di deposito sulla tessera d’assicurato e tenga una nota nel portafoglio.',
        'Передайте копии врачу и представителю. Попросите записать место хранения на страховой карте и носите записку в кошельке.',
        'Dajte kopije lekaru i zastupniku. Neka se mesto čuvanja upiše na karticu osiguranja, a belešku nosite u novčaniku.',
      ],
    },
    {
      text: [
        'Reread it about every two years and whenever your health changes. If it still holds, date and sign it again.',
        'Lesen Sie die Verfügung etwa alle zwei Jahre und bei veränderter Gesundheit. Stimmt sie noch, datieren und unterschreiben Sie neu.',
        'Relisez le texte environ tous les deux ans et si votre santé change. S’il vous convient toujours, datez-le et signez-le à nouveau.',
        'Rilegga il testo circa ogni due anni e se la Sua salute cambia. Se è ancora attuale, lo dati e lo firmi di nuovo.',
        'Перечитывайте текст примерно раз в два года и при изменении здоровья. Если всё верно, снова поставьте дату и подпись.',
        'Pročitajte tekst otprilike svake dve godine i kada vam se zdravlje promeni. Ako i dalje važi, ponovo ga datirajte i potpišite.',
      ],
    },
    {
      articleIds: ['ZGB 360', 'ZGB 361'],
      text: [
        'It covers medical care only. For money and legal affairs you need an incapacity mandate, which must be handwritten or notarised.',
        'Sie gilt nur für medizinische Fragen. Für Geld und Rechtsgeschäfte brauchen Sie einen handschriftlichen oder beurkundeten Vorsorgeauftrag.',
        'Il ne couvre que les soins. Pour l’argent et les affaires juridiques, il faut un mandat pour cause d’inaptitude, manuscrit ou notarié.',
        'Vale solo per le cure mediche. Per denaro e affari giuridici serve un mandato precauzionale, olografo o notarile.',
        'Он касается только лечения. Для денег и юридических дел нужно поручение на случай недееспособности, рукописное или нотариальное.',
        'Odnosi se samo na lečenje. Za novac i pravne poslove treba vam nalog za slučaj nesposobnosti, pisan rukom ili kod notara.',
      ],
    },
  ],
});
