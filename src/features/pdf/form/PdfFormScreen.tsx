import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccess } from '../../../common/access/useAccess';
import { DocumentLoader } from '../../../common/documents/DocumentLoader';
import { useAutosave } from '../../../common/useAutosave';
import { updateDocument } from '../../../database/documents';
import {
  applyFormValues,
  type FieldWidget,
  type FormField,
  type FormValue,
  type FormValues,
  formValuesSchema,
  getFieldText,
} from '../../../domain/pdf/formFields';
import type { OpenedPdf } from '../../../domain/pdf/OpenedPdf';
import type { PdfToolParameters } from '../../../navigation/routes/pdf';
import { useServices } from '../../../services/useServices';
import { Button } from '../../../ui/Button';
import { ChipSelector } from '../../../ui/Chip';
import { CheckboxRow } from '../../../ui/ChoiceRows';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import { ListRow } from '../../../ui/ListRow';
import { FixedScreen, ScreenList } from '../../../ui/Screen';
import { createFilledCopy } from '../operations/editPdf';
import { useSaveCopy } from '../useSaveCopy';
import { PdfViewer } from '../viewer/PdfViewer';
import { usePdfViewport } from '../viewer/usePdfViewport';
import { FieldBox } from './FieldBox';
import { ChoiceEditor, TextEditor } from './FieldEditor';

/** The entries are autosaved as the formData of the original, whose file stays unchanged. */
export function PdfFormScreen(props: PdfToolParameters) {
  return (
    <DocumentLoader documentId={props.pdf.documentId}>
      {document => (
        <FormTool {...props} initialValues={formValuesSchema.parse(document.formData ?? {})} />
      )}
    </DocumentLoader>
  );
}

function FormTool({
  pdf,
  title,
  onSaved,
  initialValues,
}: PdfToolParameters & { initialValues: FormValues }) {
  const { t } = useTranslation('pdf');
  const services = useServices();
  const dialogs = useDialogs();
  const { requestAccess } = useAccess('edit');
  const saveCopy = useSaveCopy(onSaved);
  const [values, setValues] = useState(initialValues);
  const [isListShown, setIsListShown] = useState(false);
  useAutosave(values, formData => updateDocument(services, pdf.documentId, { formData }));
  const fields = applyFormValues(pdf.fields, values);

  function editField(field: FormField, widget?: FieldWidget) {
    if (!requestAccess()) return;
    const onChange = (value: FormValue) =>
      setValues(current => ({ ...current, [field.name]: value }));
    if (field.type === 'checkbox') return onChange(!field.value);
    if (widget?.optionValue !== undefined)
      return onChange(field.value[0] === widget.optionValue ? [] : [widget.optionValue]);
    void dialogs.showSheet({
      title: field.label,
      renderContent(closeSheet) {
        const editorProps = { onChange, onClose: () => closeSheet(null) };
        return field.type === 'text' ? (
          <TextEditor field={field} {...editorProps} />
        ) : (
          <ChoiceEditor field={field} {...editorProps} />
        );
      },
    });
  }

  function renderRow({ item: field }: { item: FormField }) {
    return field.type === 'checkbox' ? (
      <CheckboxRow title={field.label} value={field.value} onChange={() => editField(field)} />
    ) : (
      <ListRow
        title={field.label}
        subtitle={getFieldText(field) || t('form.empty')}
        maxLineCount={3}
        onPress={() => editField(field)}
      />
    );
  }

  const viewOptions = [
    { value: false, label: t('form.pageView') },
    { value: true, label: t('form.listView') },
  ];
  return (
    <FixedScreen
      title={t('form.title')}
      toolbar={
        <ChipSelector
          label={t('form.title')}
          options={viewOptions}
          value={isListShown}
          onChange={setIsListShown}
        />
      }
      footer={
        <Button
          label={t('saveCopy')}
          isDisabled={Object.keys(values).length === 0}
          onPress={() =>
            saveCopy(t('form.copyTitle', { title }), () => createFilledCopy(services, pdf, values))
          }
        />
      }
    >
      {isListShown ? (
        <ScreenList data={fields} renderItem={renderRow} />
      ) : (
        <FormPages pdf={pdf} fields={fields} values={values} onEdit={editField} />
      )}
    </FixedScreen>
  );
}

interface FormPagesProps {
  pdf: OpenedPdf;
  fields: FormField[];
  values: FormValues;
  onEdit: (field: FormField, widget: FieldWidget) => void;
}

function FormPages({ pdf, fields, values, onEdit }: FormPagesProps) {
  const viewport = usePdfViewport(pdf.pageSizes);
  const boxes = fields.flatMap(field => field.widgets.map(widget => ({ field, widget })));
  return (
    <PdfViewer
      pdf={pdf}
      viewport={viewport}
      renderOverlay={frame =>
        boxes
          .filter(({ widget }) => widget.pageIndex === frame.pageIndex)
          .map(({ field, widget }, index) => (
            <FieldBox
              key={index}
              field={field}
              widget={widget}
              pageSize={frame}
              isChanged={Object.hasOwn(values, field.name)}
              onPress={() => onEdit(field, widget)}
            />
          ))
      }
    />
  );
}
