import { useCallback, useMemo, useState } from 'react';
import { getDueQuestions } from '../../../domain/flashcards/schedule';
import { EMPTY_SCOPE } from '../../../domain/history/session';
import { filterByDifficulty, filterByScope } from '../../../domain/study/scope';
import { toggleNode, type ScopeNode } from '../../../domain/study/scopeTree';
import { useStudyFlow } from '../../../flows/useStudyFlow';
import { useFocusedHistory } from '../../../state/hooks';
import {
  selectAccuracy,
  selectAvailableQuestions,
  selectCardStates,
} from '../../../state/selectors';
import { Screen } from '../../../ui/Screen';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { useLayout } from '../../../ui/useLayout';
import { PickerFooter } from './PickerFooter';
import { ScopeList } from './ScopeList';
import { StudyHeader } from './StudyHeader';

export function StudyPickerScreen() {
  const { sessions, nowMs } = useFocusedHistory();
  const { startSession } = useStudyFlow();
  const { isLandscapePhone } = useLayout();
  const [mode, setMode] = useState<'guided' | 'flashcards'>('guided');
  const [isHardOnly, setIsHardOnly] = useState(false);
  const [topics, setTopics] = useState<string[]>([]);
  const toggleChecked = useCallback(
    (node: ScopeNode) => setTopics((selected) => toggleNode(node, selected)),
    [],
  );

  const questions = useMemo(
    () => filterByDifficulty(selectAvailableQuestions(sessions), isHardOnly),
    [sessions, isHardOnly],
  );
  const scope = { ...EMPTY_SCOPE, topics };
  const scopedQuestions = filterByScope(questions, scope);
  const dueCount = getDueQuestions(scopedQuestions, selectCardStates(sessions), nowMs).length;
  const modeControl = (
    <SegmentedControl
      label="Mode"
      segments={[
        { value: 'guided', label: 'Guided' },
        {
          value: 'flashcards',
          label: dueCount > 0 ? `Flashcards · ${dueCount} due` : 'Flashcards',
        },
      ]}
      value={mode}
      onChange={setMode}
    />
  );

  return (
    <Screen
      layout="list"
      header={
        <>
          <StudyHeader />
          {!isLandscapePhone && modeControl}
        </>
      }
      hasTallFooter
      footer={
        <>
          {isLandscapePhone && modeControl}
          <PickerFooter
            itemNoun={mode === 'guided' ? 'question' : 'card'}
            availableCount={scopedQuestions.length}
            isHardOnly={isHardOnly}
            onChangeHardOnly={setIsHardOnly}
            onStart={(questionCount) => startSession({ mode, scope, isHardOnly, questionCount })}
          />
        </>
      }
    >
      <ScopeList
        questions={questions}
        accuracy={selectAccuracy(sessions)}
        selectedTopics={topics}
        onToggleChecked={toggleChecked}
      />
    </Screen>
  );
}
