import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getRecipients, recipientsTable } from '../../database/contacts';
import { formatAddress } from '../../domain/document/formatAddress';
import type { PartyField } from '../../domain/forms/FormDefinition';
import { readParty } from '../../domain/forms/formInputs';
import type { Party } from '../../domain/party';
import { useNavigation } from '../../navigation/useNavigation';
import { Chip } from '../../ui/Chip';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { FieldAnchor } from '../../ui/form/FormScreen';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import type { KeyboardKind } from '../../ui/TextField';
import { useLiveQuery } from '../useLiveQuery';
import { TypedInput } from './TypedInput';
import { useFormContext, useFormField } from './useFormField';

interface PartyFieldsProps {
  path: string;
  role: PartyField['role'];
  /** Tells screen readers whose address a field belongs to. */
  label: string;
}

/** A structured address. A sender that is already complete shows as one row until it is pressed. */
export function PartyFields({ path, role, label }: PartyFieldsProps) {
  const { t } = useTranslation('documents');
  const { issues } = useFormContext().form;
  const { input, isReadOnly, setInput } = useFormField(path);
  const party = readParty(input);
  const hasIssue = issues.some(issue => issue.path.startsWith(`${path}.`));
  const [isExpanded, setIsExpanded] = useState(role === 'recipient' || party.name === '');
  if (hasIssue && !isExpanded) setIsExpanded(true);

  if (!isExpanded) {
    return (
      <ListRow
        title={party.name}
        subtitle={formatAddress({ ...party, name: '' })}
        accessory={<Icon name="pencil" color="secondaryText" />}
        onPress={() => setIsExpanded(true)}
      />
    );
  }

  const renderInput = (key: keyof Party, keyboard: KeyboardKind, flex?: number) => (
    <View style={{ flex }}>
      <FieldAnchor name={`${path}.${key}`}>
        <TypedInput
          path={`${path}.${key}`}
          label={t(`party.${key}`)}
          aria-label={`${label}: ${t(`party.${key}`)}`}
          keyboard={keyboard}
        />
      </FieldAnchor>
    </View>
  );

  return (
    <Column>
      {role === 'recipient' && !isReadOnly && <RecipientSources onSelect={setInput} />}
      {renderInput('name', 'name')}
      <Row style={{ alignItems: 'flex-start' }}>
        {renderInput('street', 'name', 3)}
        {renderInput('buildingNumber', 'name', 1)}
      </Row>
      <Row style={{ alignItems: 'flex-start' }}>
        {renderInput('postalCode', party.countryCode === 'CH' ? 'integer' : 'code', 4)}
        {renderInput('town', 'name', 7)}
        {renderInput('countryCode', 'code', 3)}
      </Row>
    </Column>
  );
}

function RecipientSources({ onSelect }: { onSelect: (party: Party) => void }) {
  const { t } = useTranslation('documents');
  const dialogs = useDialogs();
  const navigation = useNavigation();
  const recipients = useLiveQuery(recipientsTable, getRecipients) ?? [];

  async function chooseRecipient() {
    const options = recipients.map(party => ({
      value: party,
      label: party.name,
      description: formatAddress({ ...party, name: '' }),
    }));
    const party = await dialogs.chooseOption({ title: t('party.earlierRecipients'), options });
    if (party) onSelect(party);
  }

  return (
    <Row isWrapping>
      {recipients.length > 0 && (
        <Chip
          icon="history"
          label={t('party.earlierRecipients')}
          onPress={() => void chooseRecipient()}
        />
      )}
      <Chip
        icon="building-2"
        label={t('party.lookUpCompany')}
        onPress={() => navigation.openRoute({ name: 'companyLookup', onSelect })}
      />
    </Row>
  );
}
