import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../services/useServices';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import type { ChatSession } from './answering/ChatSession';

const TIMEOUT_WARNING_MS = 180_000;
const CHECK_INTERVAL_MS = 1000;

/** Warns of an answer that has run for three minutes, or that could not be stored. */
export function SessionWarnings({ session }: { session: ChatSession }) {
  const { t } = useTranslation(['chat', 'common']);
  const isAnswering = useStore(session.store, state => state.isAnswering);
  const hasUnsavedAnswer = useStore(session.store, state => state.hasUnsavedAnswer);
  if (isAnswering) return <TimeoutWarning session={session} />;
  if (!hasUnsavedAnswer) return null;
  return (
    <Banner tone="error" text={t('answer.unsaved')}>
      <Button variant="link" label={t('common:save')} onPress={() => session.saveAnswer()} />
    </Banner>
  );
}

function TimeoutWarning({ session }: { session: ChatSession }) {
  const { t } = useTranslation('chat');
  const { clock } = useServices();
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    const timer = setInterval(() => {
      const durationMs = clock.getElapsedRealtimeMs() - session.answerStartMs;
      if (durationMs >= TIMEOUT_WARNING_MS) setHasTimedOut(true);
    }, CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, session]);

  return hasTimedOut ? <Banner tone="warning" text={t('answer.timeout')} /> : null;
}
