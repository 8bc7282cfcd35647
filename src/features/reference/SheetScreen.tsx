import { portFacts } from '../../catalog/ports';
import { getSheet } from '../../catalog/sheets';
import type { ReferenceScreenProps } from '../../routes';
import { Screen } from '../../ui/Screen';
import { ArticleBody } from './ArticleBody';
import { ArticleTitle } from './ArticleTitle';
import { PortList } from './blocks/PortList';
import { ReferenceHeader } from './ReferenceHeader';

export function SheetScreen({ route }: ReferenceScreenProps<'Sheet'>) {
  const { title, summary, blocks } = getSheet(route.params.sheetId);
  const pinnedPort = portFacts.find(({ id }) => id === route.params.pinnedPortId);
  return (
    <Screen header={<ReferenceHeader />}>
      <ArticleTitle title={title} caption={summary} />
      {pinnedPort && <PortList facts={[pinnedPort]} />}
      <ArticleBody blocks={blocks} />
    </Screen>
  );
}
