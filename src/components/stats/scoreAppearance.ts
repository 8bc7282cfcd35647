import { scaleThreshold } from 'd3-scale';
import { PASS_PERCENT } from '../../domain/exam/scoring';
import type { ColorName, Tone } from '../../ui/theme/colors';

type ScoreAppearance = {
  color: ColorName;
  heroColor: ColorName;
  tone: Tone;
  level: 'low' | 'medium' | 'high';
};

export const LOW_SCORE_PERCENT = 60;
export const NOT_ENOUGH_DATA = 'not enough data';

export const getScoreAppearance = scaleThreshold<number, ScoreAppearance>(
  [LOW_SCORE_PERCENT, PASS_PERCENT],
  [
    { level: 'low', color: 'chartLow', heroColor: 'heroDanger', tone: 'danger' },
    { level: 'medium', color: 'chartMedium', heroColor: 'heroWarning', tone: 'warning' },
    { level: 'high', color: 'chartHigh', heroColor: 'heroAccent', tone: 'success' },
  ],
);
