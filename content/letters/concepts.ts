import { compilePattern } from '../../src/domain/letters/normalizeOcrText';

/** German, French and Italian words of one meaning, so that the model learns from all three at once. */
export const CONCEPT_PATTERNS = {
  // Subject areas.
  LEASE: compilePattern(
    /miet(vertrag|verhältnis|objekt|er)|vermiet|gemietet|wohnung|\bstudio|liegenschaft|immobili/,
    /\bbail|locat(aire|ion)|logement|app?art[ae]ment|locaux|immeuble|gérance|régie\b/,
    /locazione|locat(ore|rice)|inquilin|conduttor|abitazione|locali\b|stabile\b/,
  ),
  RENT: compilePattern(/mietzins|miete\b|loyer|pigion|affitto|canone/),
  EMPLOYMENT: compilePattern(
    /arbeits(verhältnis|vertrag|tag|platz|zeugnis)|anstellung|(ihre|deine) stelle|zusammenarbeit|beschäftig|probezeit|\blohn|ferien|überstunden|freigestellt/,
    /de travail|engagement|(votre|ton) (poste|emploi)|collabora[tz]ion|vos services|effectifs|d'essai|salaire|vacances/,
    /di lavoro|impiego|(suo|tuo) posto|di prova|salario|stipendio|vacanze|organico/,
  ),
  BASIC_INSURANCE: compilePattern(
    /grundversicherung|krankenpflege|\b(kvg|okp|lamal|bag|ofsp|ufsp)\b|assurance de base|obligatoire des soins|assicurazione (di )?base|delle cure/,
  ),
  PRIVATE_INSURANCE: compilePattern(
    /zusatzversicher|\b(vvg|lca)\b|hausrat|haftpflicht|kasko|fahrzeug|halbprivat|complémentaire\b|ménage|casco|véhicule|complementare|mobilia\b|veicol/,
  ),
  PREMIUM: compilePattern(/prämie|\bprimes?\b|\bpremio?\b|franchi[sg]/),
  TAX: compilePattern(/steuer|impôt|fiscal|taxation|\bimpost[ae]\b|tassazione/),
  TAXABLE_AMOUNT: compilePattern(/steuerbar|imposable|imponibil/),
  SOCIAL_INSURANCE: compilePattern(
    /ausgleichskasse|arbeitslos|taggeld|rente\b|invalid|ergänzungsleist|zulage|unfall|\b(atsg|avig|uvg|ahv|sva|suva|lpga|laci|laa|avs|ladi|lainf)\b/,
    /compensa[tz]ion|chômage|indemnités? journ|allocation|accident|disoccupazione|indennità|rendita|assegni|infortuni/,
  ),
  ENFORCEMENT_OFFICE: compilePattern(/betreibungsamt|des poursuites|ufficio (di |d')?esecuzion/),
  PAYMENT_ORDER: compilePattern(/zahlungsbefehl|commandement|precetto/),
  ENFORCEMENT: compilePattern(/betreib|poursuite|esecu[tz]i/),
  COLLECTOR: compilePattern(
    /inkasso|verzugsschaden|mandant|auftraggeber|beauftragt|eingeschaltet|abgetreten|im (auftrag|namen)|unsere[rs]? (kund|klient)/,
    /recouvr|encaiss|mandaté|nous a (chargé|confié)|notre client|racheté|cédée?\b|pour le compte|incass[oa]|riscossion|incaricat|affidat|cedut|per conto/,
  ),
  CLAIM: compilePattern(
    /\b(haupt|grund|gesamt)?forderung|gläubiger|schuld(en|ner)|créanc|\bdette|débit(eur|rice|o)|credit(o|rice)/,
  ),
  OFFENCE: compilePattern(
    /straf|busse|beschuldigt|staatsanwalt|prévenu|amende|pénale|coupable|imputat|\bmulta|d'accusa|colpevole/,
  ),
  INVOICE: compilePattern(
    /rechnung|honorar|mahnung|\b(mwst|tva|iva)\b|facture|honoraires|rappel\b|décompte|fattura|onorario|richiamo|sollecito|conteggio/,
  ),
  OTHER_CONTRACT: compilePattern(
    /abb?onn?[ae]ment|\babo\b|mitgliedschaft|\bkonto|leasing|\bbanque\b|\bbank\b|\bbanca\b/,
  ),

  // What the letter does.
  NOTICE: compilePattern(/kündig|entlass|résili|licenci|congé|disd[ie]|licenzia/),
  ENDING: compilePattern(
    /\bendet|zu ende\b|beend|auflös|aufzulösen|aufgelöst|\blösen?\b|trennen|nicht (mehr |länger )?weiter|gestrichen|auslaufen|letzter arbeitstag/,
    /prend\w* fin|mett\w+ (\w+ )?(fin|un terme)|se termin|achèv|départir|dénon[cç]|supprim|séparer|dernier jour|\bcess(e|era|a)\b/,
    /termin(a|erà)\b|(avrà|ha|porre|poniamo) (\w+ )?(termine|fine)|sciogli|rescind|interromp|soppress|conclud|ultimo giorno/,
  ),
  VACATING: compilePattern(
    /eigenbedarf|aus(zu)?ziehen|\bräum(en|ung)|geräumt|frei(zu)?geben|abbruch|ausweisung|erstreckung/,
    /besoin (propre|personnel)|libérer l|quitter l[e']s? ?(log|app|lieu)|évacu|expulsion|démol|fabbisogno|liberare|lasciare l'a[pb]|sgomber|sfratto|protrazione/,
  ),
  INCREASE: compilePattern(
    /erhöh|steig|gestiegen|höher|teue?r(er|ung)|aufschlag|franken mehr|hausse|major|augment|de plus\b|davantage|renchéri|aument|(in|di) più|rincaro/,
  ),
  NEW_AMOUNT: compilePattern(
    /\b(neu|statt|anstatt|bisher|künftig)\b|anpass|au lieu de|désormais|nouve(au|lle)|passe(ra)? (de|à)|adapt|anziché|invece d|finora|nuov[oa]|pass(a|erà) d?a\b|adegu/,
  ),
  MONTHLY: compilePattern(
    /monatlich|(pro|im) monat|monats(präm|miet)|mensuel|par mois|mensil|al mese/,
  ),
  REDUCTION: compilePattern(
    /senk|\bsink|gesunken|reduzier|reduktion|herabsetz|baisse|diminu|rédu[ic]|riduzione|ridott|abbass/,
  ),
  NO_CHANGE: compilePattern(
    /unverändert|bleibt gleich|verzicht|rückzug|zurückgezogen|ziehen .{0,50}zurück|erledigt|verlänger/,
    /inchangé|renon[cç]|retirons|radié|\bclos\b|prolonge|invariat|rinunci|ritiriamo|revoc|annull?|prorog/,
  ),
  DECISION: compilePattern(
    /(?<!zur )verfüg|entscheid|festge(setzt|legt)|veranlag|verurteil|bestraft|décision|condamn|condann/,
  ),
  LEGAL_REMEDY: compilePattern(
    /einsprache|rechtsmittel|rechtsvorschlag|anfecht|angefochten|opposi[tz]ion|réclamation|recours|contest|reclamo|ricorso/,
  ),
  OFFICIAL_FORM: compilePattern(
    /formular|formule|modulo|schlichtungs|concilia|\b2(66|69|70|73) ?[a-z]?\b/,
  ),
  PAYMENT: compilePattern(
    /zahl(en|bar|ung)\b|überweis|begleich|payable|à payer|paiement|régler|règlement|verse[rmz]|paga(re|bile|mento)|vers(are|amento)/,
  ),
  READER_INITIATIVE: compilePattern(
    /(ihre|deine)[mrs]? (kündigung|schreiben|gesuch|begehren|anfrage|weggang|entscheid)|ihr (schreiben|gesuch|entscheid)|wunsch|gewünscht|sie haben .{0,90}(gekündigt|entschieden)|dass sie (uns|aus|weg)|nachmieter/,
    /votre (résiliation|démission|demande|courrier|lettre|décision|départ|souhait|choix)|souhaitée?\b|vous (nous )?avez (annoncé|résilié|décidé|demandé)/,
    /su[ae] (disdetta|dimissioni|richiesta|domanda|lettera|scelta|decisione|partenza)|desiderat|subentrante/,
  ),
  ACKNOWLEDGEMENT: compilePattern(
    /eingegangen|eingetroffen|eingang|haben .{0,40}erhalten|zur kenntnis|accusons|avons (bien )?reçu|bonne note|pr\w+ acte|accept|abbiamo ricevuto|pre\w+ atto|accogli/,
  ),
  LATER: compilePattern(
    /später\b|danach|gegebener zeit|\bplanen|vorinform|vorankünd|ultérieur|moment venu|suivra|projet|in seguito\b(?! a)|seguirà|tempo debito|prevediamo/,
  ),
  WARNING: compilePattern(
    /verwarn|abmahn|wir erwarten|zur folge|rechnen\b|avertiss|récidive|exposez|ammoni|rischia|prossima (assenza|volta|infrazione)/,
  ),
  DOCUMENT_REQUEST: compilePattern(
    /unterlagen|belege|ein(zu)?reichen|reichen sie|stellungnahme|steuererklärung|justificati|\bpièces|explications|déclaration|giustifica|documenti|osservazioni|dichiarazione/,
  ),
  HEARING: compilePattern(
    /vorlad|vorgeladen|verhandlung|einvernahme|audience|citation|compar(aître|ution|ire)|udienza|citazione/,
  ),
  SEIZURE_OR_PICKUP: compilePattern(
    /pfändungsank|schalter|abhol|avis de saisie|guichet|avviso di pignoramento|sportello/,
  ),
  ADVERTISEMENT: compilePattern(
    /newsletter|mitglieder|ratgeber|offert|verband|informationsabend|membres|associa[tz]ion|soirée|\boffre\b|\bsoci\b|serata|gratuit|kostenlos/,
  ),
  REGRET: compilePattern(
    /leider|gezwungen|bedauer|regret|malheureus|contraint|purtroppo|costrett|rincresc|ci obbliga/,
  ),
  AMOUNT: compilePattern(/\b(chf|fr\.) ?\d|franken|francs|franchi\b/),
  DAY_COUNT: compilePattern(/\b([123]0|zehn|dix|dieci|dreissig|trente|trenta) (tage|jours|giorni)/),
};
