import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '../../domain/calendarDate';
import type { GroupField } from '../../domain/forms/FormDefinition';
import { createInputs, readItems } from '../../domain/forms/formInputs';
import { DEFAULT_MAX_ITEM_COUNT } from '../../domain/forms/parseForm';
import { useServices } from '../../services/useServices';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { IconButton } from '../../ui/IconButton';
import { Column, Divider, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { useFormField } from './useFormField';
import { useTextLocalizer } from './useTextLocalizer';

interface GroupItemsProps {
  field: GroupField;
  path: string;
  children: (itemPath: string) => ReactNode;
}

/** The items of a repeating group, with the controls that add and remove them. */
export function GroupItems({ field, path, children: renderItem }: GroupItemsProps) {
  const { t } = useTranslation(['documents', 'common']);
  const localize = useTextLocalizer();
  const dialogs = useDialogs();
  const { clock } = useServices();
  const { input, isReadOnly, setInput } = useFormField(path);
  const items = readItems(input);
  const canRemove = !isReadOnly && (field.isOptional || items.length > 1);
  const canAdd = !isReadOnly && items.length < (field.maxCount ?? DEFAULT_MAX_ITEM_COUNT);
  const createItem = () => createInputs(field.fields, { today: toCalendarDate(clock.getTimeMs()) });
  const getItemName = (index: number) => `${localize(field.itemLabel)} ${index + 1}`;

  async function confirmRemoval(index: number): Promise<boolean> {
    if (JSON.stringify(items[index]) === JSON.stringify(createItem())) return true;
    return dialogs.confirmAction({
      title: t('group.removeTitle', { name: getItemName(index) }),
      confirmLabel: t('common:remove'),
    });
  }

  async function removeItem(index: number) {
    if (await confirmRemoval(index)) setInput(items.filter((_, itemIndex) => itemIndex !== index));
  }

  return (
    <Column>
      {items.map((_, index) => (
        <Column key={index}>
          <Row>
            <Text variant="heading" color="secondaryText" style={{ flex: 1 }}>
              {getItemName(index)}
            </Text>
            {canRemove && (
              <IconButton
                icon="trash-2"
                label={t('group.remove', { name: getItemName(index) })}
                onPress={() => void removeItem(index)}
              />
            )}
          </Row>
          {renderItem(`${path}.${index}`)}
          {index < items.length - 1 && <Divider />}
        </Column>
      ))}
      {canAdd && (
        <Button
          variant="link"
          icon="plus"
          label={localize(field.addLabel)}
          onPress={() => setInput([...items, createItem()])}
        />
      )}
    </Column>
  );
}
