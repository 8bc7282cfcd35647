import { portFacts } from '../../catalog/ports';
import { getSheet } from '../../catalog/sheets';
import { findExcerpt } from '../../domain/reference/searchExcerpt';
import type { ReferenceScreenProps } from '../../routes';
import { Divider } from '../../ui/Divider';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { ArticleBody } from './ArticleBody';
import { ArticleTitle } from './ArticleTitle';
import { BlockView } from './blocks/BlockView';
import { PortList } from './blocks/PortList';
import { ReferenceHeader } from './ReferenceHeader';

export function SheetScreen({ route }: ReferenceScreenProps<'Sheet'>) {
  const { sheetId, pinnedPortId, matchedTerms } = route.params;
  const { title, summary, blocks } = getSheet(sheetId);
  const pinnedPort = portFacts.find(({ id }) => id === pinnedPortId);
  const excerpt = matchedTerms && findExcerpt(blocks, matchedTerms);
  const searchMatch = pinnedPort ? (
    <PortList facts={[pinnedPort]} />
  ) : (
    excerpt && <BlockView block={excerpt} />
  );
  return (
    <Screen header={<ReferenceHeader />}>
      <ArticleTitle title={title} caption={summary} />
      {searchMatch && (
        <>
          <SectionHeader title="Matches your search" />
          {searchMatch}
          <Divider />
        </>
      )}
      <ArticleBody blocks={blocks} />
    </Screen>
  );
}
