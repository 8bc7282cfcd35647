import { useSelector } from '@xstate/react';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { describeExamProgress } from '../../../components/describeExamProgress';
import { EXAM_FORMATS } from '../../../domain/exam/examFormats';
import type { ExamActor } from '../../../domain/exam/examMachine';
import { useActions } from '../../../state/hooks';
import { ButtonRow } from '../../../ui/ButtonRow';
import { EmptyState } from '../../../ui/EmptyState';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/Screen';

type Props = { actor: ExamActor; onLeave: () => void; onDiscard: () => void };

export function PausedExam({ actor, onLeave, onDiscard }: Props) {
  const { resumeExam } = useActions();
  const session = useSelector(actor, ({ context }) => context.session);
  return (
    <Screen
      header={<IconButton icon={X} label="Finish later" onPress={onLeave} />}
      footer={
        <ButtonRow
          buttons={[
            { label: 'Discard', variant: 'danger', onPress: onDiscard },
            { label: 'Resume', icon: Play, onPress: resumeExam },
          ]}
        />
      }
    >
      <EmptyState
        icon={Pause}
        title={`${EXAM_FORMATS[session.mode].title} paused`}
        message={describeExamProgress(session)}
      />
    </Screen>
  );
}
