import { useTranslation } from 'react-i18next';
import { LETTER_FORM_TEXTS } from '../../../content/letters/formTexts';
import { useFormContext } from '../../common/forms/useFormField';
import { useTextLocalizer } from '../../common/forms/useTextLocalizer';
import type { LetterType } from '../../domain/letters/letterTypes';
import { Banner } from '../../ui/Banner';
import { Chip } from '../../ui/Chip';
import { Column, Row } from '../../ui/Layout';

/** Lets the user decide between letterTypes that the classifier found about equally likely. */
export function TypeChoice({ letterTypes }: { letterTypes: LetterType[] }) {
  const { t } = useTranslation('letters');
  const localizeText = useTextLocalizer();
  const { inputs, formik } = useFormContext().form;
  return (
    <Column gap="sm">
      <Banner tone="warning" text={t('confirmation.uncertainType')} />
      <Row isWrapping gap="sm">
        {letterTypes.map(letterType => (
          <Chip
            key={letterType}
            label={localizeText(LETTER_FORM_TEXTS.letterTypes[letterType])}
            isSelected={inputs.letterType === letterType}
            onPress={() => void formik.setFieldValue('letterType', letterType)}
          />
        ))}
      </Row>
    </Column>
  );
}
