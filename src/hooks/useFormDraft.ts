import isEqual from 'lodash/isEqual';
import { useEffect, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { findDraft, removeDraft, saveDraft } from '../stores/drafts';
import type { Draft } from '../stores/formats/drafts';

interface FormDraftOptions<Values> extends Omit<Draft, 'values'> {
  userId: string;
  /** The types of the form's values. It must accept values that are not valid yet. */
  schema: z.ZodType<Values>;
}

export interface FormDraft {
  /** Whether the form shows a draft from an earlier visit. */
  isRestored: boolean;
  /** Returns the form to its default values. */
  startOver(): void;
  /** Removes the draft of a form that is closing. */
  closeDraft(): void;
}

/** Stores each change of `form` on the device, and restores it when the same form opens again. */
export function useFormDraft<Values extends FieldValues, Output>(
  { getValues, reset, subscribe }: UseFormReturn<Values, unknown, Output>,
  options: FormDraftOptions<NoInfer<Values>>,
): FormDraft {
  const [{ userId, subject, defaultValues, storedValues }] = useState(() => {
    const { userId: memberId, schema, ...draftSubject } = options;
    return {
      userId: memberId,
      subject: draftSubject,
      defaultValues: getValues(),
      storedValues: schema.safeParse(findDraft(memberId, draftSubject)?.values).data,
    };
  });
  const [isRestored, setIsRestored] = useState(storedValues !== undefined);
  const isClosed = useRef(false);

  // The fields subscribe to the form in layout effects, and would miss an earlier reset.
  useEffect(() => {
    if (storedValues) {
      reset(storedValues, { keepDefaultValues: true });
    }
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        if (isClosed.current || isEqual(values, defaultValues)) {
          removeDraft(userId, subject);
        } else {
          saveDraft(userId, { ...subject, values });
        }
      },
    });
  }, [reset, subscribe, userId, subject, defaultValues, storedValues]);

  return {
    isRestored,
    startOver() {
      reset(defaultValues, { keepDirtyValues: false });
      removeDraft(userId, subject);
      setIsRestored(false);
    },
    closeDraft() {
      isClosed.current = true;
      removeDraft(userId, subject);
    },
  };
}
