/**
 * Search terms, and the normalized French and English phrases that stand for each. Both languages
 * share a term, so a question in one finds an article in the other. Endings are stemmed.
 */
export const SYNONYMS: Record<string, string> = {
  regles: `menstrues, menstruation, menstruel, ragnagna, indisposee, period, menses, menstrual`,
  'retard regles': `vois pas mes regles, vois plus mes regles, pas vu mes regles, pas eu mes regles,
    regles ne viennent pas, missed period, missed my period, late period, not seen my period`,
  preservatif: 'capote, condom, rubber',
  paludisme: 'palu, malaria',
  fievre: 'corps chaud, corps est chaud, corps chauffe, fever, body is hot, hot body',
  grossesse: 'enceinte, pregnant, pregnancy',
  avortement: `avorter, ivg, faire partir la grossesse, gater la grossesse, abortion, abort`,
  convulsion: 'piquer une crise, seizure',
};
