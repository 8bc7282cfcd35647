import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Pick<
  TouchableProps,
  'role' | 'aria-label' | 'aria-checked' | 'aria-expanded' | 'isSelection'
> & {
  title: string;
  titleColor?: ColorName;
  maxTitleLineCount?: number;
  subtitle?: string;
  leading?: ReactNode;
  /** A row that can be pressed has a chevron by default, which follows `aria-expanded` if set. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export function Chevron({ isExpanded }: { isExpanded?: boolean }) {
  const toggleIcon = isExpanded ? ChevronUp : ChevronDown;
  return (
    <Icon
      icon={isExpanded === undefined ? ChevronRight : toggleIcon}
      color="textSecondary"
      size={18}
    />
  );
}

export function ListRow({
  title,
  titleColor,
  maxTitleLineCount,
  subtitle,
  leading,
  onPress,
  'aria-expanded': isExpanded,
  trailing = onPress && <Chevron isExpanded={isExpanded} />,
  ...touchableProps
}: Props) {
  const content = (
    <>
      {leading}
      <Stack gap={0} isFlexible>
        <Text
          variant="label"
          weight="semibold"
          color={titleColor}
          numberOfLines={maxTitleLineCount}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Stack>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable aria-expanded={isExpanded} onPress={onPress} style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 48, paddingVertical: 11 },
});
