import { useSelector } from '@xstate/react';
import { useCallback } from 'react';
import type { ExamActor } from '../../../domain/exam/examMachine';

/** Selects fields, not the session: the periodic save replaces the session but keeps these. */
export function useExamItems(actor: ExamActor) {
  return {
    items: useSelector(actor, ({ context }) => context.session.items),
    currentIndex: useSelector(actor, ({ context }) => context.session.currentIndex),
    openItem: useCallback(
      (itemIndex: number) => actor.send({ type: 'EDIT', itemIndex, edit: { type: 'open' } }),
      [actor],
    ),
  };
}
