export type CalculatorRoute = { name: 'calculator' };
