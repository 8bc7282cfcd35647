import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import type { ColorName } from './theme/colors';
import { useTheme } from './UiProvider';

type Props = {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
  isFilled?: boolean;
};

export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'text',
  size = 20,
  strokeWidth = 2,
  isFilled = false,
}: Props) {
  const { colors } = useTheme();
  return (
    <Glyph
      aria-hidden
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      size={size}
      strokeWidth={strokeWidth}
      style={{ flexShrink: 0 }}
    />
  );
});
