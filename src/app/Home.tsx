import { useTranslation } from 'react-i18next';
import { ConversationListScreen } from '../features/chat/ConversationListScreen';
import { NearestDeadline } from '../features/deadlines/NearestDeadline';
import { type HomeTab, HomeTabs } from '../navigation/HomeTabs';
import { createLazyScreen } from '../navigation/screenRegistry';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

const TemplateListScreen = createLazyScreen(
  () => import('../features/templates/TemplateListScreen'),
  'TemplateListScreen',
);
const ToolsScreen = createLazyScreen(() => import('../features/tools/ToolsScreen'), 'ToolsScreen');
const FilesScreen = createLazyScreen(() => import('../features/files/FilesScreen'), 'FilesScreen');
const SettingsScreen = createLazyScreen(
  () => import('../features/settings/SettingsScreen'),
  'SettingsScreen',
);

function ChatTabScreen() {
  return <ConversationListScreen notice={<NearestDeadline />} />;
}

export function Home() {
  const { t } = useTranslation('common');
  const tabs: HomeTab[] = [
    { key: 'chat', title: t('tabs.chat'), icon: 'message-square', TabScreen: ChatTabScreen },
    {
      key: 'templates',
      title: t('tabs.templates'),
      icon: 'file-text',
      TabScreen: TemplateListScreen,
    },
    { key: 'tools', title: t('tabs.tools'), icon: 'layout-grid', TabScreen: ToolsScreen },
    { key: 'files', title: t('tabs.files'), icon: 'folder', TabScreen: FilesScreen },
    { key: 'settings', title: t('tabs.settings'), icon: 'settings', TabScreen: SettingsScreen },
  ];
  return <HomeTabs tabs={tabs} />;
}

/** Fills a tablet's detail pane while no screen is open. */
export function EmptyDetail() {
  const { t } = useTranslation('common');
  return (
    <Column style={{ flex: 1, alignItems: 'center', justifyContent: 'center' }}>
      <Icon name="scale" color="secondaryText" size={40} />
      <Text color="secondaryText">{t('emptyDetail')}</Text>
    </Column>
  );
}
