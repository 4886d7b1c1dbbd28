export type CalculatorsRoute = {
  name: 'legalCalculator';
  calculatorId: string;
  initialValues?: Record<string, unknown>;
};
