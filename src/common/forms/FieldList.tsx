import { useTranslation } from 'react-i18next';
import type { Field, Fields } from '../../domain/forms/FormDefinition';
import { readText } from '../../domain/forms/formInputs';
import { splitIntoSections } from '../../domain/forms/splitIntoSections';
import { Banner } from '../../ui/Banner';
import { CheckboxRow, RadioGroup } from '../../ui/ChoiceRows';
import { FieldFrame } from '../../ui/FieldFrame';
import { FieldAnchor } from '../../ui/form/FormScreen';
import { Column } from '../../ui/Layout';
import { Section } from '../../ui/Section';
import { SelectField } from '../../ui/SelectField';
import { Text } from '../../ui/Text';
import { GroupItems } from './GroupItems';
import { PartyFields } from './PartyFields';
import { PhotoInput } from './PhotoInput';
import { getKeyboardProps, TypedInput } from './TypedInput';
import { useFormContext, useFormField } from './useFormField';
import { useTextLocalizer } from './useTextLocalizer';

/** More options than this open in a sheet. */
const MAX_INLINE_OPTION_COUNT = 3;

interface FieldProps {
  field: Field;
  path: string;
}

export function FieldList({ fields, pathPrefix }: { fields: Fields; pathPrefix: string }) {
  const localize = useTextLocalizer();
  const { hiddenPaths } = useFormContext().form;
  return splitIntoSections(fields, key => !hiddenPaths.has(pathPrefix + key)).map(section => {
    const children = section.entries.map(([key, field]) => (
      <FieldView key={key} field={field} path={pathPrefix + key} />
    ));
    return section.title === undefined ? (
      <Column key={section.key} gap="lg">
        {children}
      </Column>
    ) : (
      <Section key={section.key} title={localize(section.title)} gap="lg">
        {children}
      </Section>
    );
  });
}

function FieldView({ field, path }: FieldProps) {
  const localize = useTextLocalizer();
  const { renderFieldAction } = useFormContext();
  const { error, getWarnings } = useFormField(path);
  const isSection = field.kind === 'party' || field.kind === 'group';
  const needsErrorBanner = isSection || field.kind === 'boolean' || field.kind === 'notice';
  return (
    <FieldAnchor name={path}>
      <Column gap="sm">
        {isSection && field.hint !== undefined && (
          <Text variant="caption" color="secondaryText">
            {localize(field.hint)}
          </Text>
        )}
        {needsErrorBanner && error !== undefined && <Banner tone="error" text={error} />}
        <FieldControl field={field} path={path} />
        {[...new Set(getWarnings(field))].map(warning => (
          <Banner key={warning} tone="warning" text={warning} />
        ))}
        {renderFieldAction?.(field, path)}
      </Column>
    </FieldAnchor>
  );
}

function FieldControl({ field, path }: FieldProps) {
  const { t } = useTranslation(['documents', 'common']);
  const localize = useTextLocalizer();
  const { input, error, isReadOnly, setInput } = useFormField(path);
  const name = localize(field.label);
  const label = field.isOptional ? t('common:form.optional', { label: name }) : name;
  const hint = field.hint && localize(field.hint);

  switch (field.kind) {
    case 'notice':
      return <Banner tone={field.tone} text={name} />;
    case 'boolean':
      return (
        <CheckboxRow
          title={name}
          subtitle={hint}
          value={input === true}
          isDisabled={isReadOnly}
          onChange={setInput}
        />
      );
    case 'party':
      return <PartyFields path={path} role={field.role} label={name} />;
    case 'photo':
      return <PhotoInput path={path} label={label} hint={hint} />;
    case 'group':
      return (
        <GroupItems field={field} path={path}>
          {itemPath => <FieldList fields={field.fields} pathPrefix={`${itemPath}.`} />}
        </GroupItems>
      );
    case 'select': {
      const labels = field.isOptional ? { ...field.options, '': t('noSelection') } : field.options;
      const options = Object.entries(labels).map(([value, text]) => ({
        value,
        label: localize(text),
        isDisabled: isReadOnly,
      }));
      const choiceProps = { label, options, value: readText(input), onChange: setInput };
      return options.length > MAX_INLINE_OPTION_COUNT ? (
        <SelectField {...choiceProps} hint={hint} error={error} />
      ) : (
        <FieldFrame label={label} hint={hint} error={error}>
          <RadioGroup {...choiceProps} />
        </FieldFrame>
      );
    }
    default:
      return <TypedInput path={path} label={label} hint={hint} {...getKeyboardProps(field)} />;
  }
}
