import type { TypePatterns } from '../../../src/domain/letters/letterTypes';
import { compilePattern } from '../../../src/domain/letters/normalizeOcrText';
import { OTHER_TERMINATION, TERMINATION_HINT } from './termination';

export const DISMISSAL: TypePatterns = {
  title: compilePattern(
    /\b(änderungs|probezeit)?kündigung\b|entlassung|(auflösung|beendigung) (de[rs]|ihre[rs]|deines) (arbeits|anstellung)|auflösung \w+ vertrag/,
    /licenciement|résiliation|fin (de|des|du) (vos |votre )?(rapports|contrat)/,
    /licenziamento|disdetta|(scioglimento|cessazione|risoluzione|fine) del (suo )?(rapporto|contratto)/,
  ),
  statement: compilePattern(
    /\b(kündigen?|lösen?|beenden?)\b.{0,100}(arbeits(verhältnis|vertrag)|anstellung)|(arbeits(verhältnis|vertrag)|anstellung).{0,140}(\bkündigen|aufzulösen|auflösen|beenden)|arbeits(verhältnis|vertrag) wird.{0,100}(gekündigt|aufgelöst)|von (ihnen|dir) (zu )?trennen/,
    /(résili(ons|er|e)\b|mett\w+ (fin|un terme)|(notifi|signifi|confirm)\w+ .{0,30}résiliation).{0,70}(de travail|engagement|collaboration)|vous licenci|(notifi|signifi|confirm)\w+ .{0,30}licenciement|de travail.{0,40}(est|sont) résilié|nous séparer de vous/,
    /(disdi(ciamo|co|re)|sciogli(amo|ere)|rescind\w+|(porre|poniamo) fine|(notifi|comunic|conferm)\w+ .{0,30}disdetta).{0,70}(di lavoro|impiego|collaborazione)|licenziarla|(notifi|comunic|conferm)\w+ .{0,30}licenziamento|di lavoro.{0,40}(è|viene) (disdett|sciolt)/,
  ),
  hint: TERMINATION_HINT,
  topic: compilePattern(
    /arbeits(verhältnis|vertrag|zeugnis|tag|platz)|arbeitgeber|anstellung|\blohn|ferien|probezeit|freigestellt|\brav\b|überstunden|personal(abteilung|dienst|leit)|human resources|(ihre|deine) stelle|beruflich|pensionskasse|\b33[5-7] ?[a-d]? (or|co)\b/,
    /de travail|employeur|licenci|salaire|vacances|temps d'essai|période d'essai|\borp\b|ressources humaines|votre poste/,
    /di lavoro|impiego|licenzia|salario|stipendio|vacanze|periodo di prova|\burc\b|risorse umane/,
  ),
  conflictingTitle: compilePattern(
    /verwarnung|abmahnung|verweis|^(arbeits|zwischen)zeugnis|kündigungsbestätigung|(ihrer?|deiner?) kündigung|aufhebungsver|rückzug|bewerbung|konsultation|arbeitslosenkasse/,
    /avertissement|^certificat de travail|démission|votre résiliation|convention de|candidature|consultation|caisse.{0,20}chômage/,
    /ammonimento|avvertimento|^(attestato|certificato) di lavoro|dimissioni|sua disdetta|accordo di|candidatura|consultazione|cassa.{0,20}disoccupazione/,
  ),
  conflictingStatement: OTHER_TERMINATION,
};
