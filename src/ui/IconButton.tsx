import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from './Icon';
import type { Tone } from './theme/colors';
import { SIZES } from './theme/themes';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Pick<TouchableProps, 'onPress' | 'isSelection' | 'disabled'> & {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  tone?: Tone;
  isFilled?: boolean;
};

export function IconButton({ icon, label, tone, isFilled, ...touchableProps }: Props) {
  const color = touchableProps.disabled ? 'controlBorder' : (tone ?? 'text');
  return (
    <Touchable aria-label={label} style={styles.button(tone)} {...touchableProps}>
      <Icon icon={icon} color={color} isFilled={isFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (tone: Tone | undefined) => ({
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.pill,
    borderWidth: 1,
    borderColor: theme.colors[tone ? (`${tone}Subtle` as const) : 'border'],
    backgroundColor: theme.colors[tone ? (`${tone}Subtle` as const) : 'surface'],
  }),
}));
