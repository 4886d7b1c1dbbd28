import { compareScalars, toBoolean } from '../coercion';
import type { FunctionCall, FunctionTable } from '../FunctionCall';
import { ERRORS, FormulaError, isReference, type Operand } from '../values';
import { isScalarArgument } from './collectNumbers';

const TYPE_NUMBERS: Record<string, number> = { number: 1, string: 2, boolean: 4, object: 16 };
const ARRAY_TYPE_NUMBER = 64;

function collectBooleans(call: FunctionCall): boolean[] {
  const booleans = call.listIndexes().flatMap(index => {
    const values = call.getValues(index);
    if (isScalarArgument(call, index)) return values.map(toBoolean);
    return values.filter(value => value !== null && typeof value !== 'string').map(toBoolean);
  });
  if (booleans.length === 0) throw ERRORS.value;
  return booleans;
}

function selectCase(call: FunctionCall): Operand {
  const value = call.getScalar(0);
  for (const index of call.listIndexes(1, 2)) {
    const isDefault = index === call.argumentCount - 1;
    if (isDefault) return call.getOperand(index);
    if (compareScalars(value, call.getScalar(index)) === 0) return call.getOperand(index + 1);
  }
  return ERRORS.notAvailable;
}

export const LOGICAL_FUNCTIONS: FunctionTable = {
  TRUE: () => true,
  FALSE: () => false,
  NA: () => ERRORS.notAvailable,
  NOT: call => !call.getBoolean(0),
  AND: call => collectBooleans(call).every(Boolean),
  OR: call => collectBooleans(call).some(Boolean),
  XOR: call => collectBooleans(call).filter(Boolean).length % 2 === 1,
  IF(call) {
    if (call.getBoolean(0)) return call.getOperand(1);
    return call.argumentCount > 2 ? call.getOperand(2) : false;
  },
  IFS(call) {
    const index = call.listIndexes(0, 2).find(candidate => call.getBoolean(candidate));
    return index === undefined ? ERRORS.notAvailable : call.getOperand(index + 1);
  },
  IFERROR: call => call.getScalar(call.getScalar(0) instanceof FormulaError ? 1 : 0),
  IFNA: call => call.getScalar(call.getScalar(0) === ERRORS.notAvailable ? 1 : 0),
  SWITCH: selectCase,
  CHOOSE: call => (call.getInteger(0) < 1 ? ERRORS.value : call.getOperand(call.getInteger(0))),
  ISBLANK: call => call.getScalar(0) === null,
  ISNUMBER: call => typeof call.getScalar(0) === 'number',
  ISTEXT: call => typeof call.getScalar(0) === 'string',
  ISNONTEXT: call => typeof call.getScalar(0) !== 'string',
  ISLOGICAL: call => typeof call.getScalar(0) === 'boolean',
  ISERROR: call => call.getScalar(0) instanceof FormulaError,
  ISERR: call =>
    call.getScalar(0) instanceof FormulaError && call.getScalar(0) !== ERRORS.notAvailable,
  ISNA: call => call.getScalar(0) === ERRORS.notAvailable,
  ISREF: call => isReference(call.getOperand(0)),
  ISEVEN: call => call.getInteger(0) % 2 === 0,
  ISODD: call => call.getInteger(0) % 2 !== 0,
  N: call => (typeof call.getScalar(0) === 'string' ? 0 : call.getNumber(0)),
  TYPE: call =>
    Array.isArray(call.getOperand(0))
      ? ARRAY_TYPE_NUMBER
      : (TYPE_NUMBERS[typeof (call.getScalar(0) ?? 0)] ?? ERRORS.value),
  'ERROR.TYPE'(call) {
    const index = Object.values(ERRORS).findIndex(error => error === call.getScalar(0));
    return index < 0 ? ERRORS.notAvailable : index + 1;
  },
};
