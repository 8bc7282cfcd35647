import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ButtonProps } from './Button';
import { ButtonRow } from './ButtonRow';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import type { Tone } from './theme/colors';
import { useLayout } from './useLayout';

type PanelProps = {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** The main action is first. Side by side it is on the right, as in a screen's footer. */
  buttons: readonly ButtonProps[];
  children?: ReactNode;
};

export function DialogPanel({
  icon,
  tone = 'primary',
  title,
  message,
  buttons,
  children,
}: PanelProps) {
  const { isLandscapePhone } = useLayout();
  return (
    <>
      <View style={styles.panel(isLandscapePhone)}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          <Row>
            <IconTile icon={icon} tone={tone} size="large" />
            <Text role="heading" variant="heading" isFlexible>
              {title}
            </Text>
          </Row>
          <Text variant="label" color="textSecondary">
            {message}
          </Text>
          {children}
        </ScrollView>
        <Stack box={{ paddingHorizontal: 20, paddingTop: 8, paddingBottom: 16 }}>
          <ButtonRow
            buttons={isLandscapePhone ? [...buttons].reverse() : buttons}
            isStacked={!isLandscapePhone}
          />
        </Stack>
      </View>
      <View style={styles.bottomInset} />
    </>
  );
}

/** Open for as long as it is mounted. */
export function Dialog({ onClose, ...panelProps }: PanelProps & { onClose: () => void }) {
  return (
    <Overlay label={panelProps.title} onClose={onClose}>
      <DialogPanel {...panelProps} />
    </Overlay>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  panel: (isLandscape: boolean) => ({
    width: '90%',
    maxWidth: isLandscape ? 640 : 400,
    flexShrink: 1,
    marginVertical: 'auto',
    borderRadius: theme.radii.hero,
    borderWidth: 1,
    borderColor: theme.colors.border,
    overflow: 'hidden',
    backgroundColor: theme.colors.surface,
  }),
  content: { gap: 12, paddingHorizontal: 20, paddingTop: 20, paddingBottom: 8 },
  bottomInset: { height: runtime.insets.bottom + 12 },
}));
