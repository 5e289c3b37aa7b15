import { partnerCodesSchema, perkInputSchema, splitPartnerCodes } from '@corklight/core/moderation';
import type { Perk } from '@corklight/core/rewards';
import { formatCount } from '@corklight/core/text';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { getDevice } from '../../device/deviceRegistry';
import { useFormClose } from '../../hooks/useFormClose';
import { useSavePerk } from '../../hooks/useModeration';
import { ChoiceRow } from '../common/ChoiceRow';
import { FormTextField } from '../common/FormTextField';
import { Screen } from '../common/Screen';
import { SubmitButton } from '../common/SubmitButton';

const perkFormSchema = perkInputSchema.extend({
  cost: z.string().transform(Number).pipe(perkInputSchema.shape.cost),
  limitPerMember: z.string().transform(Number).pipe(perkInputSchema.shape.limitPerMember),
  codes: z.string().transform(splitPartnerCodes).pipe(partnerCodesSchema),
});

/** Edits `perk`, or creates a partner perk if it is undefined. */
export function PerkEditor({ perk }: { perk: Perk | undefined }) {
  // One id for the life of the form, so that a retried save creates no second perk.
  const [perkId] = useState(() => perk?.id ?? getDevice().createUuid());
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(perkFormSchema),
    defaultValues: {
      title: perk?.title ?? '',
      description: perk?.description ?? '',
      cost: String(perk?.cost ?? ''),
      limitPerMember: String(perk?.limitPerMember ?? 1),
      active: perk?.active ?? true,
      codes: '',
    },
  });
  const active = useController({ control, name: 'active' }).field;
  const pastedCodeCount = splitPartnerCodes(useWatch({ control, name: 'codes' })).length;
  const closeForm = useFormClose(formState.isDirty);
  const save = useSavePerk();
  const submit = handleSubmit(input => save.mutate({ ...input, perkId }, { onSuccess: closeForm }));

  return (
    <Screen
      kind="form"
      title={perk ? 'Edit perk' : 'New partner perk'}
      footer={<SubmitButton label="Save perk" mutation={save} onPress={submit} />}
    >
      <FormTextField control={control} name="title" label="Title" />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="What members get, and how to use it"
        multiline
      />
      <FormTextField control={control} name="cost" label="Cost in tokens" inputMode="numeric" />
      <ChoiceRow
        label="Offer this perk to members"
        role="checkbox"
        isChecked={active.value}
        onPress={() => active.onChange(!active.value)}
      />
      {perk?.kind !== 'feature' && (
        <>
          <FormTextField
            control={control}
            name="limitPerMember"
            label="Limit for each member"
            inputMode="numeric"
          />
          <FormTextField
            control={control}
            name="codes"
            label="Add codes"
            placeholder="Paste codes, one on each line"
            hint={`${formatCount(pastedCodeCount, 'code')} pasted · ${perk?.stock ?? 0} in stock`}
            autoCapitalize="none"
            autoCorrect={false}
            multiline
          />
        </>
      )}
    </Screen>
  );
}
