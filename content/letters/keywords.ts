/** The decisive words. A recognised word that differs by one or two letters is read as one of them. */
export const KEYWORDS = `
  Zahlungsbefehl Rechtsvorschlag Betreibung Betreibungsamt Gläubiger Schuldner Inkasso Forderung
  Mietzins Mietzinserhöhung Mietvertrag Mietverhältnis Mietverhältnisses Schlichtungsbehörde
  Referenzzinssatz Kündigung kündigen Arbeitsvertrag Arbeitsverhältnis Arbeitsverhältnisses
  Grundversicherung Prämie Veranlagung Veranlagungsverfügung Verfügung Einsprache Ausgleichskasse
  Strafbefehl Staatsanwaltschaft Rechnung zugestellt Mahnung Pfändungsankündigung
  Änderungskündigung Kündigungsandrohung Kündigungsfrist Steuerveranlagung Einschätzungsentscheid
  Nebenkostenabrechnung Prämienmitteilung Krankenversicherung Arbeitslosenkasse
  commandement poursuite opposition créancier débiteur recouvrement majoration augmentation hausse
  résiliation résilions conciliation licenciement travail taxation réclamation décision ordonnance
  pénale facture notification locataire
  precetto esecutivo esecuzione opposizione creditore debitore aumento pigione disdetta locazione
  conciliazione licenziamento lavoro tassazione reclamo decisione decreto accusa fattura
  intimazione disoccupazione
  Januar Februar August September Oktober November Dezember
  janvier février juillet septembre octobre novembre décembre
  gennaio febbraio maggio giugno luglio agosto settembre ottobre dicembre
`
  .trim()
  .split(/\s+/);
