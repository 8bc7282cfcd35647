import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Surface } from '../../ui/Surface';
import { useLayout } from '../../ui/useLayout';

type Props = { title: string; subtitle: string; leading?: ReactNode; onPress: () => void };

/** A row that starts practice on its subject. */
export function PracticeRow({ leading, ...props }: Props) {
  const { isNarrowWithLargeText } = useLayout();
  return (
    <ListRow
      {...props}
      leading={!isNarrowWithLargeText && leading}
      aria-label={`Practice ${props.title}, ${props.subtitle}`}
      trailing={
        <Surface background="primarySubtle" radius="pill" box={{ padding: 12 }}>
          <Icon icon={Play} color="primary" size={18} />
        </Surface>
      }
    />
  );
}
