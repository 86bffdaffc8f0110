import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';

import { FormBody, useDiscardConfirmation } from '@/components/layout';
import { Notice } from '@/components/ui';
import { useFormatters } from '@/utils';

import {
  createDocumentSchema,
  type DocumentFormValues,
  type DocumentKind,
  type SalesDocument,
  type ValidDocumentValues,
} from '../../documentForm';
import { useDocumentPickers } from '../../hooks/useDocumentPickers';
import { useDocumentTerms } from '../../hooks/useDocumentTerms';
import { computeTotals, type Totals } from '../../totals';
import { CustomerSection } from './CustomerSection';
import { DetailsSection } from './DetailsSection';
import { LinesSection } from './LinesSection';
import { SaveBar } from './SaveBar';
import { TotalsSection } from './TotalsSection';

interface DocumentEditorProps {
  kind: DocumentKind;
  initialValues: DocumentFormValues;
  /** The document that saving replaces. */
  storedDocument?: SalesDocument;
  notice?: string;
  disabledReason?: string;
  /** Shows its own feedback, and resolves to null when the editor must stay open. */
  onSave: (
    values: ValidDocumentValues,
    totals: Totals,
  ) => Promise<{ leaveEditor: () => void } | null>;
}

/** The form of an order or a quote. It does not subscribe to the lines: each section watches its own values. */
export function DocumentEditor(props: DocumentEditorProps): ReactElement {
  const { kind, initialValues, storedDocument, notice, disabledReason, onSave } = props;
  const { getToday } = useFormatters();
  const form = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(createDocumentSchema(getToday)),
  });
  const { control } = form;
  const lines = useFieldArray({ control, name: 'lines' });
  const { chooseCustomer, addProducts } = useDocumentPickers(form, lines.append);
  const terms = useDocumentTerms(control, storedDocument);
  const { isDirty, isSubmitting } = form.formState;
  // Leaving does not cancel a submission, so there is nothing to discard during one.
  const { leaveWithoutConfirmation } = useDiscardConfirmation(isDirty && !isSubmitting);

  async function saveDocument(values: ValidDocumentValues): Promise<void> {
    const totals = computeTotals(values, terms.taxRatePpm);
    const saved = await onSave({ ...values, locationId: terms.chosenLocationId }, totals);
    if (saved) leaveWithoutConfirmation(saved.leaveEditor);
  }

  return (
    <FormBody
      footer={
        <SaveBar
          control={control}
          taxRatePpm={terms.taxRatePpm}
          label={`Save ${kind}`}
          disabledReason={disabledReason}
          onPress={form.handleSubmit(saveDocument)}
        />
      }
    >
      {notice ? <Notice message={notice} /> : null}
      <CustomerSection control={control} onChoose={chooseCustomer} />
      <LinesSection
        control={control}
        lines={lines.fields}
        locationId={kind === 'order' ? terms.stockLocation?.id : undefined}
        storedDocument={storedDocument}
        onAdd={addProducts}
        onRemove={lines.remove}
      />
      <TotalsSection control={control} taxRatePpm={terms.taxRatePpm} />
      <DetailsSection kind={kind} form={form} terms={terms} />
    </FormBody>
  );
}
