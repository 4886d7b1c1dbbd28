export const NUMBER_FORMATS = {
  general: 'General',
  decimal: '#,##0.00',
  chf: '"CHF" #,##0.00',
  percent: '0.0%',
  date: 'dd\\.mm\\.yyyy',
  text: '@',
} as const;
