import { getAddressLines } from '../../../src/domain/document/formatAddress';
import { defineTemplate } from '../../../src/domain/templates/Template';
import { fields } from './fields';
import { findInsuranceNumberIssues } from './findInsuranceNumberIssues';

const PERSONAL_KEYS = ['phone', 'email', 'birthDate', 'nationality', 'permit'] as const;
const LEVEL_LABELS = fields.languageSkills.fields.level.options;

// No field has a draftInstruction, so the model cannot add a qualification.
export const template = defineTemplate({
  fields,
  checkValues: values => findInsuranceNumberIssues(fields, values),
  computeValues: ({ sender, languageSkills }) => ({
    // The first line is the name, which is already the title.
    address: getAddressLines(sender).slice(1).join('\n'),
    languageRows: languageSkills.map(({ languageName, level }) => ({
      languageName,
      levelLabel: LEVEL_LABELS[level],
    })),
  }),
  content: [
    { title: '{sender.name}' },
    { when: { profession: true }, text: '**{profession}**' },
    {
      photo: 'photo',
      rows: [
        {
          label: ['Address', 'Adresse', 'Adresse', 'Indirizzo', 'Адрес', 'Adresa'],
          value: '{address}',
        },
        ...PERSONAL_KEYS.map(key => ({
          when: { [key]: true },
          label: fields[key].label,
          value: `{${key}}`,
        })),
      ],
    },
    { when: { summary: true }, content: [{ heading: fields.summary.label }, '{summary}'] },
    { when: { jobs: true }, heading: fields.jobs.label },
    {
      forEach: 'jobs',
      rows: [
        {
          when: { duties: true },
          label: '{period}',
          value: '**{jobTitle}**\n{employer}\n{duties}',
        },
        { when: { duties: false }, label: '{period}', value: '**{jobTitle}**\n{employer}' },
      ],
    },
    { heading: fields.qualifications.label },
    { forEach: 'qualifications', rows: [{ label: '{period}', value: '**{degree}**\n{school}' }] },
    { heading: fields.languageSkills.label },
    { rows: [{ forEach: 'languageRows', label: '{languageName}', value: '{levelLabel}' }] },
    { when: { skills: true }, content: [{ heading: fields.skills.label }, '{skills}'] },
    { when: { referees: true }, content: [{ heading: fields.referees.label }, '{referees}'] },
  ],
  nextSteps: [
    {
      when: { referees: true },
      text: [
        'Ask your referees for permission before you name them.',
        'Fragen Sie Ihre Referenzpersonen, bevor Sie sie nennen.',
        'Demandez l’accord de vos personnes de référence avant de les citer.',
        'Chieda il consenso delle persone di riferimento prima di indicarle.',
        'Спросите согласия рекомендателей, прежде чем их указывать.',
        'Zatražite saglasnost osoba koje navodite za preporuku.',
      ],
    },
    {
      text: [
        'Send the CV as a PDF in the language of the advertisement, with your references and diplomas. It needs no signature.',
        'Senden Sie den Lebenslauf als PDF in der Sprache des Inserats, mit Arbeitszeugnissen und Diplomen. Er braucht keine Unterschrift.',
        'Envoyez le CV en PDF dans la langue de l’annonce, avec vos certificats et diplômes. Il n’a pas à être signé.',
        'Invii il CV in PDF nella lingua dell’annuncio, con attestati e diplomi. Non occorre firmarlo.',
        'Отправьте резюме в PDF на языке вакансии вместе с характеристиками и дипломами. Подпись не нужна.',
        'Pošaljite biografiju kao PDF na jeziku oglasa, uz svedočanstva i diplome. Potpis nije potreban.',
      ],
    },
    {
      articleIds: ['AVIG 17'],
      text: [
        'Keep every application and reply. The job centre (RAV) asks for proof of your search, for the notice period too.',
        'Bewahren Sie jede Bewerbung und Antwort auf. Das RAV verlangt den Nachweis Ihrer Stellensuche, auch für die Kündigungsfrist.',
        'Conservez chaque candidature et chaque réponse. L’ORP exige la preuve de vos recherches, aussi pendant le délai de congé.',
        'Conservi ogni candidatura e risposta. L’URC chiede la prova delle Sue ricerche, anche durante il termine di disdetta.',
        'Сохраняйте все отклики и ответы. Служба занятости (RAV) требует доказательств поиска, в том числе за срок уведомления.',
        'Sačuvajte svaku prijavu i odgovor. Služba za zapošljavanje (RAV) traži dokaz o traženju posla, i za otkazni rok.',
      ],
    },
  ],
});
