import type { ExamMode } from '../history/session';

type ExamFormat = { title: string; questionCount: number; minuteCount: number };

export const EXAM_FORMATS: Record<ExamMode, ExamFormat> = {
  simulation: { title: 'Simulation', questionCount: 90, minuteCount: 90 },
  checkpoint: { title: 'Checkpoint', questionCount: 30, minuteCount: 30 },
};
