import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import type { ColorToken } from '@/lib/theme/tokens';
import { useMaxFontScale } from './FontScaleLimit';

const VARIANT_CLASSES = {
  display: 'text-display font-bold',
  title: 'text-title font-bold',
  heading: 'text-heading font-bold',
  body: 'text-body',
  strong: 'text-body font-medium',
  bold: 'text-body font-bold',
  small: 'text-small',
  label: 'text-small font-medium',
  caption: 'text-caption',
  captionStrong: 'text-caption font-medium',
  overline: 'text-caption font-bold uppercase tracking-overline',
};

/** The phone's own text styles also grow less, the larger they start. */
const LARGE_VARIANTS = ['display', 'title'];
const MAX_LARGE_VARIANT_SCALE = 1.6;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorToken;
}

export function Text({
  variant = 'body',
  color = 'text',
  className = '',
  ...props
}: TextProps) {
  const maxFontScale = useMaxFontScale();
  return (
    <NativeText
      maxFontSizeMultiplier={
        LARGE_VARIANTS.includes(variant)
          ? Math.min(maxFontScale, MAX_LARGE_VARIANT_SCALE)
          : maxFontScale
      }
      className={`${VARIANT_CLASSES[variant]} text-${color} ${className}`}
      {...props}
    />
  );
}
