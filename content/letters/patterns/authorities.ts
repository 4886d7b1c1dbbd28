import type { TypePatterns } from '../../../src/domain/letters/letterTypes';
import { compilePattern } from '../../../src/domain/letters/normalizeOcrText';

const THIRTY_DAY_REMEDY = compilePattern(
  /(30|dreissig) tage.{0,200}(einsprache|beschwerde|einwand)|(einsprache|beschwerde|einwand).{0,160}(30|dreissig) tage/,
  /(30|trente) jours.{0,200}(réclamation|opposition|recours)|(réclamation|opposition|recours).{0,200}(30|trente) jours/,
  /(30|trenta) giorni.{0,200}(reclam|opposizione|ricorso)|(reclam|opposizione|ricorso).{0,200}(30|trenta) giorni/,
);
const TAX_OFFICE =
  /steuer(amt|verwaltung|kommission|behörde)|(dienststelle|abteilung) steuern|des impôts|d'impôt d|administration fiscale|des contributions|ufficio.{0,20}tassazione|delle contribuzioni/;
const SOCIAL_INSURER =
  /ausgleichskasse|arbeitslosenkasse|sozialversicherung|iv-stelle|\b(sva|suva|rav|orp|urc|ocas|ias)\b|amt für (wirtschaft|arbeit|zusatzleistungen)|caisse.{0,30}(compensation|chômage|allocations)|office.{0,20}(\bai\b|invalidité|emploi)|assurances sociales|cassa.{0,30}(compensazione|disoccupazione|assegni)|ufficio ai\b|assicurazioni sociali/;

