// SKELETON
import { Screen } from '../../ui/Screen';

export function LockGate({ children }: { children: React.ReactNode }) {
  return children;
}
