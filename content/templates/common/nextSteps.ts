import type { LocalizedText } from '../../../src/domain/forms/localizedText';

export const SIGN_IN_INK: LocalizedText = [
  'Print the document and sign it by hand, in ink. A signature drawn on a screen does not count.',
  'Drucken Sie das Dokument aus und unterschreiben Sie von Hand. Eine am Bildschirm gezeichnete Unterschrift genügt nicht.',
  'Imprimez le document et signez-le à la main. Une signature tracée sur un écran ne suffit pas.',
  'Stampi il documento e lo firmi a mano. Una firma tracciata sullo schermo non basta.',
  'Распечатайте документ и подпишите его ручкой. Подписи, нарисованной на экране, недостаточно.',
  'Odštampajte dokument i potpišite ga svojeručno. Potpis nacrtan na ekranu nije dovoljan.',
];

export const CHECK_AUTHORITY_ADDRESS: LocalizedText = [
  'Compare the authority’s address with the one on the letter or form that you received.',
  'Vergleichen Sie die Adresse der Behörde mit derjenigen auf dem erhaltenen Schreiben oder Formular.',
  'Comparez l’adresse de l’autorité avec celle du courrier ou de la formule que vous avez reçus.',
  'Confronti l’indirizzo dell’autorità con quello sulla lettera o sul modulo che ha ricevuto.',
  'Сверьте адрес ведомства с адресом в полученном письме или бланке.',
  'Uporedite adresu organa sa adresom na dopisu ili obrascu koji ste primili.',
];

export const KEEP_COPY_AND_RECEIPT: LocalizedText = [
  'Keep a copy of the signed letter and the postal receipt.',
  'Bewahren Sie eine Kopie des unterschriebenen Briefs und die Postquittung auf.',
  'Conservez une copie de la lettre signée et le récépissé postal.',
  'Conservi una copia della lettera firmata e la ricevuta postale.',
  'Сохраните копию подписанного письма и почтовую квитанцию.',
  'Sačuvajte kopiju potpisanog pisma i poštansku potvrdu.',
];
