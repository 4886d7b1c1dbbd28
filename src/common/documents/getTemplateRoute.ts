import type { FormInputs } from '../../domain/forms/FormDefinition';
import type { Route } from '../../navigation/routes';

/** Returns the route that starts a document from a template of the catalogue. */
export function getTemplateRoute(templateId: string, initialValues?: FormInputs): Route {
  if (templateId === 'invoice' || templateId === 'quote') return { name: 'newInvoice', templateId };
  return { name: 'templateForm', templateId, initialValues };
}
