import type { ReactNode, Ref } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';

import { RADIUS, TOUCH, TYPE } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/announcement';
import { themedStyles, useColors } from '@/hooks/theme';

import { Text } from './text';

/** Text edited in place lines up with its neighbours, and its field reaches a little further. */
const OVERHANG = 8;

export interface FieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  error?: string;
  /** Reads as text of this kind, with no box or visible label, and grows to show all of it. */
  inPlace?: keyof typeof TYPE;
}

export function Field({ label, error, inPlace, ...input }: FieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  useAnnouncement(error);
  const asText = inPlace && {
    ...TYPE[inPlace],
    paddingHorizontal: OVERHANG,
    paddingVertical: (TOUCH - TYPE[inPlace].lineHeight) / 2,
    color: colors['fontFamily' in TYPE[inPlace] ? 'title' : 'text'],
  };
  return (
    <View style={styles.field}>
      {!inPlace && (
        <Text variant="smallLabel" color="secondary" aria-hidden>
          {label}
        </Text>
      )}
      <View style={asText && styles.overhanging}>
        {/* An unseen copy of the text gives the field its height. */}
        {asText && (
          <Text
            aria-hidden
            maxFontSizeMultiplier={2}
            style={[asText, styles.unseen]}
          >{`${input.value || input.placeholder}\u200B`}</Text>
        )}
        <TextInput
          scrollEnabled={!inPlace}
          aria-label={label}
          placeholderTextColor={colors.secondary}
          selectionColor={colors.rose}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={2}
          {...input}
          style={
            asText
              ? [asText, styles.over]
              : [styles.input, input.multiline && styles.tall, !!error && styles.wrong]
          }
        />
      </View>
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
  over: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    overflow: 'hidden',
    borderRadius: OVERHANG,
    outlineColor: colors.outline,
    textAlignVertical: 'top',
  },
  overhanging: { marginHorizontal: -OVERHANG },
  unseen: { opacity: 0 },
  tall: { minHeight: 104, textAlignVertical: 'top' },
  wrong: { borderColor: colors.danger },
}));
