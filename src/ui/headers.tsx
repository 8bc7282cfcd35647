import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { SIZES } from './theme/themes';

type TabHeaderProps = { title: string; caption?: string; trailing?: ReactNode };

/** The large title of a tab's first screen. */
export function TabHeader({ title, caption, trailing }: TabHeaderProps) {
  return (
    <Row gap={8} box={{ minHeight: SIZES.touchTarget }}>
      <Stack gap={0} isFlexible>
        {caption !== undefined && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
        <Text role="heading" variant="title">
          {title}
        </Text>
      </Stack>
      {trailing}
    </Row>
  );
}

type BackHeaderProps = { title: string; onBack: () => void; trailing?: ReactNode };

export function BackHeader({ title, onBack, trailing }: BackHeaderProps) {
  return (
    <Row gap={8}>
      <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
      <Text role="heading" variant="subheading" align="center" numberOfLines={2} isFlexible>
        {title}
      </Text>
      <Stack align="flex-end" box={{ minWidth: SIZES.touchTarget }}>
        {trailing}
      </Stack>
    </Row>
  );
}
