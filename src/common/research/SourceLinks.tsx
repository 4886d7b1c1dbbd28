import { useTranslation } from 'react-i18next';
import type { SourceLink } from '../../domain/research/researchNote';
import { useServices } from '../../services/useServices';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/Layout';
import { useTask } from '../useTask';

/** The online sources of an answer. Each opens in the browser. */
export function SourceLinks({ links }: { links: readonly SourceLink[] }) {
  const { t } = useTranslation('research');
  const { systemActions } = useServices();
  const { runTask } = useTask();
  if (links.length === 0) return null;
  return (
    <Row isWrapping aria-label={t('onlineSources')}>
      {links.map(({ title, url }) => (
        <Chip
          key={url}
          icon="external-link"
          label={title}
          onPress={() => runTask(() => systemActions.openUrl(url))}
        />
      ))}
    </Row>
  );
}