export const TAX_ASSESSMENT: TypePatterns = {
  title: compilePattern(
    /(?<!abteilung )veranlagung(sverfügung|sentscheid|sanzeige|smitteilung|sprotokoll)?\b|einschätzung(sentscheid|smitteilung)?\b|definitive \w*rechnung|nachsteuerverfügung/,
    /(décision|avis|notification|bordereau) de (la )?taxation|taxation (définitive|d'office|20\d\d)|bordereau d/,
    /(decisione|notifica|notificazione) (di|della) tassazione|tassazione (definitiva|d'ufficio|20\d\d)/,
  ),
  statement: compilePattern(
    /(veranlagen|schätzen) (wir )?sie|(sie werden|werden sie|haben sie).{0,80}(veranlagt|eingeschätzt)/,
    /vous êtes taxé|éléments imposables.{0,40}(fixés|arrêtés)/,
    /(è|viene) tassat|elementi imponibili.{0,40}(stabilit|accertat)/,
  ),
  selfReference: compilePattern(
    /(diese|vorliegende|gegen die) (veranlagung|einschätzung)|(cette|présente|contre la) (décision de )?taxation|(questa|presente|contro la) (decisione di )?tassazione/,
  ),
  issuer: compilePattern(TAX_OFFICE),
  remedy: THIRTY_DAY_REMEDY,
  topic: compilePattern(
    /steuerbar|steuer(periode|jahr|erklärung)|(bundes|staats|kantons|gemeinde|einkommens|gewinn)steuer|\bdbg\b/,
    /imposable|impôt|fiscal|contribuable|\b(lifd|icc|ifd)\b/,
    /imponibile|\bimpost[ae]\b|contribuente/,
  ),
  conflictingTitle: compilePattern(
    SOCIAL_INSURER,
    /(provisorische|vorläufige) |akontorechnung|mahnung|fristerstreckung|(veranlagungs|einschätzungs)vorschlag|(akten|beweis)auflage|einreichung|unterlagen/,
    /(facture|bordereau) provisoire|^(demande d'|facture d')?acomptes? (provisionnels? )?20|sommation|^rappel(?! d'impôt)|demande de (pièces|renseignements)/,
    /(richiesta|rata) (di |d')acconto|(calcolo|conteggio) provvisorio|diffida|richiamo|richiesta di (document|informazioni)/,
  ),
};

export const SOCIAL_INSURANCE_DECISION: TypePatterns = {
  title: compilePattern(
    /(?<!zur |veranlagungs)verfügung\b|einspracheentscheid|vorbescheid/,
    /\bdécisione?\b(?! de taxation| di tassazione)/,
  ),
  statement: compilePattern(
    /wir verfügen(?! über)|verfügen wir(?! über)|wird verfügt|anspruchsberechtigung eingestellt/,
    /droit à l'indemnité.{0,40}suspendu|nous décidons|sospes[oa] dal diritto|decidiamo/,
  ),
  selfReference: compilePattern(
    /(diese|vorliegende|gegen die) verfügung|(cette|présente|questa|contr[eo] la) décision|\b52 (atsg|lpga)/,
  ),
  issuer: compilePattern(
    SOCIAL_INSURER,
    /kranken(kasse|versicher)|unfallversicher|(assurance|caisse)[- ](maladie|accidents)|cassa malati/,
  ),
  remedy: THIRTY_DAY_REMEDY,
  topic: compilePattern(
    SOCIAL_INSURER,
    /\b(atsg|avig|uvg|ivg|ahvg?|elg|kvg|famzg)\b|taggeld|arbeitslos|invalid|ergänzungsleistung|(familien|kinder)zulage|altersrente|unfall|anspruchsberechtigung|prämienverbilligung/,
    /\b(lpga|laci|laa|l?avs|lamal|lafam)\b|indemnités? journalière|chômage|prestations complémentaires|allocations? familiale|\brente\b|accident/,
    /\b(ladi|lainf)\b|indennità|disoccupazione|prestazion[ei] complementar|assegni familiari|rendita|infortuni/,
  ),
  conflictingTitle: compilePattern(
    TAX_OFFICE,
    /migrationsamt|strassenverkehrsamt|staatsanwaltschaft|(bezirks|regional|zivil)gericht|sozial(hilfe|dienst)|stipendi/,
    /service (de la population|des automobiles|des migrations)|ministère public|aide sociale/,
    /della (migrazione|circolazione)|ministero pubblico|pretura|sostegno sociale/,
  ),
};

export const PENALTY_ORDER: TypePatterns = {
  title: compilePattern(
    /strafbefehl|strafmandat|strafverfügung|ordonnance pénale|decreto (d' ?|di |d )?accusa/,
  ),
  statement: compilePattern(
    /wird (\w+ ){0,2}bestraft|wird.{0,60}(busse|geldstrafe).{0,80}(bestraft|verurteilt)|schuldig (gesprochen|erklärt|befunden)|ist schuldig/,
    /(reconnue?|déclarée?) coupable|condamnée?\b.{0,60}(peine|amende)/,
    /(ritenut|dichiarat)[oa] (autore |autrice )?colpevole|condanna\w*.{0,60}(pena|multa)/,
  ),
  selfReference: compilePattern(
    /(diese[mnr]|vorliegende\w?|gegen den) strafbefehl|(cette|présente) ordonnance pénale|(questo|presente) decreto d'accusa/,
  ),
  issuer: compilePattern(
    /(staats|jugend|bundes)anwaltschaft|statthalteramt|stadtrichter|übertretungsstraf/,
    /ministère public|préfecture|service des contraventions|ministero pubblico|procurat\w+ pubblic/,
  ),
  remedy: compilePattern(
    /\b354\b.{0,20}(stpo|cpp)|(10|zehn) tage.{0,160}einsprache|einsprache.{0,160}(10|zehn) tage/,
    /(10|dix|dieci) (jours|giorni).{0,160}opposi[tz]ion|opposi[tz]ion.{0,160}(10|dix|dieci) (jours|giorni)/,
  ),
  topic: compilePattern(
    /beschuldigt|busse\b|geldstrafe|freiheitsstrafe|tagessätz|verfahrenskosten|\b(stpo|stgb|svg)\b/,
    /prévenu|amende|peine (pécuniaire|privative)|infraction|coupable|\b(cpp|lcr)\b/,
    /imputat|\bmulta\b|pena (pecuniaria|detentiva)|infrazione|colpevole|\blcstr\b/,
  ),
  conflictingTitle: compilePattern(
    /vorladung|einstellungsverfügung|nichtanhandnahme|^ordnungsbusse|^übertretungsanzeige|mahnung|zahlungserinnerung/,
    /mandat de comparution|citation à|ordonnance de (classement|non-entrée)|^amende d'ordre|^rappel|^sommation/,
    /citazione|decreto (di |d')(abbandono|non luogo)|^multa disciplinare|^richiamo|^sollecito/,
  ),
};
