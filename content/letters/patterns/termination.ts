import { compilePattern } from '../../../src/domain/letters/normalizeOcrText';

/** Ends a contract of any kind. The topic words decide whether it is a lease or an employment. */
export const TERMINATION_HINT = compilePattern(
  /\bkündigen?\b|(vertrag|verhältnis|zusammenarbeit).{0,100}(aufzulösen|auflösen|\bbeenden\b)|hiermit.{0,60}gekündigt|\bsie .{0,40}entlassen|kündigung.{0,60}(aus(zu)?sprechen|mit(zu)?teilen)|(sprechen|bestätigen|erhalten sie|senden|überreichen).{0,60}kündigung/,
  /résili(ons|er)\b|licenci(ons|er)\b|mett\w+ (fin|un terme)|(contrat|bail|rapports).{0,70}prend\w* fin|(notifi|signifi|confirm|trouverez|remettons).{0,50}(congé|résiliation)/,
  /disdi(ciamo|co|re)\b|(interromp|sciogli|terminare|rescind|porre fine|porre termine).{0,30}(rapporto|contratto)|(notifi|comunic|conferm|alleg|trasmett|inoltr).{0,50}disdetta/,
);

/** Answers the reader's own notice, withdraws one, or ends another kind of contract. */
export const OTHER_TERMINATION = compilePattern(
  /\b(ihre|deine)[rs]? (wohnungs)?kündigung\w*.{0,60}(\bvom \d|erhalten|kenntnis)|(bestätig|erhalt|eingang|dank).{0,50}\b(ihre|deine)[rs]? (wohnungs)?kündigung/,
  /(accus|reçu|confirm|acte|bonne note|suite).{0,50}votre (lettre de |courrier de )?(résiliation|démission)/,
  /(conferm|ricev|atto).{0,50}(sua|vostra|sue) (lettera di )?(disdetta|dimissioni)/,
  /(ziehen?|nehmen?).{0,40}kündigung.{0,40}zurück|(retirons|annulons|ritiriamo|revochiamo).{0,30}(congé|résiliation|licenci|disdetta|licenzia)/,
  /(kündigen|résili\w+|disdi\w+) (\w+ ){0,3}\w*(abonnement|abbonamento|mitgliedschaft)/,
);
