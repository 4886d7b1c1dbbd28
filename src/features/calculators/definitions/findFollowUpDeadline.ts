import { DEADLINE_TITLES } from '../../../../content/calculators/deadlineTitles';
import {
  calculateDeadline,
  type DeadlineInput,
} from '../../../domain/calculators/calculateDeadline';
import type { FollowUpDeadline } from '../Calculator';

export function findFollowUpDeadline(input: DeadlineInput): FollowUpDeadline | undefined {
  const result = calculateDeadline(input);
  if (result.status !== 'valid') return undefined;
  return {
    title: DEADLINE_TITLES[input.deadlineType],
    recommendedDate: result.recommendedDate,
    deadlineDate: result.deadlineDate,
    delivery: result.delivery,
  };
}
