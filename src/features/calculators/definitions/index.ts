import type { CalculatorId } from '../../../domain/calculators/catalog';
import type { Calculator } from '../Calculator';
import { deadline } from './deadline';
import { defaultInterest } from './defaultInterest';
import { employmentNotice } from './employmentNotice';
import { inheritance } from './inheritance';
import { leaseNotice } from './leaseNotice';
import { limitation } from './limitation';
import { rentChange } from './rentChange';
import { rentIncreaseTiming } from './rentIncreaseTiming';
import { salaryContinuation } from './salaryContinuation';

export const CALCULATORS: Record<CalculatorId, Calculator> = {
  deadline,
  defaultInterest,
  employmentNotice,
  inheritance,
  leaseNotice,
  limitation,
  rentChange,
  rentIncreaseTiming,
  salaryContinuation,
};
