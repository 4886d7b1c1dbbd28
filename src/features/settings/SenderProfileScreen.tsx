import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { DefinedFormScreen } from '../../common/forms/DefinedFormScreen';
import { useForm } from '../../common/forms/useForm';
import { useInputDefaults } from '../../common/forms/useInputDefaults';
import { useDiscardGuard } from '../../common/useDiscardGuard';
import { saveSenderProfile } from '../../database/contacts';
import { defineForm } from '../../domain/forms/FormDefinition';
import { createInputs, type InputDefaults } from '../../domain/forms/formInputs';
import { EMPTY_PARTY } from '../../domain/party';
import { findUidQuery } from '../../domain/research/company';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices } from '../../services/useServices';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { LoadingIndicator } from '../../ui/Progress';
import { Text } from '../../ui/Text';

export function SenderProfileScreen() {
  const defaults = useInputDefaults();
  return defaults ? <SenderProfileForm defaults={defaults} /> : <LoadingIndicator />;
}

function SenderProfileForm({ defaults }: { defaults: InputDefaults }) {
  const { t } = useTranslation(['settings', 'common']);
  const { database } = useServices();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const definition = useMemo(() => defineProfileForm(t), [t]);

  const form = useForm({
    definition,
    initialInputs: createInputs(definition.fields, defaults),
    async onSubmit({ party = EMPTY_PARTY, email = '', phone = '', iban = '', vatNumber = '' }) {
      await saveSenderProfile(database, { ...party, email, phone, iban, vatNumber });
      dialogs.showToast(t('common:saved'));
      navigation.goBack();
    },
  });

  useDiscardGuard(form.formik.dirty);

  return (
    <DefinedFormScreen
      title={t('sender.title')}
      form={form}
      submitLabel={t('common:save')}
      introduction={<Text color="secondaryText">{t('sender.text')}</Text>}
    />
  );
}

function defineProfileForm(t: TFunction<['settings', 'common']>) {
  const optionalText = { kind: 'text', isOptional: true } as const;
  return defineForm({
    fields: {
      party: { kind: 'party', role: 'sender', label: t('sender.address'), isOptional: true },
      email: {
        ...optionalText,
        section: t('sender.contact'),
        label: t('sender.email'),
        keyboard: 'email',
        profileKey: 'email',
      },
      phone: { ...optionalText, label: t('sender.phone'), keyboard: 'phone', profileKey: 'phone' },
      iban: {
        kind: 'iban',
        isOptional: true,
        section: t('sender.invoices'),
        label: 'IBAN',
        profileKey: 'iban',
      },
      vatNumber: {
        ...optionalText,
        label: t('sender.vatNumber'),
        hint: t('sender.vatHint'),
        keyboard: 'code',
        profileKey: 'vatNumber',
      },
    },
    // Any stored vatNumber makes new invoices charge VAT, so text such as "none" is refused.
    checkValues: ({ vatNumber }) =>
      vatNumber && findUidQuery(vatNumber)?.kind !== 'uid'
        ? [{ path: 'vatNumber', severity: 'error', message: t('sender.invalidVatNumber') }]
        : [],
  });
}
