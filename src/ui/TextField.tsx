import { useState, type ReactNode, type Ref } from 'react';
import type { TextInput, TextInputProps, TextStyle, ViewStyle } from 'react-native';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { PlainTextInput } from './plainElements';
import { Stack } from './Stack';
import { Surface } from './Surface';
import { SIZES, type TextVariant } from './theme/themes';
import { getFontStyle } from './theme/typography';
import { useTextScale, useTheme } from './UiProvider';
import { getVerdictAppearance } from './Verdict';

const PADDING = 10;
const ICON_GAP = 8;
const VERDICT_ICON_SIZE = 18;
/** A text input that fills its row, inside a frame that the caller draws. */
export const UNFRAMED_INPUT_STYLE = {
  // On iOS, a line height shifts the text of a single-line input downward.
  lineHeight: undefined,
  flex: 1,
  minWidth: 0,
  minHeight: SIZES.touchTarget,
  paddingHorizontal: 0,
  outlineWidth: 0,
  outlineStyle: 'solid',
} as const;

/** The width that a regular field's border, padding and verdict icon take from its text. */
export function getFieldInset(hasVerdict: boolean): number {
  return 2 * (PADDING + 1) + (hasVerdict ? ICON_GAP + VERDICT_ICON_SIZE : 0);
}

export type TextFieldProps = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  /** Read by screen readers. The caller draws the visible label. */
  label: string;
  errorMessage?: string;
  /** Marks a checked answer. */
  isCorrect?: boolean;
  /** Shows the focus ring even without focus, for the field that a keypad types into. */
  isActive?: boolean;
  variant?: TextVariant;
  isMonospace?: boolean;
  isCentered?: boolean;
  /** Halves the side padding, for a table cell. */
  isCompact?: boolean;
  leading?: ReactNode;
  onFocus?: () => void;
  onBlur?: () => void;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  errorMessage,
  isCorrect,
  isActive = false,
  variant = 'label',
  isMonospace = true,
  isCentered = false,
  isCompact = false,
  leading,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const theme = useTheme();
  const textScale = useTextScale();
  const [isFocused, setIsFocused] = useState(false);
  const verdict = isCorrect === undefined ? undefined : getVerdictAppearance(isCorrect);
  const hasRing = (isActive || isFocused) && !verdict;
  const statusColor = errorMessage ? 'danger' : verdict?.tone;
  const frameStyle: ViewStyle = {
    paddingHorizontal: isCompact ? PADDING / 2 : PADDING,
    outlineWidth: hasRing ? 3 : 0,
    outlineStyle: 'solid',
    outlineColor: theme.colors.primarySubtle,
  };
  const inputStyle: TextStyle = {
    ...getFontStyle(theme, { variant, isMonospace, weight: 'medium' }, textScale),
    ...UNFRAMED_INPUT_STYLE,
    paddingVertical: 10,
    color: theme.colors[verdict?.tone ?? 'text'],
    textAlign: isCentered ? 'center' : 'left',
  };

  return (
    <Stack gap={4}>
      <Surface
        isHorizontal
        align="center"
        gap={ICON_GAP}
        background="surface"
        border={statusColor ?? (hasRing ? 'primary' : 'controlBorder')}
        radius="field"
        box={frameStyle}
      >
        {leading}
        <PlainTextInput
          aria-label={verdict ? `${label}, ${verdict.label.toLowerCase()}` : label}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          disableFullscreenUI
          allowFontScaling={false}
          placeholderTextColor={theme.colors.textSecondary}
          onFocus={() => {
            setIsFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={inputStyle}
          {...inputProps}
        />
        {verdict && <Icon icon={verdict.icon} color={verdict.tone} size={VERDICT_ICON_SIZE} />}
      </Surface>
      {errorMessage !== undefined && <FieldError message={errorMessage} fieldLabel={label} />}
    </Stack>
  );
}
