/** A payment order with invented parties. */
export const SAMPLE_PAYMENT_ORDER = `Betreibungsamt Zürich 4
Musterstrasse 35, 8004 Zürich

Zahlungsbefehl
für die ordentliche Betreibung auf Pfändung oder Konkurs
Betreibung Nr. 270145

Schuldner: Ana Muster, Beispielweg 12, 8004 Zürich
Gläubiger: Inkasso Beispiel AG, Postfach, 6300 Zug

Forderung: CHF 1250.00 nebst Zins zu 5 % seit 01.10.2026
Forderungsgrund: Rechnung vom 31.08.2026
Betreibungskosten: CHF 74.00

Der Schuldner wird aufgefordert, die angegebenen Forderungen samt Betreibungskosten innert 20 Tagen zu bezahlen.

Will der Schuldner die Forderung oder einen Teil davon bestreiten, so hat er innert 10 Tagen nach Zustellung dem Betreibungsamt Rechtsvorschlag zu erklären.

Zürich, 05.01.2027`;

/** A Swiss QR bill for the example account of SIX's Implementation Guidelines. */
export const SAMPLE_QR_BILL = [
  ...['SPC', '0200', '1', 'CH4431999123000889012'],
  ...['S', 'Beispiel AG', 'Musterstrasse', '7', '8004', 'Zürich', 'CH'],
  ...['', '', '', '', '', '', ''],
  ...['216.20', 'CHF'],
  ...['S', 'Ana Muster', 'Beispielweg', '12', '8004', 'Zürich', 'CH'],
  ...['QRR', '210000000003139471430009017', 'Rechnung 2027-001', 'EPD'],
].join('\n');
