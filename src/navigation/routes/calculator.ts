export type CalculatorRoute =
  { name: 'calculator' } | { name: 'calculatorHistory'; onSelectResult: (result: string) => void };
