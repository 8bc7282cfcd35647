import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import House from 'lucide-react-native/icons/house';
import Timer from 'lucide-react-native/icons/timer';
import Zap from 'lucide-react-native/icons/zap';
import { Platform, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { TabParams } from '../routes';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { SIZES } from '../ui/theme/themes';
import { Touchable } from '../ui/Touchable';
import { useLayout } from '../ui/useLayout';

const TABS: { name: keyof TabParams; label: string; icon: LucideIcon }[] = [
  { name: 'HomeTab', label: 'Home', icon: House },
  { name: 'StudyTab', label: 'Study', icon: BookOpen },
  { name: 'DrillsTab', label: 'Drills', icon: Zap },
  { name: 'ExamsTab', label: 'Exams', icon: Timer },
  { name: 'StatsTab', label: 'Stats', icon: ChartNoAxesColumn },
];

/** React Native maps the `tab` role to no iOS trait, so VoiceOver would read only the label. */
function getTabHint(index: number): string | undefined {
  return Platform.OS === 'ios' ? `Tab ${index + 1} of ${TABS.length}` : undefined;
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { isLandscapePhone } = useLayout();

  function openTab(name: keyof TabParams) {
    // A tab's stack listens for this event, and returns to its first screen if it has focus.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View style={styles.bar(insets.bottom)}>
      <Row
        role="tablist"
        gap={0}
        box={{
          alignSelf: 'center',
          width: '100%',
          maxWidth: SIZES.readingWidth,
          paddingHorizontal: 8,
        }}
      >
        {TABS.map(({ name, label, icon }, index) => {
          const isSelected = state.routes[state.index]?.name === name;
          const color = isSelected ? 'primary' : 'textSecondary';
          const labelText = (
            <Text variant={isLandscapePhone ? 'badge' : 'micro'} color={color}>
              {label}
            </Text>
          );
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              accessibilityHint={getTabHint(index)}
              isSelection
              onPress={() => openTab(name)}
              style={styles.tab}
            >
              <View style={styles.indicator(isSelected, isLandscapePhone)}>
                <Icon icon={icon} color={color} size={22} />
                {isLandscapePhone && labelText}
              </View>
              {!isLandscapePhone && labelText}
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: (bottomInset: number) => ({
    paddingBottom: bottomInset,
    borderTopWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  }),
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, paddingVertical: 7 },
  indicator: (isSelected: boolean, hasLabel: boolean) => ({
    flexDirection: 'row',
    gap: 8,
    minWidth: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: hasLabel ? 14 : 0,
    borderRadius: 15,
    overflow: 'hidden',
    backgroundColor: isSelected ? theme.colors.primarySubtle : theme.colors.surface,
  }),
}));
