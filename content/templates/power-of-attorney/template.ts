import { checkDateOrder } from '../../../src/domain/calculators/checkDateOrder';
import { defineTemplate } from '../../../src/domain/templates/Template';
import { KEEP_COPY_AND_RECEIPT, SIGN_IN_INK } from '../common/nextSteps';
import { isMinorOn } from '../common/representation';
import { grantContent, revocationContent } from './content';
import { fields, IS_GRANT, IS_REVOCATION } from './fields';

const SPECIAL_POWER_KEYS = [
  'coversSettlements',
  'coversRealEstate',
  'coversGifts',
  'allowsSubstitution',
] as const;

export const template = defineTemplate({
  fields,
  terms: {
    birthDateCaption: [
      'born on',
      'geboren am',
      'date de naissance :',
      'data di nascita:',
      'дата рождения:',
      'datum rođenja:',
    ],
  },
  checkValues: ({ expiryDate, signingDate, grantDate }) => [
    ...checkDateOrder('expiryDate', expiryDate, signingDate),
    ...checkDateOrder('signingDate', signingDate, grantDate),
  ],
  computeValues(values) {
    const powers = SPECIAL_POWER_KEYS.map(key => ({
      power: fields[key].label,
      isGranted: values[key],
    }));
    return {
      grantedPowers: powers.filter(power => power.isGranted),
      excludedPowers: powers.filter(power => !power.isGranted),
      isMinor: values.birthDate !== undefined && isMinorOn(values.signingDate, values.birthDate),
    };
  },
  rules: [
    {
      field: 'birthDate',
      severity: 'warning',
      when: { isMinor: true },
      text: [
        'Under 18, you generally need the consent of your legal representative.',
        'Unter 18 Jahren brauchen Sie in der Regel die Zustimmung Ihrer gesetzlichen Vertretung.',
        'Avant 18 ans, il vous faut en principe le consentement de votre représentant légal.',
        'Sotto i 18 anni occorre di regola il consenso del rappresentante legale.',
        'До 18 лет, как правило, нужно согласие законного представителя.',
        'Pre 18. godine po pravilu vam treba saglasnost zakonskog zastupnika.',
      ],
    },
    {
      field: 'scope',
      severity: 'warning',
      when: { scope: 'general' },
      text: [
        'This person can bind you in almost any matter, and no authority supervises them. Choose this only if you trust them fully.',
        'Diese Person kann Sie in fast allem verpflichten, und keine Behörde beaufsichtigt sie. Wählen Sie das nur bei vollem Vertrauen.',
        'Cette personne peut vous engager presque en tout, sans surveillance d’une autorité. Ne le choisissez qu’en toute confiance.',
        'Questa persona può impegnarLa in quasi tutto, senza vigilanza di un’autorità. Lo scelga solo se ha piena fiducia.',
        'Этот человек сможет создавать для вас почти любые обязательства без надзора ведомств. Выбирайте это только при полном доверии.',
        'To lice vas može obavezati u gotovo svemu, bez nadzora organa. Izaberite ovo samo uz puno poverenje.',
      ],
    },
    {
      field: 'coversRealEstate',
      severity: 'warning',
      when: { coversRealEstate: true },
      text: [
        'Notaries and land registries usually require a certified signature. Ask them before you sign.',
        'Notariat und Grundbuchamt verlangen meist eine beglaubigte Unterschrift. Fragen Sie vor dem Unterschreiben nach.',
        'Le notaire et le registre foncier exigent en général une signature légalisée. Renseignez-vous avant de signer.',
        'Notaio e registro fondiario esigono di regola una firma autenticata. Si informi prima di firmare.',
        'Нотариус и земельный реестр обычно требуют заверенную подпись. Уточните это до подписания.',
        'Notar i zemljišna knjiga obično traže overen potpis. Raspitajte se pre potpisivanja.',
      ],
    },
    {
      field: 'survivesIncapacity',
      severity: 'warning',
      when: { survivesIncapacity: true },
      text: [
        'Banks and authorities may reject it once you have lost capacity for good. Make an incapacity mandate as well.',
        'Bei dauernder Urteilsunfähigkeit können Banken und Behörden die Vollmacht zurückweisen. Errichten Sie zusätzlich einen Vorsorgeauftrag.',
        'En cas d’incapacité durable, banques et autorités peuvent la refuser. Constituez aussi un mandat pour cause d’inaptitude.',
        'In caso di incapacità durevole, banche e autorità possono rifiutarla. Costituisca anche un mandato precauzionale.',
        'При стойкой недееспособности банки и ведомства могут её не принять. Составьте также поручение на случай недееспособности.',
        'Kod trajne nesposobnosti banke i organi mogu da ga odbiju. Sačinite i nalog za slučaj nesposobnosti.',
      ],
    },
    {
      field: 'survivesDeath',
      severity: 'warning',
      when: { survivesDeath: true },
      text: [
        'It does not replace a will, and your heirs can revoke it.',
        'Die Vollmacht ersetzt kein Testament, und Ihre Erben können sie widerrufen.',
        'Elle ne remplace pas un testament, et vos héritiers peuvent la révoquer.',
        'Non sostituisce un testamento, e gli eredi possono revocarla.',
        'Она не заменяет завещания, и наследники могут её отозвать.',
        'Ono ne zamenjuje testament, a naslednici ga mogu opozvati.',
      ],
    },
  ],
  content: [
    { when: IS_GRANT, content: grantContent },
    { when: IS_REVOCATION, content: revocationContent },
    { signatures: ['{sender.name}'] },
  ],
  nextSteps: [
    {
      when: IS_GRANT,
      text: [
        'Ask whether it will be accepted: banks, the post office and registries often want their own form or a certified signature.',
        'Fragen Sie, ob die Vollmacht akzeptiert wird: Banken, Post und Registerämter verlangen oft ein eigenes Formular oder eine beglaubigte Unterschrift.',
        'Vérifiez qu’elle sera acceptée : les banques, la Poste et les registres exigent souvent leur formulaire ou une signature légalisée.',
        'Chieda se sarà accettata: banche, Posta e registri esigono spesso un proprio modulo o una firma autenticata.',
        'Узнайте, примут ли её: банки, почта и реестры часто требуют свой бланк или заверенную подпись.',
        'Pitajte da li će biti prihvaćeno: banke, pošta i registri često traže svoj obrazac ili overen potpis.',
      ],
    },
    { text: SIGN_IN_INK },
    {
      when: IS_GRANT,
      articleIds: ['OR 32', 'OR 396'],
      text: [
        'Give the agent the original and a copy of your identity document. Keep a copy, and note who is shown it.',
        'Geben Sie der bevollmächtigten Person das Original und eine Ausweiskopie. Behalten Sie eine Kopie und notieren Sie, wem die Vollmacht vorgelegt wird.',
        'Remettez à votre mandataire l’original et une copie de votre pièce d’identité. Gardez une copie et notez à qui elle est présentée.',
        'Consegni l’originale e una copia del Suo documento d’identità. Conservi una copia e annoti a chi viene presentata.',
        'Передайте представителю оригинал и копию удостоверения личности. Оставьте копию себе и записывайте, кому её предъявляют.',
        'Dajte punomoćniku original i kopiju lične isprave. Zadržite kopiju i beležite kome se pokazuje.',
      ],
    },
    {
      when: IS_REVOCATION,
      articleIds: ['OR 34', 'OR 37'],
      text: [
        'Send the letter by registered mail today. Until the agent learns of the revocation, their acts can still bind you.',
        'Senden Sie den Brief heute eingeschrieben. Bis die Person vom Widerruf erfährt, können ihre Handlungen Sie noch verpflichten.',
        'Envoyez la lettre aujourd’hui en recommandé. Tant que la personne ignore la révocation, ses actes peuvent encore vous engager.',
        'Invii oggi la lettera per raccomandata. Finché la persona ignora la revoca, i suoi atti possono ancora impegnarLa.',
        'Отправьте письмо заказным сегодня. Пока представитель не знает об отзыве, его действия могут вас обязывать.',
        'Pošaljite pismo preporučeno danas. Dok punomoćnik ne sazna za opoziv, njegove radnje vas mogu obavezati.',
      ],
    },
    { when: IS_REVOCATION, text: KEEP_COPY_AND_RECEIPT },
    {
      articleIds: ['OR 34', 'OR 36'],
      text: [
        'On revoking it, tell everyone who was shown the power of attorney, and demand the original back. Otherwise they may still rely on it.',
        'Teilen Sie einen Widerruf allen mit, denen die Vollmacht vorgelegt wurde, und verlangen Sie das Original zurück. Sonst dürfen sie sich weiter darauf verlassen.',
        'Communiquez la révocation à tous ceux à qui la procuration a été présentée et réclamez l’original. Sinon, ils peuvent encore s’y fier.',
        'Comunichi la revoca a tutti coloro cui la procura è stata presentata e richieda l’originale. Altrimenti possono ancora farvi affidamento.',
        'Об отзыве сообщите всем, кому предъявляли доверенность, и потребуйте вернуть оригинал. Иначе они вправе и дальше на неё полагаться.',
        'O opozivu obavestite sve kojima je punomoćje pokazano i zatražite original nazad. Inače se i dalje mogu osloniti na njega.',
      ],
    },
    {
      when: { expiryDate: true },
      articleIds: ['OR 36'],
      text: [
        'Ask for the original back when it expires.',
        'Verlangen Sie das Original nach Ablauf zurück.',
        'Réclamez l’original à l’échéance.',
        'Alla scadenza richieda l’originale.',
        'По окончании срока потребуйте вернуть оригинал.',
        'Po isteku zatražite original nazad.',
      ],
      deadline: {
        dateKey: 'expiryDate',
        title: [
          'Power of attorney expires',
          'Vollmacht läuft ab',
          'Échéance de la procuration',
          'Scadenza della procura',
          'Окончание доверенности',
          'Punomoćje ističe',
        ],
      },
    },
    {
      when: IS_GRANT,
      articleIds: ['OR 35', 'ZGB 360'],
      text: [
        'A power of attorney does not replace an incapacity mandate.',
        'Eine Vollmacht ersetzt keinen Vorsorgeauftrag.',
        'Une procuration ne remplace pas un mandat pour cause d’inaptitude.',
        'Una procura non sostituisce un mandato precauzionale.',
        'Доверенность не заменяет поручения на случай недееспособности.',
        'Punomoćje ne zamenjuje nalog za slučaj nesposobnosti.',
      ],
    },
  ],
});
