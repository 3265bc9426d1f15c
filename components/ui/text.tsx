import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { TYPE, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/theme';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  color?: ColorName;
  centred?: boolean;
}

export function Text({ variant = 'body', color, centred, style, ...props }: Props): ReactNode {
  const colors = useColors();
  const isTitle = 'fontFamily' in TYPE[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={isTitle ? 1.5 : 2}
      {...props}
      style={[
        TYPE[variant],
        { color: colors[color ?? (isTitle ? 'title' : 'text')] },
        centred && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
