import type { LucideIcon } from 'lucide-react-native';
import BookA from 'lucide-react-native/icons/book-a';
import BookOpen from 'lucide-react-native/icons/book-open';
import Hash from 'lucide-react-native/icons/hash';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Table from 'lucide-react-native/icons/table';
import type { SearchEntry } from '../../../domain/reference/searchEntry';
import type { Tone } from '../../../ui/theme/colors';

type KindAppearance = { label: string; filterLabel: string; icon: LucideIcon; tone: Tone };

export const ENTRY_KINDS: Record<SearchEntry['kind'], KindAppearance> = {
  note: { label: 'Note', filterLabel: 'Notes', icon: BookOpen, tone: 'primary' },
  sheet: { label: 'Sheet', filterLabel: 'Sheets', icon: Table, tone: 'teal' },
  glossary: { label: 'Glossary', filterLabel: 'Glossary', icon: BookA, tone: 'violet' },
  port: { label: 'Port', filterLabel: 'Ports', icon: Hash, tone: 'orange' },
  question: { label: 'Question', filterLabel: 'Questions', icon: ListChecks, tone: 'neutral' },
};
