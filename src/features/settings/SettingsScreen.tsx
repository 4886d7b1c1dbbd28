import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { SubscriptionRow } from '../../common/purchases/SubscriptionRow';
import { useSettingsUpdate } from '../../common/useSettingsUpdate';
import { hasMemoryForModel } from '../../domain/deviceMemory';
import { LANGUAGE_NAMES, LANGUAGES } from '../../domain/language';
import type { Route } from '../../navigation/routes';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices, useSetting } from '../../services/useServices';
import { type ChoiceProps, SwitchRow } from '../../ui/ChoiceRows';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import type { IconName } from '../../ui/Icon';
import { ListRow, type ListRowProps } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common', 'data']);
  const { device } = useServices();
  return (
    <Screen title={t('common:tabs.settings')}>
      <GeneralSection />
      <PrivacySection />
      <Section title={t('sections.offline')}>
        <ModelRow />
        <RouteRow icon="book-open" title={t('acts')} route={{ name: 'actDownloads' }} />
      </Section>
      <Section title={t('sections.data')}>
        <RouteRow icon="upload" title={t('data:export.title')} route={{ name: 'dataExport' }} />
        <RouteRow icon="download" title={t('data:import.title')} route={{ name: 'dataImport' }} />
        <RouteRow
          isDestructive
          icon="trash-2"
          title={t('data:deletion.title')}
          route={{ name: 'dataDeletion' }}
        />
      </Section>
      <Section title={t('sections.about')}>
        <RouteRow icon="scale" title={t('disclaimer')} route={{ name: 'disclaimer' }} />
        <RouteRow icon="shield-check" title={t('privacy.title')} route={{ name: 'privacy' }} />
        <RouteRow icon="scroll-text" title={t('licenses.title')} route={{ name: 'licenses' }} />
      </Section>
      <Text variant="caption" color="secondaryText">
        {t('version', { version: device.getAppVersion() })}
      </Text>
    </Screen>
  );
}

function GeneralSection() {
  const { t } = useTranslation('settings');
  const updateSettings = useSettingsUpdate();
  const uiLanguage = useSetting('uiLanguage');
  const appearance = useSetting('appearance');
  return (
    <Section title={t('sections.general')}>
      <SubscriptionRow />
      <ChoiceRow
        icon="languages"
        label={t('language')}
        options={LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={uiLanguage}
        onChange={value => updateSettings({ uiLanguage: value })}
      />
      <ChoiceRow
        icon="sun-moon"
        label={t('appearance.title')}
        options={APPEARANCES.map(value => ({ value, label: t(`appearance.${value}`) }))}
        value={appearance}
        onChange={value => updateSettings({ appearance: value })}
      />
      <RouteRow
        icon="user"
        title={t('sender.title')}
        subtitle={t('sender.text')}
        route={{ name: 'senderProfile' }}
      />
    </Section>
  );
}

function PrivacySection() {
  const { t } = useTranslation(['settings', 'lock']);
  const updateSettings = useSettingsUpdate();
  const lockEnabled = useSetting('lockEnabled');
  const researchEnabled = useSetting('researchEnabled');
  const serverSpeechAllowed = useSetting('serverSpeechAllowed');
  return (
    <Section title={t('sections.privacy')}>
      <RouteRow
        icon="lock"
        title={t('lock:title')}
        subtitle={t(lockEnabled ? 'on' : 'off')}
        route={{ name: 'lockSettings' }}
      />
      <RouteRow
        icon="globe"
        title={t('research')}
        subtitle={t(researchEnabled ? 'on' : 'off')}
        route={{ name: 'researchSettings' }}
      />
      <SwitchRow
        icon="mic"
        title={t('serverSpeech.title')}
        subtitle={t('serverSpeech.text')}
        value={serverSpeechAllowed}
        onChange={value => updateSettings({ serverSpeechAllowed: value })}
      />
    </Section>
  );
}

function ModelRow() {
  const { t } = useTranslation(['settings', 'common']);
  const { device, modelDownload } = useServices();
  const modelState = useStore(modelDownload.store, state => state.modelState);
  const subtitle = hasMemoryForModel(device.getTotalMemoryBytes())
    ? t(`model.${modelState}`)
    : t('common:access.low-memory.title');
  return (
    <RouteRow
      icon="cpu"
      title={t('model.title')}
      subtitle={subtitle}
      route={{ name: 'modelDownload' }}
    />
  );
}

function RouteRow({ route, ...rowProps }: ListRowProps & { route: Route }) {
  const navigation = useNavigation();
  return <ListRow {...rowProps} onPress={() => navigation.openRoute(route)} />;
}

function ChoiceRow<Value>(props: ChoiceProps<Value> & { icon: IconName }) {
  const { icon, label, options, value, onChange } = props;
  const dialogs = useDialogs();

  async function chooseValue() {
    const newValue = await dialogs.chooseOption({ title: label, options, selectedValue: value });
    if (newValue !== null) onChange(newValue);
  }

  const subtitle = options.find(option => option.value === value)?.label;
  return <ListRow icon={icon} title={label} subtitle={subtitle} onPress={chooseValue} />;
}
