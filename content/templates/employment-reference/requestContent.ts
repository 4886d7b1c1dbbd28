import type { ContentNode } from '../../../src/domain/templates/Template';
import { CLOSING, LETTER_HEAD, SALUTATION } from '../common/letter';

export const requestContent: readonly ContentNode[] = [
  { letterHead: LETTER_HEAD },
  {
    heading: [
      'Request for {requestedType|an employment reference|an interim reference|a confirmation of employment}',
      'Bitte um {requestedType|ein Arbeitszeugnis|ein Zwischenzeugnis|eine Arbeitsbestätigung}',
      'Demande {requestedType|de certificat de travail|de certificat intermédiaire|d’attestation de travail}',
      'Richiesta di {requestedType|un attestato di lavoro|un attestato intermedio|una conferma d’impiego}',
      'Запрос {requestedType|характеристики|промежуточной характеристики|справки с места работы}',
      'Zahtev za {requestedType|svedočanstvo o radu|privremeno svedočanstvo|potvrdu o zaposlenju}',
    ],
  },
  SALUTATION,
  {
    when: { requestedType: ['final', 'interim'] },
    text: [
      'Please issue {requestedType|a final|an interim} reference that covers the nature and duration of my employment as well as my performance and conduct (Art. 330a para. 1 CO).',
      'Ich bitte Sie um ein {requestedType|Schlusszeugnis|Zwischenzeugnis}, das sich über Art und Dauer meines Arbeitsverhältnisses sowie über meine Leistungen und mein Verhalten ausspricht (Art. 330a Abs. 1 OR).',
      'Je vous prie de m’établir un certificat {requestedType|final|intermédiaire} portant sur la nature et la durée des rapports de travail ainsi que sur la qualité de mon travail et ma conduite (art. 330a al. 1 CO).',
      'Vi prego di rilasciarmi un attestato {requestedType|finale|intermedio} che indichi la natura e la durata del rapporto di lavoro e si pronunci sulle mie prestazioni e sulla mia condotta (art. 330a cpv. 1 CO).',
      'Прошу выдать мне {requestedType|итоговую|промежуточную} характеристику с указанием вида и продолжительности работы и оценкой моих результатов и поведения (ст. 330a ч. 1 OR).',
      'Molim da mi izdate {requestedType|završno|privremeno} svedočanstvo o vrsti i trajanju radnog odnosa, kao i o mom učinku i ponašanju (čl. 330a st. 1 OR).',
    ],
  },
  {
    when: { requestedType: 'confirmation' },
    text: [
      'Please issue a confirmation limited to the nature and duration of my employment (Art. 330a para. 2 CO). I reserve the right to a full reference.',
      'Ich bitte Sie um eine Bestätigung, die sich auf Art und Dauer meines Arbeitsverhältnisses beschränkt (Art. 330a Abs. 2 OR). Den Anspruch auf ein Vollzeugnis behalte ich mir vor.',
      'Je vous prie de m’établir une attestation limitée à la nature et à la durée des rapports de travail (art. 330a al. 2 CO). Je réserve mon droit à un certificat complet.',
      'Vi prego di rilasciarmi una conferma limitata alla natura e alla durata del rapporto di lavoro (art. 330a cpv. 2 CO). Mi riservo il diritto a un attestato completo.',
      'Прошу выдать мне справку только о виде и продолжительности работы (ст. 330a ч. 2 OR). Право на полную характеристику я сохраняю за собой.',
      'Molim da mi izdate potvrdu samo o vrsti i trajanju radnog odnosa (čl. 330a st. 2 OR). Zadržavam pravo na potpuno svedočanstvo.',
    ],
  },
  [
    'Please send me the signed original by **{replyDate:date}**. Thank you in advance.',
    'Bitte stellen Sie mir das unterzeichnete Original bis zum **{replyDate:date}** zu. Besten Dank im Voraus.',
    'Je vous remercie de me faire parvenir l’original signé d’ici au **{replyDate:date}**.',
    'Vogliate farmi pervenire l’originale firmato entro il **{replyDate:date}**. Vi ringrazio sin d’ora.',
    'Прошу направить мне подписанный оригинал до **{replyDate:date}**. Заранее благодарю.',
    'Molim da mi potpisani original dostavite do **{replyDate:date}**. Unapred hvala.',
  ],
  CLOSING,
  { signatures: ['{sender.name}'] },
];
