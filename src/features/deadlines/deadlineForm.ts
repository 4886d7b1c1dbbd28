import { defineForm } from '../../domain/forms/FormDefinition';

export const deadlineForm = defineForm({
  fields: {
    title: {
      kind: 'text',
      label: [
        'What is due?',
        'Was ist zu tun?',
        'Que faut-il faire ?',
        'Che cosa va fatto?',
        'Что нужно сделать?',
        'Šta treba uraditi?',
      ],
    },
    dueDate: {
      kind: 'date',
      label: [
        'Last day',
        'Letzter Tag',
        'Dernier jour',
        'Ultimo giorno',
        'Последний день',
        'Poslednji dan',
      ],
    },
    delivery: {
      kind: 'select',
      isOptional: true,
      label: [
        'By that day, the letter must',
        'Der Brief muss bis dann',
        'D’ici là, la lettre doit',
        'Entro quel giorno la lettera deve',
        'К этому дню письмо должно',
        'Do tog dana pismo mora',
      ],
      options: {
        post: [
          'Be posted',
          'Bei der Post aufgegeben sein',
          'Être postée',
          'Essere spedita',
          'Быть отправлено',
          'Biti poslato',
        ],
        arrive: [
          'Have arrived',
          'Eingetroffen sein',
          'Être arrivée',
          'Essere arrivata',
          'Быть получено',
          'Stići primaocu',
        ],
      },
    },
  },
});
