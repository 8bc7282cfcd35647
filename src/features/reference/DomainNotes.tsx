import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { getObjectiveLabel } from '../../catalog/blueprint';
import { getDomainAppearance } from '../../components/domainAppearance';
import { sumBy } from '../../domain/collections/arrays';
import type { Domain } from '../../domain/content/blueprint';
import { formatCount } from '../../domain/text/format';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

type Props = { domain: Domain; onOpenNote: (topic: string) => void };

export function DomainNotes({ domain, onOpenNote }: Props) {
  const [isExpanded, setIsExpanded] = useState(false);
  const noteCount = sumBy(domain.objectives, ({ topics }) => topics.length);
  return (
    <>
      <ListRow
        title={domain.name}
        subtitle={formatCount(noteCount, 'note')}
        leading={<IconTile {...getDomainAppearance(domain)} />}
        aria-expanded={isExpanded}
        isSelection
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        domain.objectives.map(({ id, topics }) => (
          <View key={id} style={styles.objective}>
            <Text
              role="heading"
              variant="caption"
              weight="semibold"
              color={getDomainAppearance(domain).tone}
            >
              {getObjectiveLabel(id)}
            </Text>
            {topics.map(({ name }) => (
              <ListRow key={name} title={name} onPress={() => onOpenNote(name)} />
            ))}
          </View>
        ))}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  objective: { paddingTop: 12, borderTopWidth: 1, borderColor: theme.colors.border },
}));
