import type { TypePatterns } from '../../../src/domain/letters/letterTypes';
import { compilePattern } from '../../../src/domain/letters/normalizeOcrText';

const ENFORCEMENT_OFFICE =
  /betreibungs(amt|kreis|- und konkursamt)|stadtammannamt|office (cantonal )?des poursuites|ufficio (di |d')?esecuzion/;

export const PAYMENT_ORDER: TypePatterns = {
  title: compilePattern(
    /(?<!(?:de[msnr]|zum|einen|vor|du|au|un|avant|del|al) )(zahlungsbefehl\b|commandement de payer|precetto esecutivo)/,
  ),
  statement: compilePattern(
    /(schuldner\w* wird|sie werden) (hiermit )?aufgefordert.{0,160}betreibungskosten/,
    /(débit\w+ est|vous êtes) sommé.{0,160}frais de (la )?poursuite/,
    /(ingiun|diffidat|invitat|intima).{0,160}spese (d'|di )?esecu/,
  ),
  selfReference: compilePattern(
    /(diese[mnrs]|vorliegende\w|ausstellung( des)?) zahlungsbefehl|(présent|frais du) commandement|(presente|spese del) precetto/,
  ),
  issuer: compilePattern(ENFORCEMENT_OFFICE),
  remedy: compilePattern(
    /(10|zehn) tage.{0,200}rechtsvorschlag|rechtsvorschlag.{0,160}(10|zehn) tage/,
    /(10|dix) jours.{0,200}opposition|opposition.{0,200}(10|dix) jours/,
    /(10|dieci) giorni.{0,200}opposizione|opposizione.{0,200}(10|dieci) giorni/,
  ),
  topic: compilePattern(
    /zahlungsbefehl|rechtsvorschlag|betreibung|schuldner|gläubiger/,
    /commandement|poursuite|débit(eur|rice)|créanci/,
    /precetto|esecuzione|debit(ore|rice)|credit(ore|rice)|escuss/,
  ),
  conflictingTitle: compilePattern(
    /pfändungs(ankündigung|urkunde)|^konkursandrohung|registerauszug|auszug aus dem betreibung|betreibungsauskunft|rechtsöffnung|abhol(ungs)?(aufforderung|einladung)|vorladung|rückzug|^verlustschein( infolge.*)?$/,
    /avis de (saisie|retrait)|^commination|extrait du registre|mainlevée|convocation|retrait de la poursuite|invitation à retirer/,
    /avviso di (pignoramento|ritiro)|^comminatoria|estratto d\w+ registro|rigetto|convocazione|invito (al ritiro|a ritirare)|ritiro dell/,
  ),
};

export const DEBT_COLLECTOR_DEMAND: TypePatterns = {
  title: compilePattern(
    /inkasso|forderungsmanagement|recouvrement|encaissement|incass[oi]|recupero (di |dei )?credit/,
    /\b(intrum|creditreform|infoscore|riverty|arvato|lowell|eos|collect\w*|credit management)\b/,
  ),
  statement: compilePattern(
    /(inkasso|einzug|eintreibung|forderung).{0,90}(beauftragt|abgetreten|zediert)|(hat|haben|wurde) uns.{0,90}(inkasso|einzug|einzuziehen)|beauftragt.{0,90}(einzuziehen|einzutreiben|einzufordern)|(im auftrag|namens) (von|der|unsere).{0,120}(forder|offen)|unsere\w* (mandant|auftraggeber|klient).{0,120}(forderung|offen|rechnung)/,
    /(mandaté|chargé|confié).{0,90}(recouvr|encaiss)|créance.{0,80}(cédée|rachetée|confiée)|(cédé|racheté|transmis).{0,30}créance|notre (mandant|client).{0,120}(créance|impayé|facture)/,
    /(incaric|affidat|mandato).{0,90}(incass|recuper|riscuot|riscossion)|credito.{0,80}ceduto|ceduto.{0,30}credito|(nostr[ao] (mandante|cliente)|per conto d).{0,120}(credito|scopert|fattura)/,
  ),
  hint: compilePattern(
    /verzugsschaden|\b106 (or|co)\b|\bunsere?[mnr]? (kunde|kundin|auftraggeber\w*|mandant\w*)\b|befreiender wirkung|(hat|haben) uns.{0,80}(beauftragt|übergeben|übertragen)|inkasso(gebühr|kosten|spesen)/,
    /au nom (et|de)|pour le compte de|notre (cliente?|mandante?)\b|effet libératoire|nous a (mandat|charg|confi|transmis|remis)|frais (d'intervention|de recouvrement)/,
    /(a|in) nome (e|d)|per conto d|nostr[ao] (mandante|cliente)|effetto liberatorio|ci ha (conferito|incaricat|affidato|trasmesso|dato mandato)|danno di mora|spese d(i |')incasso/,
  ),
  topic: compilePattern(
    /forderung|gläubiger|verzugszins|ausstehend|verzugsschaden|betreibung|ratenzahlung|bonität|verlustschein/,
    /créanc|poursuite|dommage|solvabilité|frais d'intervention|impayé|intérêts|arrangement/,
    /credito|esecu[tz]|danno|solvibilità|interessi|scopert/,
  ),
  conflictingTitle: compilePattern(
    ENFORCEMENT_OFFICE,
    /abteilung inkasso|inkassoabteilung|debitorenbuchhaltung|steuer(amt|verwaltung)|gericht|tribunal|justice de paix|pretura/,
  ),
  conflictingStatement: compilePattern(/unserer? rechnung|notre facture|nostra fattura/),
};

export const INVOICE: TypePatterns = {
  title: compilePattern(
    /(?<!ab|be)rechnung\b|rechnungs-?(nr|nummer|datum)|(prämien|leistungs|kosten)abrechnung|faktura|honorarnote|\bmahnung|zahlungserinnerung/,
    /\bfacture\b|note d'honoraires|\brappel\b|décompte de (primes|prestations|charges|chauffage)/,
    /\bfattura\b|nota d'onorario|\b(richiamo|sollecito|bolletta)\b|conteggio (de\w+ )?(premi|prestazioni|spese)/,
  ),
  statement: compilePattern(
    /zahlbar (innert|innerhalb|bis|netto)|rechnungsbetrag|unsere rechnung|stellen (wir )?ihnen.{0,60}in rechnung/,
    /payable (à|dans|jusqu|d'ici|net|sous|au|avant)|(montant|total) à payer|vous facturons|notre facture/,
    /pagabile (entro|a)\b|(importo|totale) da pagare|fatturiamo|nostra fattura/,
  ),
  topic: compilePattern(/\b(chf|fr|mwst|tva|iva|iban|totale?)\b/),
  conflictingTitle: compilePattern(
    /offerte|kostenvoranschlag|gutschrift|quittung|kündigungsandrohung|androhung der kündigung|257d|steuererklärung|ordnungsbusse|übertretungsanzeige/,
    /\b(devis|offre)\b|note de crédit|quittance|menace de résiliation|déclaration d'impôt|amende d'ordre/,
    /preventivo|offerta|nota di credito|comminatoria di disdetta|dichiarazione d'imposta|multa disciplinare/,
  ),
};
