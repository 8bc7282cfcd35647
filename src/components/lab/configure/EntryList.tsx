import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { includesEntry } from '../../../domain/lab/forms/countChanges';
import { MAX_LIST_LENGTH } from '../../../domain/lab/forms/deviceForm';
import { Badge } from '../../../ui/Badge';
import { Icon } from '../../../ui/Icon';
import { IconTile } from '../../../ui/IconTile';
import { ListCardSegment } from '../../../ui/ListCard';
import { Chevron, ListRow } from '../../../ui/ListRow';
import { SectionHeader } from '../../../ui/SectionHeader';
import { Stack } from '../../../ui/Stack';
import type { Tone } from '../../../ui/theme/colors';
import { useLayout } from '../../../ui/useLayout';
import { ScrollTarget } from './ScrollTarget';
import type { DeviceForm } from './useDeviceForm';

const BADGES = {
  invalid: { label: 'Invalid', tone: 'danger' },
  edited: { label: 'Edited', tone: 'primary' },
  unchanged: null,
} as const;

export type EntrySummary = { title: string; subtitle: string; icon: LucideIcon; tone: Tone };

type HeaderProps = EntrySummary & {
  status: keyof typeof BADGES;
  isExpanded: boolean;
  entryPath: string;
  onExpand: (entryPath: string | null) => void;
};

const EntryHeader = memo(function EntryHeader({
  title,
  subtitle,
  icon,
  tone,
  status,
  isExpanded,
  entryPath,
  onExpand,
}: HeaderProps) {
  const { isNarrow } = useLayout();
  const badge = BADGES[status];
  return (
    <ListRow
      aria-label={[title, subtitle, badge?.label].filter(Boolean).join(', ')}
      aria-expanded={isExpanded}
      title={title}
      subtitle={subtitle}
      leading={!isNarrow && <IconTile icon={icon} tone={tone} />}
      trailing={
        <>
          {badge && <Badge {...badge} />}
          <Chevron isExpanded={isExpanded} />
        </>
      }
      isSelection
      onPress={() => onExpand(isExpanded ? null : entryPath)}
    />
  );
});

type Props<Entry> = {
  form: DeviceForm;
  title?: string;
  listPath: string;
  entries: readonly Entry[];
  appliedEntries: readonly Entry[];
  summarizeEntry: (entry: Entry, index: number) => EntrySummary;
  renderFields: (entry: Entry, index: number) => ReactNode;
  /** A last row that adds an entry. */
  addAction?: { label: string; onPress: () => void };
};

/** An accordion of ports, routes or rules. The expanded entry is drawn as a card of its own. */
export function EntryList<Entry>({
  form,
  title,
  listPath,
  entries,
  appliedEntries,
  summarizeEntry,
  renderFields,
  addAction,
}: Props<Entry>) {
  const expandEntry = useLatestCallback(form.expandEntry);
  const hasAddRow = addAction !== undefined && entries.length < MAX_LIST_LENGTH;
  const rowCount = entries.length + Number(hasAddRow);
  const expandedIndex = entries.findIndex(
    (_, index) => form.expandedPath === `${listPath}.${index}`,
  );
  if (rowCount === 0) return null;

  function getSegmentProps(index: number) {
    const isOutlined = index === expandedIndex;
    return {
      isOutlined,
      isFirst: isOutlined || index === 0 || index === expandedIndex + 1,
      isLast: isOutlined || index === rowCount - 1 || index === expandedIndex - 1,
    };
  }

  function renderEntry(entry: Entry, index: number) {
    const entryPath = `${listPath}.${index}`;
    const isExpanded = index === expandedIndex;
    const editStatus = includesEntry(appliedEntries, entry) ? 'unchanged' : 'edited';
    return (
      <ListCardSegment key={index} {...getSegmentProps(index)}>
        <ScrollTarget isActive={isExpanded}>
          <EntryHeader
            {...summarizeEntry(entry, index)}
            status={form.hasError(entryPath) ? 'invalid' : editStatus}
            isExpanded={isExpanded}
            entryPath={entryPath}
            onExpand={expandEntry}
          />
        </ScrollTarget>
        {isExpanded && (
          <Stack gap={8} box={{ paddingBottom: 16 }}>
            {renderFields(entry, index)}
          </Stack>
        )}
      </ListCardSegment>
    );
  }

  return (
    <Stack>
      {title !== undefined && <SectionHeader title={title} />}
      <View>
        {entries.map(renderEntry)}
        {hasAddRow && (
          <ListCardSegment {...getSegmentProps(entries.length)}>
            <ListRow
              title={addAction.label}
              titleColor="primary"
              trailing={<Icon icon={Plus} color="primary" size={18} />}
              onPress={addAction.onPress}
            />
          </ListCardSegment>
        )}
      </View>
    </Stack>
  );
}
