import { use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants';
import { useFontStyle, type FontWeight } from '../theme/fonts';
import { MaxTextScaleContext } from '../theme/textScale';

const getTextClassName = tv({
  variants: {
    variant: {
      countdown: 'text-[84px] leading-[92px] tracking-[-2px]',
      screenTitle: 'text-[32px] leading-[38px] tracking-[-0.8px]',
      headline: 'text-[26px] leading-[32px] tracking-[-0.5px]',
      title: 'text-[21px] leading-[27px] tracking-[-0.3px]',
      heading: 'text-[17px] leading-[22px]',
      body: 'text-[15px] leading-[21px]',
      caption: 'text-[13px] leading-[18px]',
      overline: 'text-[11px] leading-[16px] uppercase tracking-[1.2px]',
    },
    tone: {
      foreground: 'text-foreground',
      muted: 'text-muted',
      'accent-text': 'text-accent-text',
      rest: 'text-rest',
      danger: 'text-danger',
      'on-accent': 'text-on-accent',
      background: 'text-background',
    },
  },
});

type TextVariants = Required<VariantProps<typeof getTextClassName>>;
export type TextTone = TextVariants['tone'];

/** Large text grows less with the system's text size, so that long words still fit a line. */
const VARIANT_FONTS: Record<TextVariants['variant'], { weight: FontWeight; maxScale: number }> = {
  countdown: { weight: 800, maxScale: 1 },
  screenTitle: { weight: 800, maxScale: 1.2 },
  headline: { weight: 800, maxScale: 1.3 },
  title: { weight: 700, maxScale: 1.35 },
  heading: { weight: 700, maxScale: 1.6 },
  body: { weight: 500, maxScale: 2 },
  caption: { weight: 500, maxScale: 2 },
  overline: { weight: 700, maxScale: 2 },
};

type TextProps = NativeTextProps &
  Partial<TextVariants> & {
    weight?: FontWeight;
    /** Gives digits equal widths, for numbers that tick or align in a column. */
    isTabular?: boolean;
  };

export function Text({
  variant = 'body',
  tone = 'foreground',
  weight = VARIANT_FONTS[variant].weight,
  isTabular = false,
  className,
  style,
  ...props
}: TextProps) {
  const fontStyle = useFontStyle(weight);
  const maxScale = Math.min(VARIANT_FONTS[variant].maxScale, use(MaxTextScaleContext));
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      className={getTextClassName({ variant, tone, className })}
      style={[fontStyle, isTabular && { fontVariant: ['tabular-nums'] }, style]}
      {...props}
    />
  );
}
