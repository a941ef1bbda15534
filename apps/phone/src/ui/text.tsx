import type { ColourName } from '@stockbook/domain/look/colours';
import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
  type TextStyle,
} from 'react-native';
import { FONTS, useColours } from './theme';

const VARIANTS = StyleSheet.create({
  display: { fontFamily: FONTS.slab, fontSize: 60, lineHeight: 68 },
  title: { fontFamily: FONTS.slab, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: FONTS.slab, fontSize: 20, lineHeight: 26 },
  figure: { fontFamily: FONTS.slab, fontSize: 20, lineHeight: 26, textAlign: 'right' },
  body: { fontFamily: FONTS.regular, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: FONTS.semibold, fontSize: 18, lineHeight: 24 },
  detail: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 22 },
  small: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 18 },
});

type Variant = keyof typeof VARIANTS;

/** What is large already grows less with the system's text size, as the platforms' own does. */
const MOST_GROWTH: Partial<Record<Variant, number>> = {
  display: 1.1,
  title: 1.4,
  heading: 1.7,
  figure: 1.7,
};

const TABULAR: TextStyle = { fontVariant: ['tabular-nums', 'lining-nums'] };

export interface TextProps extends NativeTextProps {
  variant?: Variant;
  /** Ink, or muted for a `detail`. */
  colour?: ColourName;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', colour, align, style, ...rest }: TextProps): ReactElement {
  const color = useColours()[colour ?? (variant === 'detail' ? 'muted' : 'ink')];
  return (
    <NativeText
      maxFontSizeMultiplier={MOST_GROWTH[variant]}
      {...rest}
      style={[VARIANTS[variant], TABULAR, { color }, align && { textAlign: align }, style]}
    />
  );
}
