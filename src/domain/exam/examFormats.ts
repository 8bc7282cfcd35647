import type { ExamMode } from '../history/session';

type ExamFormat = { title: string; questionCount: number; minuteCount: number };

export const EXAM_FORMATS: Record<ExamMode, ExamFormat> = {
  simulation: { title: 'Simulation', questionCount: 90, minuteCount: 90 },
  checkpoint: { title: 'Checkpoint', questionCount: 30, minuteCount: 30 },
};

/** The simulation with PBQs. The exam body publishes no weighting, so `taskPoints` is our own. */
export const PBQ_SIMULATION = { taskCount: 5, questionCount: 75, taskPoints: 3 };
