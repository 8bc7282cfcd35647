import { estimateTextWidth, getMonospaceWidth } from '../../domain/text/textWidth';
import { SIZES, themes, type TextVariant } from '../../ui/theme/themes';
import { getFontStyle } from '../../ui/theme/typography';
import { useLayout } from '../../ui/useLayout';
import { useMeasuredWidth } from '../../ui/useMeasuredWidth';

const DESCENDING_VARIANTS: readonly TextVariant[] = [
  'display',
  'title',
  'figure',
  'heading',
  'subheading',
  'label',
  'caption',
  'badge',
];
/** The padding and border on both sides of a problem's card. */
const CARD_INSET = 2 * (12 + SIZES.cardBorder);

/** Finds the largest variant, up to `maxVariant`, at which `text` fits the measured width less `inset`. */
export function useFittedVariant(
  text: string,
  maxVariant: TextVariant,
  isMonospace: boolean,
  inset = CARD_INSET,
) {
  const { totalTextScale } = useLayout();
  const { width, onLayout } = useMeasuredWidth();
  const getLineWidth = isMonospace ? getMonospaceWidth : estimateTextWidth;

  function fitsWidth(variant: TextVariant): boolean {
    const { fontSize } = getFontStyle(themes.light, { variant }, totalTextScale);
    return text.split('\n').every((line) => getLineWidth(line, fontSize) < width - inset);
  }

  const candidates = DESCENDING_VARIANTS.slice(DESCENDING_VARIANTS.indexOf(maxVariant));
  return { variant: candidates.find(fitsWidth) ?? 'micro', onLayout };
}
