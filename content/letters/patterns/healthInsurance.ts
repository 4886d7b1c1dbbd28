import type { TypePatterns } from '../../../src/domain/letters/letterTypes';
import { compilePattern } from '../../../src/domain/letters/normalizeOcrText';

export const HEALTH_PREMIUM_NOTICE: TypePatterns = {
  title: compilePattern(
    /prämien(mitteilung|anpassung|erhöhung|information|änderung|übersicht|ankündigung)|neuen? \w*(prämie|police)|(prämien?|police)\b.{0,40}20\d\d\b/,
    /(communication|adaptation|augmentation|hausse|avis|annonce) (de|des) (la |votre |vos )?prime|nouvelles? (prime|police)|primes?\b.{0,40}20\d\d\b/,
    /(comunicazione|adeguamento|aumento|notifica) de[il] premi|nuov[oia] (premi|polizza)|(premio?|polizza)\b.{0,40}20\d\d\b/,
  ),
  statement: compilePattern(
    /neuen? \w*prämie|prämie.{0,80}(steigt|erhöht sich|sinkt|beträgt (neu|ab))|(steigt|erhöht sich|sinkt|januar 20\d\d).{0,40}prämie/,
    /nouvelles? primes?|prime.{0,80}(passe|augmente|s'élèvera|sera de)|janvier 20\d\d.{0,40}prime/,
    /nuov[oi] premi|premio.{0,80}(passa|passerà|aumenta|aumenterà|ammonterà|sarà di)|gennaio 20\d\d.{0,40}premio/,
  ),
  hint: compilePattern(
    /prämien? (für )?(das jahr )?20\d\d|(versicherer|kasse).{0,30}wechseln|kündigungsrecht|genehmigte\w* \w*prämie|prämie.{0,60}genehmigt/,
    /primes? (mensuelle |pour )?20\d\d|changer d('assureur|e caisse)|prime.{0,40}approuvé/,
    /premio? (mensile |per il )?20\d\d|cambiare (assicuratore|cassa)|premi.{0,40}approvat/,
  ),
  remedy: compilePattern(
    /\b(2[7-9]|30)\.? ?(novemb|11\.)|(ende|fine?|(arbeitstag|ouvrable|lavorativo) \w+) novemb|art\.? 7 .{0,12}(kvg|lamal)/,
  ),
  topic: compilePattern(
    /grundversicherung|kranken(pflege)?versicher|krankenkasse|\b(kvg|okp|bag)\b|hausarztmodell|bundesamt für gesundheit/,
    /assurance de base|obligatoire des soins|(assurance|caisse|assureur)[- ]maladie|\b(lamal|ofsp)\b/,
    /assicurazione (di )?base|cure medico|(cassa|assicurazione|assicuratore) malat|\bufsp\b/,
  ),
  conflictingTitle: compilePattern(
    /^(betreff: )?[^:]*(?<!be)rechnung\b|mahnung|prämienverbilligung|offerte|kündigungsbestätigung|(ihrer|bestätigung der) kündigung/,
    /facture|décompte|rappel|sommation|subside|\boffre\b|(votre|confirmation de( la)?) résiliation/,
    /fattura|conteggio|richiamo|sollecito|sussidio|offerta|(sua|conferma d\w+) disdetta/,
    /^(?!.*(grundvers|kvg|lamal|base))(?!.*\d\.\d\d\b).*(prämi|prime|premi).*(zusatzversicherung|complémentaire|complementar)/,
  ),
  conflictingStatement: compilePattern(
    /rechnungsbetrag|(zahlbar bis|payable jusqu'au|pagabile entro il) \d+\.\d/,
  ),
};
