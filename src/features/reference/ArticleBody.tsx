import { useDeferredValue, type ReactNode } from 'react';
import type { Block } from '../../domain/content/note';
import { BlockView } from './blocks/BlockView';

type Props = { blocks: readonly Block[]; children?: ReactNode };

/** Mounts in a deferred render, so that a long article does not delay the screen transition. */
export function ArticleBody({ blocks, children }: Props) {
  const isMounted = useDeferredValue(true, false);
  if (!isMounted) return null;
  return (
    <>
      {blocks.map((block, index) => (
        <BlockView key={index} block={block} />
      ))}
      {children}
    </>
  );
}
