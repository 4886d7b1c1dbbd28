import type { TypePatterns } from '../../../src/domain/letters/letterTypes';
import { compilePattern } from '../../../src/domain/letters/normalizeOcrText';
import { OTHER_TERMINATION, TERMINATION_HINT } from './termination';

const TENANCY_TOPIC = compilePattern(
  /miet(zins|vertrag|verhältnis|objekt|er|e\b)|vermiet|wohnung|wohn- und|schlichtungs|referenzzins|liegenschaft|eigenbedarf/,
  /\bbail\b|bailleu|loyer|locataire|logement|appartement|conciliation|état des lieux|immeuble|locaux/,
  /locazione|locat(ore|rice)|pigione|affitto|inquilin|conduttor|appartamento|conciliazione|abitazione|ente locato/,
);

export const RENT_INCREASE: TypePatterns = {
  title: compilePattern(
    /miet(zins|vertrags)?-? ?(erhöhung|anpassung|änderung)|(erhöhung|anpassung|änderung)\w* (de[rs]|ihre[rs]) (netto)?miet|neuer mietzins/,
    /(hausse|majoration|augmentation|adaptation|modification|indexation)s? (de|du|de votre) loyer|nouvelles prétentions|nouveau loyer/,
    /(aument|adeguament|adattament|modific)\w+ (di |del |della |dell'|d')(sua )?(pigione|affitto|canone)|nuova pigione/,
  ),
  statement: compilePattern(
    /(erhöhen|erhöht sich|steigt|passen wir).{0,60}miet(e|zins)|miet(e|zins).{0,100}(erhöht|erhöhen|steigt|anzuheben|anheben|angehoben|anzupassen)/,
    /(augment|major|adapt)(ons|er) .{0,40}loyer|loyer.{0,80}(augmenté|majoré|porté|passe(ra)? (de|à))/,
    /(aument|adegu)(iamo|are) .{0,40}(pigione|affitto|canone)|(pigione|affitto|canone).{0,80}(aument(a|erà)|pass(a|erà) da|portat[ao] (da|a))/,
  ),
  hint: compilePattern(
    /\b269 ?d\b|(miet(e|zins)|loyer|pigione).{0,120}\b(von|de|da) (chf|fr\.) ?[\d' .–-]+(auf|à) (chf|fr)/,
    /mietzinserhöhung|(erhöhung|aufschlag) (von|um) (chf|fr|\d)|miet(e|zins).{0,60}\b(neu|statt|anstatt|bisher)\b|neue[nr]? (netto)?miet(e|zins)\b/,
    /(hausse|majoration|augmentation) d\w+ (votre )?(loyer|chf|fr\b|\d)|loyer.{0,80}(au lieu de|désormais)|nouveau loyer/,
    /aumento d\w+ (pigione|canone|chf|fr\b|\d)|(pigione|affitto|canone).{0,80}(anziché|invece d)|nuov[ao] (pigione|canone)/,
  ),
  remedy: compilePattern(
    /270 ?b|erhöhung.{0,160}(anfecht|angefochten)/,
    /(hausse|majoration|augmentation|aumento).{0,160}contest|contest.{0,80}(hausse|majoration|augmentation|aumento)/,
  ),
  topic: TENANCY_TOPIC,
  conflictingTitle: compilePattern(
    /mietzins(senkung|reduktion|herabsetzung)|(senkung|herabsetzung|reduktion) (des|ihres) miet|(senkungs|herabsetzungs)begehren|kostenabrechnung|anfangsmietzins|rückzug/,
    /(baisse|diminution|réduction) (de|du|de votre) loyer|décompte de|loyer initial|retrait de/,
    /(riduzione|diminuzione) (di|della|del) (pigione|canone)|conteggio|pigione iniziale|ritiro dell/,
  ),
  conflictingStatement: compilePattern(
    /(senken wir|wir senken|reduzieren wir|reduziert sich|sinkt).{0,40}miet|miet(e|zins) (sinkt|reduziert sich|bleibt (\w+ )?unverändert)/,
    /(gewähren|accordons|concediamo|accordiamo).{0,50}(senkung|reduktion|baisse|réduction|riduzione)|mietzins.{0,120}(gesenkt|herabgesetzt|zu senken)/,
    /loyer (net |mensuel )*((est|sera) (réduit|abaissé|diminué)|(reste|demeure) inchangé)/,
    /pigione (netta |mensile )*((è|sarà|viene) ridotta|(resta|rimane) invariata)/,
  ),
};

export const LEASE_TERMINATION: TypePatterns = {
  title: compilePattern(
    /\b(wohnungs|miet\w*)?kündigung(sformular|sschreiben)?\b|(auflösung|beendigung) (des|ihres) miet/,
    /résiliation|(avis|notification|formule|officielle|lettre) de congé|^congé\b/,
    /disdetta|(rescissione|risoluzione) del contratto/,
  ),
  statement: compilePattern(
    /\bkündigen?\b.{0,100}(miet(vertrag|verhältnis|objekt)|wohnung)(?!.* an[.,])|(miet(vertrag|verhältnis)|wohnung).{0,120}(\bkündigen|aufzulösen)|miet(vertrag|verhältnis).{0,60}wird.{0,80}(\bgekündigt|aufgelöst)|\blösen?\b.{0,50}miet(vertrag|verhältnis)/,
    /résili(ons|er|e)\b.{0,70}\bbail|\bbail.{0,90}est résilié|(donn|signifi|notifi)(ons|er|e) .{0,20}congé|mett\w+ (fin|un terme).{0,30}\bbail/,
    /(disdi(ciamo|co|re|ce)|(notifi|inoltr|comunic)\w+ .{0,20}disdetta).{0,80}(locazione|affitto|appartamento)|locazione.{0,80}(è|viene) disdett/,
  ),
  hint: TERMINATION_HINT,
  remedy: compilePattern(
    /\b(273|266 ?l)\b|erstreckung|kündigung.{0,160}(anfecht|angefochten)/,
    /prolongation d\w+ bail|protrazione|(congé|résiliation|disdetta).{0,160}concilia|contest\w+ (le congé|la résiliation|la disdetta)/,
  ),
  topic: TENANCY_TOPIC,
  conflictingTitle: compilePattern(
    /androhung|^(ab)?mahnung|kündigungsbestätigung|ihrer? (wohnungs)?kündigung|rückzug|abonnement/,
    /menace|comminatoire|^(\w+ ?: )?mise en demeure|votre (résiliation|congé)|confirmation de (la )?résiliation|retrait d/,
    /comminatoria|minaccia|^(\w+: )?diffida|(sua|vostra) disdetta|conferma d\w+ disdetta|abbonamento/,
  ),
  conflictingStatement: OTHER_TERMINATION,
};
