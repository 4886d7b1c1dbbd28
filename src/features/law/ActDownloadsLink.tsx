import { useTranslation } from 'react-i18next';
import { useNavigation } from '../../navigation/useNavigation';
import { Button } from '../../ui/Button';

export function ActDownloadsLink() {
  const { t } = useTranslation('acts');
  const navigation = useNavigation();
  return (
    <Button
      label={t('title')}
      icon="download"
      variant="link"
      onPress={() => navigation.openRoute({ name: 'actDownloads' })}
    />
  );
}
