import type { ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';

import { RADIUS, TYPE } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/announcement';
import { themedStyles, useColors } from '@/hooks/theme';

import { Text } from './text';

interface FieldProps extends TextInputProps {
  label: string;
  error?: string;
}

export function Field({ label, error, ...input }: FieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="smallLabel" color="secondary" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondary}
        selectionColor={colors.rose}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={2}
        {...input}
        style={[styles.input, input.multiline && styles.tall, !!error && styles.wrong]}
      />
      {!!error && (
        <Text role="alert" variant="small" color="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<FieldProps, 'error' | 'value'> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A text field of a react-hook-form form, with its error beside it. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>): ReactNode {
  const {
    field: { value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      {...props}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: 6 },
  input: {
    minHeight: 50,
    paddingVertical: 12,
    paddingHorizontal: 16,
    fontSize: TYPE.body.fontSize,
    color: colors.text,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  tall: { minHeight: 104, textAlignVertical: 'top' },
  wrong: { borderColor: colors.danger },
}));
