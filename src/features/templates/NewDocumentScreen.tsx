import { useState } from 'react';
import { useInputDefaults } from '../../common/forms/useInputDefaults';
import type { FormInputs } from '../../domain/forms/FormDefinition';
import { createInputs, readText } from '../../domain/forms/formInputs';
import { useServices } from '../../services/useServices';
import { LoadingIndicator } from '../../ui/Progress';
import { TemplateForm } from './TemplateForm';
import { useTemplate } from './useTemplate';

interface NewDocumentScreenProps {
  templateId: string;
  initialValues?: FormInputs;
}

export function NewDocumentScreen({ templateId, initialValues }: NewDocumentScreenProps) {
  const { cryptography } = useServices();
  const [documentId] = useState(() => cryptography.createUuid());
  const template = useTemplate(templateId);
  const defaults = useInputDefaults();
  if (!template || !defaults) return <LoadingIndicator />;
  return (
    <TemplateForm
      isNew
      documentId={documentId}
      template={template}
      initialInputs={createInputs(template.fields, defaults, initialValues)}
      requestedLanguage={readText(initialValues?.documentLanguage)}
    />
  );
}
