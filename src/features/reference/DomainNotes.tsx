import { Fragment, useState, type ComponentProps } from 'react';
import { getObjectiveLabel } from '../../catalog/blueprint';
import { getDomainAppearance } from '../../components/domainAppearance';
import { sumBy } from '../../domain/collections/arrays';
import type { Domain } from '../../domain/content/blueprint';
import { formatCount } from '../../domain/text/format';
import { useAppNavigation } from '../../routes';
import { Divider } from '../../ui/Divider';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

type Props = { domain: Domain };

export function DomainRow({
  domain,
  ...rowProps
}: Props & Partial<ComponentProps<typeof ListRow>>) {
  const noteCount = sumBy(domain.objectives, ({ topics }) => topics.length);
  return (
    <ListRow
      title={domain.name}
      subtitle={formatCount(noteCount, 'note')}
      leading={<IconTile {...getDomainAppearance(domain)} />}
      isSelection
      {...rowProps}
    />
  );
}

/** The content of a card: a row for each note, grouped by objective. */
export function DomainNotes({ domain }: Props) {
  const navigation = useAppNavigation();
  const { tone } = getDomainAppearance(domain);
  return domain.objectives.map(({ id, topics }, index) => (
    <Fragment key={id}>
      {index > 0 && <Divider />}
      <Stack gap={0} box={{ paddingTop: 12 }}>
        <Text role="heading" variant="caption" weight="semibold" color={tone}>
          {getObjectiveLabel(id)}
        </Text>
        {topics.map(({ name }) => (
          <ListRow
            key={name}
            title={name}
            onPress={() => navigation.push('TopicNote', { topic: name })}
          />
        ))}
      </Stack>
    </Fragment>
  ));
}

export function ExpandableDomainRow({ domain }: Props) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <DomainRow
        domain={domain}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <>
          <Divider />
          <DomainNotes domain={domain} />
        </>
      )}
    </>
  );
}
