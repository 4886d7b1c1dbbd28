import { useTranslation } from 'react-i18next';
import type { GatedAction } from '../../domain/entitlement/isActionAllowed';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useAccess } from './useAccess';

/** Explains why action is unavailable and offers the remedy. Renders nothing while it is allowed. */
export function AccessNotice({ action }: { action: GatedAction }) {
  const { t } = useTranslation('common');
  const { denial, requestAccess } = useAccess(action);
  if (denial === null) return null;
  return (
    <Banner title={t(`access.${denial}.title`)} text={t(`access.${denial}.text`)}>
      {denial !== 'low-memory' && (
        <Button variant="link" label={t(`access.${denial}.action`)} onPress={requestAccess} />
      )}
    </Banner>
  );
}
