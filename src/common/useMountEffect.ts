import { useEffect, useEffectEvent } from 'react';

/** Calls onMount once, after the component's first render. */
export function useMountEffect(onMount: () => unknown): void {
  const handleMount = useEffectEvent(onMount);
  useEffect(() => {
    handleMount();
  }, []);
}
