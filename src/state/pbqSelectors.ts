import { getBestScores } from '../domain/pbq/bestScores';
import { memoizeByReference } from './memoize';

export const selectBestPbqScores = memoizeByReference(getBestScores);
