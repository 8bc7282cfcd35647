import CalendarIcon from 'lucide-react-native/icons/calendar';
import { IconTile } from '../../ui/IconTile';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';

export function ExamDatePrompt({ onPress }: { onPress: () => void }) {
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={CalendarIcon} tone="primary" />}
        title="Set exam date"
        subtitle="Get a daily plan that leads up to it."
        onPress={onPress}
      />
    </ListCard>
  );
}
