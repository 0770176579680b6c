import { zodResolver } from '@hookform/resolvers/zod';
import {
  remarksSchema,
  signatureFieldsSchema,
  type StopTarget,
} from '@kilopost/domain';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createIssueTranslator } from '../../../i18n/createIssueTranslator';
import { useSave } from '../../../shared/hooks/useSave';
import { useStores } from '../../../store/hooks/useStores';
import {
  useSignatureDrawing,
  type SignatureDrawing,
} from './useSignatureDrawing';

const { shape } = signatureFieldsSchema;
const signerSchema = z.object({
  signerName: shape.signerName,
  remarks: remarksSchema,
});

export type SignerForm = UseFormReturn<
  z.input<typeof signerSchema>,
  unknown,
  z.output<typeof signerSchema>
>;

interface SignatureForm {
  form: SignerForm;
  drawing: SignatureDrawing;
  drawingErrorText?: string;
  hasChanges: boolean;
  isSaving: boolean;
  isSaved: boolean;
  submitForm: () => void;
}

export function useSignatureForm(target: StopTarget): SignatureForm {
  const { t } = useTranslation();
  const { proof } = useStores();
  const { isSaving, runSave } = useSave();
  const [isSaved, setIsSaved] = useState(false);
  const drawing = useSignatureDrawing();
  const form = useForm({
    resolver: zodResolver(signerSchema, { error: createIssueTranslator(t) }),
    defaultValues: { signerName: '', remarks: '' },
  });
  const { isDirty, isSubmitted } = form.formState;

  function findDrawingError(): string | undefined {
    const issue = shape.svgPath.safeParse(drawing.svgPath).error?.issues[0];
    if (!issue) {
      return undefined;
    }
    return issue.code === 'too_big'
      ? t('signatures.tooComplex')
      : t('signatures.missing');
  }

  const submitForm = form.handleSubmit(signer => {
    if (!findDrawingError()) {
      const fields = {
        ...signer,
        svgPath: drawing.svgPath,
      };
      runSave(() => proof.saveSignature(fields, target), {
        successText: t('signatures.saved'),
        onSaved: () => setIsSaved(true),
      });
    }
  });

  return {
    form,
    drawing,
    drawingErrorText: isSubmitted ? findDrawingError() : undefined,
    hasChanges: isDirty || drawing.strokes.length > 0,
    isSaving,
    isSaved,
    submitForm: () => void submitForm(),
  };
}
