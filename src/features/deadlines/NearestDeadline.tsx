// SKELETON
import { Screen } from '../../ui/Screen';

export function NearestDeadline() {
  return null;
}
