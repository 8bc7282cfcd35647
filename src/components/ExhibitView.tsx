import { memo } from 'react';
import type { Exhibit } from '../domain/content/exhibit';
import { Table } from '../ui/Table';
import { parseTranscript, Terminal } from '../ui/Terminal';
import { TopologyDiagram } from './topology/TopologyDiagram';

export const ExhibitView = memo(function ExhibitView({ exhibit }: { exhibit: Exhibit }) {
  switch (exhibit.kind) {
    case 'terminal':
      return <Terminal lines={parseTranscript(exhibit.text)} />;
    case 'table':
      return <Table columns={exhibit.columns} rows={exhibit.rows} />;
    case 'topology':
      return <TopologyDiagram topology={exhibit} />;
  }
});
