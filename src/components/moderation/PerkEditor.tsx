import { perkInputSchema } from '@corklight/core/moderation';
import { parseCodeColumns, partnerCodesSchema } from '@corklight/core/partnerCodes';
import type { Perk } from '@corklight/core/rewards';
import { formatCount } from '@corklight/core/text';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { getDevice } from '../../device/deviceRegistry';
import { useFormClose } from '../../hooks/useFormClose';
import { useSavePerk } from '../../hooks/useModeration';
import { FormTextField } from '../common/FormTextField';
import { MenuGroup, MenuRow } from '../common/MenuRow';
import { Screen } from '../common/Screen';
import { SubmitButton } from '../common/SubmitButton';
import { CodePreview } from './CodePreview';

const perkFormSchema = perkInputSchema.extend({
  cost: z.string().transform(Number).pipe(perkInputSchema.shape.cost),
  limitPerMember: z.string().transform(Number).pipe(perkInputSchema.shape.limitPerMember),
  pastedText: z.string(),
});

/** Edits `perk`, or creates a partner perk if it is undefined. */
export function PerkEditor({ perk }: { perk: Perk | undefined }) {
  const navigation = useNavigation();
  // One id for the life of the form, so that a retried save creates no second perk.
  const [perkId] = useState(() => perk?.id ?? getDevice().createUuid());
  // `perk` follows the server, whereas the form's values started from this version.
  const [original] = useState(perk);
  const [columnLabel, setColumnLabel] = useState<string | null>(null);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(perkFormSchema),
    defaultValues: {
      title: perk?.title ?? '',
      description: perk?.description ?? '',
      cost: String(perk?.cost ?? ''),
      limitPerMember: String(perk?.limitPerMember ?? 1),
      active: perk?.active ?? true,
      pastedText: '',
    },
  });
  const active = useController({ control, name: 'active' }).field;
  const columns = parseCodeColumns(useWatch({ control, name: 'pastedText' }));
  const column = columns.find(({ label }) => label === columnLabel) ?? columns.at(0);
  const closeForm = useFormClose(formState.isDirty);
  const save = useSavePerk();

  const submit = handleSubmit(values => {
    const { data: codes, error } = partnerCodesSchema.safeParse(column?.codes ?? []);
    if (error) {
      setError('pastedText', { message: error.issues[0].message }, { shouldFocus: true });
      return;
    }
    const request = { ...perkInputSchema.parse(values), perkId, codes, original };
    save.mutate(request, { onSuccess: closeForm });
  });

  return (
    <Screen
      kind="form"
      title={perk ? 'Edit perk' : 'New perk'}
      footer={<SubmitButton label="Save perk" mutation={save} onPress={submit} />}
    >
      <MenuGroup>
        <MenuRow
          label="Offer this perk"
          isChecked={active.value}
          onPress={() => active.onChange(!active.value)}
        />
      </MenuGroup>
      <FormTextField control={control} name="title" label="Title" />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="What members get, and how to use it"
        multiline
      />
      <FormTextField control={control} name="cost" label="Cost in tokens" inputMode="numeric" />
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
            name="pastedText"
            label="Add codes"
            placeholder="Paste a list, or rows from a spreadsheet"
            autoCapitalize="none"
            autoCorrect={false}
            multiline
          />
          {column && column.codes.length > 0 && (
            <CodePreview columns={columns} column={column} onSelect={setColumnLabel} />
          )}
          {perk && (
            <MenuGroup>
              <MenuRow
                label="Unused codes"
                detail={`${formatCount(perk.stock ?? 0, 'code')} in stock`}
                icon="ticket-outline"
                onPress={() => navigation.navigate('PerkCodes', { perkId })}
              />
            </MenuGroup>
          )}
        </>
      )}
    </Screen>
  );
}
