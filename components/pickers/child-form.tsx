import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm, type Control, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { GAP, TOUCH } from '@/constants/theme';
import {
  childRule,
  CRAYONS,
  createChild,
  listChildren,
  updateChild,
  type ChildInput,
} from '@/core/library/children';
import type { Pegline } from '@/core/pegline';
import { requireRoom } from '@/core/pro/limits';
import type { Child } from '@/core/storage/records';
import { usePegline, useRecords } from '@/hooks/pegline';
import { themedStyles } from '@/hooks/theme';

import { Dot } from '../ui/chip';
import { FormSheet } from '../ui/dialogs';
import { FormField } from '../ui/field';
import { present, type Close } from '../ui/overlays';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { useAction } from '../use-action';

const formRule = childRule.extend({
  birthYear: z
    .string()
    .trim()
    .transform((year) => (year ? Number(year) : null))
    .pipe(childRule.shape.birthYear),
});

type Values = z.input<typeof formRule>;

export function useChildForm(child?: Child): UseFormReturn<Values, unknown, ChildInput> {
  const taken = useRecords(listChildren).map(({ colour }) => colour);
  const colour =
    child?.colour ?? Object.values(CRAYONS).find((crayon) => !taken.includes(crayon)) ?? CRAYONS.Red;
  return useForm({
    resolver: zodResolver(formRule),
    defaultValues: { name: child?.name ?? '', birthYear: String(child?.birthYear ?? ''), colour },
  });
}

export function ChildFields({ control }: { control: Control<Values, unknown, ChildInput> }): ReactNode {
  const styles = useStyles();
  const {
    field: { value, onChange },
  } = useController({ control, name: 'colour' });
  return (
    <>
      <FormField control={control} name="name" label="Name" autoCapitalize="words" autoCorrect={false} />
      <FormField control={control} name="birthYear" label="Birth year (optional)" inputMode="numeric" />
      <View>
        <Text variant="smallLabel" color="secondary">
          Colour
        </Text>
        <View role="radiogroup" aria-label="Colour" style={styles.crayons}>
          {Object.entries(CRAYONS).map(([name, colour]) => (
            <Touchable
              key={name}
              role="radio"
              aria-label={name}
              aria-checked={value === colour}
              onPress={() => onChange(colour)}
              style={[styles.crayon, value === colour && styles.chosen]}
            >
              <Dot colour={colour} size={32} />
            </Touchable>
          ))}
        </View>
      </View>
    </>
  );
}

function ChildSheet({ child, close }: { child?: Child; close: Close<string> }): ReactNode {
  const pegline = usePegline();
  const { control, handleSubmit, formState } = useChildForm(child);
  const { run, busy } = useAction();
  const save = handleSubmit(async (input) => {
    if (child) await updateChild(pegline, child.id, input);
    close((child ?? (await createChild(pegline, input))).id);
  });
  return (
    <FormSheet
      title={child ? 'Edit child' : 'Add child'}
      submitLabel="Save"
      dirty={formState.isDirty}
      busy={busy}
      onSubmit={() => run(save)}
      onClose={close}
    >
      <ChildFields control={control} />
    </FormSheet>
  );
}

/** Edits a child, or adds one. Resolves with the id, or undefined if the user backs out. */
export async function openChildForm(pegline: Pegline, child?: Child): Promise<string | undefined> {
  if (!child) requireRoom(pegline, 'children');
  return present<string>((close) => <ChildSheet child={child} close={close} />);
}

const useStyles = themedStyles((colors) => ({
  crayons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: 6,
    columnGap: GAP,
    rowGap: 4,
    maxWidth: 4 * (TOUCH + GAP),
  },
  crayon: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: TOUCH / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  chosen: { borderWidth: 2, borderColor: colors.accent },
}));
