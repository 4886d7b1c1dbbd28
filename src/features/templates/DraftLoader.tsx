import { type ReactNode, useCallback, useState } from 'react';
import { DocumentLoader } from '../../common/documents/DocumentLoader';
import { useInputDefaults } from '../../common/forms/useInputDefaults';
import { useLiveQuery } from '../../common/useLiveQuery';
import { documentContentsTable, type DocumentSummary } from '../../database/documents';
import type { UnknownValues } from '../../domain/forms/condition';
import { createInputs } from '../../domain/forms/formInputs';
import { parseForm } from '../../domain/forms/parseForm';
import type { LoadedTemplate } from '../../domain/templates/catalog';
import { isGeneratedFrom, type TemplateOutput } from '../../domain/templates/templateDraft';
import { LoadingIndicator } from '../../ui/Progress';
import { loadDraft } from './draftStorage';
import { TemplateForm } from './TemplateForm';
import { useTemplate } from './useTemplate';

export interface GeneratedDocument {
  summary: DocumentSummary;
  template: LoadedTemplate;
  output: TemplateOutput;
  /** The values behind output; null if the template's fields have changed since. */
  values: UnknownValues | null;
  /** The form was changed after output was generated. */
  hasNewerInputs: boolean;
}

interface DraftLoaderProps {
  documentId: string;
  showsForm?: boolean;
  children: (document: GeneratedDocument) => ReactNode;
}

/** Loads a stored document and keeps it current. Shows its form if it has no generated text yet. */
export function DraftLoader(props: DraftLoaderProps) {
  return (
    <DocumentLoader documentId={props.documentId}>
      {summary => <StoredDraft {...props} summary={summary} />}
    </DocumentLoader>
  );
}

function StoredDraft(props: DraftLoaderProps & { summary: DocumentSummary }) {
  const { documentId, summary, children } = props;
  const template = useTemplate(summary.templateId ?? '');
  const defaults = useInputDefaults();
  const draft = useLiveQuery(
    documentContentsTable,
    useCallback(database => loadDraft(database, documentId), [documentId]),
  );
  // Once shown, the form stays: it opens the preview over itself.
  const [showsForm, setShowsForm] = useState(props.showsForm);
  if (draft?.output === null && !showsForm) setShowsForm(true);

  if (!template || !defaults || !draft) return <LoadingIndicator />;
  const { inputs, output } = draft;
  if (showsForm || output === null) {
    return (
      <TemplateForm
        documentId={documentId}
        template={template}
        initialInputs={createInputs(template.fields, defaults, inputs)}
      />
    );
  }
  const { values } = parseForm({ fields: template.fields }, output.inputs);
  return children({
    summary,
    template,
    output,
    values,
    hasNewerInputs: !isGeneratedFrom(output, inputs),
  });
}
