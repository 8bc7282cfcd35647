import type { ReactNode } from 'react';
import type { Block } from '../../domain/content/note';
import { Deferred } from '../../ui/Deferred';
import { BlockView } from './blocks/BlockView';

/** About as many blocks as fill a phone's viewport. */
const INITIAL_BLOCK_COUNT = 4;

type Props = { blocks: readonly Block[]; children?: ReactNode };

export function ArticleBody({ blocks, children }: Props) {
  const blockViews = blocks.map((block, index) => <BlockView key={index} block={block} />);
  return (
    <>
      {blockViews.slice(0, INITIAL_BLOCK_COUNT)}
      <Deferred>
        {blockViews.slice(INITIAL_BLOCK_COUNT)}
        {children}
      </Deferred>
    </>
  );
}
