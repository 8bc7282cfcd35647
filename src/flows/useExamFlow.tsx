import Pause from 'lucide-react-native/icons/pause';
import { useState } from 'react';
import { describeExamProgress } from '../components/describeExamProgress';
import { EXAM_FORMATS } from '../domain/exam/examFormats';
import type { ExamMode, ExamSession } from '../domain/history/session';
import { useAppNavigation } from '../routes';
import { useActions } from '../state/hooks';
import { Dialog } from '../ui/Dialog';

/** Starts or resumes an exam. The caller renders `dialog`, which asks about an unfinished one. */
export function useExamFlow(unfinishedExam: ExamSession | undefined) {
  const navigation = useAppNavigation();
  const actions = useActions();
  const [requestedMode, setRequestedMode] = useState<ExamMode | null>(null);
  const closeDialog = () => setRequestedMode(null);

  function resumeExam(): void {
    closeDialog();
    actions.resumeExam();
    navigation.navigate('ExamRunner');
  }

  function replaceExam(mode: ExamMode): void {
    closeDialog();
    if (unfinishedExam) actions.discardExam(unfinishedExam);
    actions.startExam(mode);
    navigation.navigate('ExamRunner');
  }

  const dialog = requestedMode && unfinishedExam && (
    <Dialog
      icon={Pause}
      tone="warning"
      title={`${EXAM_FORMATS[unfinishedExam.mode].title} paused`}
      message={`${describeExamProgress(unfinishedExam)}. Resume it, or discard its answers to start a new ${requestedMode}.`}
      buttons={[
        { label: 'Resume', onPress: resumeExam },
        {
          label: 'Discard and start',
          variant: 'danger',
          onPress: () => replaceExam(requestedMode),
        },
        { label: 'Cancel', variant: 'plain', onPress: closeDialog },
      ]}
      onClose={closeDialog}
    />
  );

  const startExam: (mode: ExamMode) => void = unfinishedExam ? setRequestedMode : replaceExam;
  return { startExam, resumeExam, dialog };
}
