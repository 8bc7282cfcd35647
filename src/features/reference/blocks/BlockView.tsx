import { memo } from 'react';
import { portFacts } from '../../../catalog/ports';
import { ExhibitView } from '../../../components/ExhibitView';
import type { Block } from '../../../domain/content/note';
import { RichText } from '../../../ui/RichText';
import { Stack } from '../../../ui/Stack';
import { Table } from '../../../ui/Table';
import { ConnectorCard } from '../connectors/ConnectorCard';
import { ItemList } from './ItemList';
import { PortList } from './PortList';

export const BlockView = memo(function BlockView({ block }: { block: Block }) {
  switch (block.kind) {
    case 'paragraph':
      return <RichText text={block.text} />;
    case 'heading':
      return (
        <Stack box={{ paddingTop: 8 }}>
          <RichText role="heading" text={block.text} variant="heading" weight="bold" />
        </Stack>
      );
    case 'list':
    case 'steps':
      return <ItemList items={block.items} isOrdered={block.kind === 'steps'} />;
    case 'table':
      return <Table columns={block.columns} rows={block.rows} hasRowHeaders />;
    case 'terminal':
    case 'topology':
      return <ExhibitView exhibit={block} />;
    case 'ports':
      return (
        <PortList
          facts={portFacts.filter((fact) => fact.isInObjectives === block.isInObjectives)}
        />
      );
    case 'connector':
      return <ConnectorCard {...block} />;
  }
});
