import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from './Icon';
import { SIZES } from './theme/themes';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Pick<TouchableProps, 'onPress' | 'isSelection'> & { icon: LucideIcon; label: string };

/** A second, borderless button at the end of a card's row. It extends into the card's padding. */
export function RowAccessory({ icon, label, ...touchableProps }: Props) {
  return (
    <Touchable aria-label={label} style={styles.accessory} {...touchableProps}>
      <Icon icon={icon} color="textSecondary" />
    </Touchable>
  );
}

type ExpandProps = { title: string; isExpanded: boolean; onPress: () => void };

/** Expands or collapses the children of the row named `title`. */
export function ExpandAccessory({ title, isExpanded, onPress }: ExpandProps) {
  return (
    <RowAccessory
      icon={isExpanded ? ChevronUp : ChevronDown}
      label={`${isExpanded ? 'Collapse' : 'Expand'} ${title}`}
      isSelection
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  accessory: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.touchTarget,
    marginRight: -12,
  },
});
