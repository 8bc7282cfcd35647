import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/useLayout';

export function ArticleTitle({ title, caption }: { title: string; caption: string }) {
  const { isNarrow } = useLayout();
  return (
    <Stack gap={0}>
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
      <Text role="heading" variant={isNarrow ? 'figure' : 'title'}>
        {title}
      </Text>
    </Stack>
  );
}
