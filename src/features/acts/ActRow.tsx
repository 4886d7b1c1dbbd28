import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useActDownloads, useDownloadStatus } from '../../common/law/useActDownloads';
import { useDownloadRequests } from '../../common/law/useDownloadRequests';
import { useTask } from '../../common/useTask';
import { formatDate, toCalendarDate } from '../../domain/calendarDate';
import { type Act, getActAbbreviation } from '../../domain/law/acts';
import { type ActVersion, isSuperseded } from '../../domain/law/ActVersion';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices, useSetting } from '../../services/useServices';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { useColors } from '../../ui/theme';

export function ActRow({ act, version }: { act: Act; version: ActVersion | undefined }) {
  const { t } = useTranslation(['acts', 'common']);
  const { clock } = useServices();
  const uiLanguage = useSetting('uiLanguage');
  const colors = useColors();
  const dialogs = useDialogs();
  const navigation = useNavigation();
  const actDownloads = useActDownloads();
  const status = useDownloadStatus(act.id);
  const { requestAct } = useDownloadRequests();
  const { runTask } = useTask();
  const title = act.names[uiLanguage];
  const formatSubtitle = (...details: string[]) =>
    [getActAbbreviation(act.id, uiLanguage), ...details].join(' · ');

  async function showMenu() {
    const action = await dialogs.chooseOption({
      title,
      options: [
        { value: 'read', label: t('read'), icon: 'book-open' },
        { value: 'update', label: t('update'), icon: 'refresh-cw' },
        { value: 'remove', label: t('common:remove'), icon: 'trash-2', isDestructive: true },
      ],
    });
    if (action === 'read') navigation.openRoute({ name: 'lawAct', actId: act.id });
    if (action === 'update') requestAct(act);
    if (action === 'remove') await actDownloads.removeAct(act.id);
  }

  if (status === 'downloading') {
    return (
      <ListRow
        title={title}
        subtitle={formatSubtitle(t('status.downloading'))}
        accessory={<ActivityIndicator aria-hidden color={colors.secondaryText} />}
        control={
          <IconButton
            icon="x"
            label={`${t('common:cancel')}: ${title}`}
            onPress={() => runTask(() => actDownloads.cancelDownload(act.id))}
          />
        }
      />
    );
  }
  if (!version) {
    return (
      <ListRow
        title={title}
        subtitle={formatSubtitle(t('status.missing'))}
        accessory={<Icon name="download" color="text" size={20} />}
        onPress={() => requestAct(act)}
      />
    );
  }

  const details = [t('status.version', { date: formatDate(version.consolidationDate) })];
  if (version.textLanguage !== uiLanguage) details.push(version.textLanguage.toUpperCase());
  if (isSuperseded(version, toCalendarDate(clock.getTimeMs())))
    details.push(t('status.superseded'));
  else if (status === 'up-to-date') details.push(t('status.up-to-date'));
  return (
    <ListRow
      title={title}
      subtitle={formatSubtitle(...details)}
      accessory={<Icon name="ellipsis" color="secondaryText" size={20} />}
      onPress={() => runTask(showMenu)}
    />
  );
}
