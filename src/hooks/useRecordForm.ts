import type { RecordByTable, TableName } from '@corklight/core/cellar/tables';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import type { z } from 'zod';
import { getDevice } from '../device/deviceRegistry';
import { dismissRefusal } from '../stores/cellar/edits';
import { showErrorToast } from '../stores/toast';
import { useReplica } from './useCellar';
import { useDiscardGuard } from './useDiscardGuard';
import type { FormDraft } from './useFormDraft';

function useOutboxOperation(operationId: string | undefined) {
  return useReplica(
    ({ outbox }) => outbox.find(entry => entry.operation.id === operationId)?.operation,
  );
}

/**
 * The record that a form edits and the fields that it starts with, as they were when it opened.
 * Both are undefined for a new record. A refused edit of a deleted record has only fields.
 */
export function useEditedRecord<Name extends TableName, Fields>(
  table: Name,
  fieldsSchema: z.ZodType<Fields>,
  { recordId, refusedOperationId }: { recordId?: string; refusedOperationId?: string },
) {
  const record: RecordByTable[Name] | undefined = useReplica(({ contents }) =>
    recordId ? contents.tables[table].get(recordId) : undefined,
  );
  const change = useOutboxOperation(refusedOperationId)?.change;
  const [editedRecord] = useState(() => ({
    original: record?.isDeleted ? undefined : record,
    initialFields: fieldsSchema.safeParse(change && 'fields' in change ? change.fields : record)
      .data,
  }));
  return editedRecord;
}

interface RecordSaveOptions<Input, Result> {
  hasUnsavedChanges: boolean;
  draft?: FormDraft;
  refusedOperationId?: string;
  saveInput(input: Input): Promise<Result>;
  onSaved(result: Result, input: Input): void;
}

/** Saves a form at most once, and asks before it closes with unsaved changes. */
export function useRecordSave<Input, Result>(options: RecordSaveOptions<Input, Result>) {
  const markSaved = useDiscardGuard(options.hasUnsavedChanges, options.draft);
  const refusedOperation = useOutboxOperation(options.refusedOperationId);
  // A second tap can arrive before the render that disables the button.
  const isSubmitted = useRef(false);
  const mutation = useMutation({
    mutationFn: options.saveInput,
    onSuccess: (result, input) => {
      if (refusedOperation) {
        dismissRefusal(refusedOperation).catch(showErrorToast);
      }
      getDevice().playHaptic('success');
      markSaved();
      options.onSaved(result, input);
    },
    onError: () => {
      isSubmitted.current = false;
    },
  });

  function submitInput(input: Input): void {
    if (!isSubmitted.current) {
      isSubmitted.current = true;
      mutation.mutate(input);
    }
  }
  return { submitInput, mutation, markSaved };
}
