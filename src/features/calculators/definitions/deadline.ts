import {
  DEADLINE_TITLES,
  DEADLINE_TYPE_QUESTION,
} from '../../../../content/calculators/deadlineTitles';
import {
  checkReceiptValues,
  createDeadlineInput,
  createReceiptFields,
} from '../../../../content/calculators/receiptFields';
import { calculateDeadline } from '../../../domain/calculators/calculateDeadline';
import { DEADLINE_TYPES } from '../../../domain/calculators/deadlineRules';
import { defineForm } from '../../../domain/forms/FormDefinition';
import { defineCalculator } from '../Calculator';
import { findDeadlineTemplate } from '../templateLinks';

const deadlineForm = defineForm({
  fields: {
    deadlineType: { kind: 'select', label: DEADLINE_TYPE_QUESTION, options: DEADLINE_TITLES },
    ...createReceiptFields(values => DEADLINE_TYPES.find(type => type === values.deadlineType)),
  },
  checkValues: checkReceiptValues,
});

export const deadline = defineCalculator({
  form: deadlineForm,
  getOutcome({ deadlineType, ...receiptValues }) {
    const result = calculateDeadline(createDeadlineInput(deadlineType, receiptValues));
    return {
      status: 'deadline',
      deadlineType,
      result,
      template: findDeadlineTemplate(deadlineType, result),
    };
  },
});
