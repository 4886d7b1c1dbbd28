import { joinPageTexts } from '../../src/domain/scanning/pageTexts';

const CLAUSE_BY_PAGE_NUMBER: Partial<Record<number, string>> = {
  1: 'Mietvertrag für Wohnräume zwischen der Muster Immobilien AG als Vermieterin und Anna Beispiel als Mieterin über die Wohnung an der Seestrasse 12. Der Mietzins beträgt CHF 1850 im Monat.',
  7: 'Die Mieterin leistet eine Kaution von CHF 5550, die als Sicherheit auf ein Sperrkonto einbezahlt wird.',
  12: 'Für die Nebenkosten, namentlich Heizung und Warmwasser, wird eine Akontozahlung von CHF 240 erhoben.',
  19: 'Haustiere: Ein Hund oder eine Katze darf nur mit schriftlicher Zustimmung gehalten werden.',
  26: 'Die Untermiete ist der Verwaltung vorab zu melden; der Untermieter ist zu nennen.',
  30: 'Gerichtsstand ist Zürich. Ort, Datum und Unterschriften.',
};

/** Returns the body of a German lease with one clause on some pages, and an inventory on all. */
export function createLongLease(pageCount = 30): string {
  const pageTexts = Array.from({ length: pageCount }, (_, pageIndex) => {
    const inventoryLine = `Raum ${pageIndex + 101}: Wände weiss gestrichen, Parkett versiegelt, Fenster geprüft. `;
    return `${CLAUSE_BY_PAGE_NUMBER[pageIndex + 1] ?? ''}\n\n${inventoryLine.repeat(30)}`;
  });
  return joinPageTexts(pageTexts);
}
