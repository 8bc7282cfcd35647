import { estimateTextWidth, getMonospaceWidth } from '../../domain/text/textWidth';
import { SIZES, themes, type TextVariant } from '../../ui/theme/themes';
import { getFontStyle } from '../../ui/theme/typography';
import { useLayout, useMeasuredWidth } from '../../ui/useLayout';

const DESCENDING_VARIANTS: readonly TextVariant[] = [
  'display',
  'title',
  'figure',
  'heading',
  'subheading',
  'label',
  'caption',
];
/** The padding and border on both sides of a problem's card. */
const CARD_INSET = 2 * (12 + SIZES.cardBorder);

/** Finds the largest variant, up to `maxVariant`, at which no line of `text` wraps in the measured card. */
export function useFittedVariant(text: string, maxVariant: TextVariant, isMonospace: boolean) {
  const { totalTextScale } = useLayout();
  const { width, onLayout } = useMeasuredWidth();
  const getLineWidth = isMonospace ? getMonospaceWidth : estimateTextWidth;

  function fitsWidth(variant: TextVariant): boolean {
    const { fontSize } = getFontStyle(themes.light, { variant }, totalTextScale);
    return text.split('\n').every((line) => getLineWidth(line, fontSize) < width - CARD_INSET);
  }

  const candidates = DESCENDING_VARIANTS.slice(DESCENDING_VARIANTS.indexOf(maxVariant));
  return { variant: candidates.find(fitsWidth) ?? 'micro', onLayout };
}
