/**
 * Court practice under OR 324a II, from the tables of kv-verband.ch and swissmom.ch. A row applies
 * from its service year until the next row. The Zurich scale is a formula and needs no table.
 */
export const MONTHLY_SALARY_SCALES = {
  bern: [
    { fromServiceYear: 2, monthCount: 1 },
    { fromServiceYear: 3, monthCount: 2 },
    { fromServiceYear: 5, monthCount: 3 },
    { fromServiceYear: 10, monthCount: 4 },
    { fromServiceYear: 15, monthCount: 5 },
    { fromServiceYear: 20, monthCount: 6 },
  ],
  basel: [
    { fromServiceYear: 2, monthCount: 2 },
    { fromServiceYear: 4, monthCount: 3 },
    { fromServiceYear: 11, monthCount: 4 },
    { fromServiceYear: 16, monthCount: 5 },
    { fromServiceYear: 21, monthCount: 6 },
  ],
};
