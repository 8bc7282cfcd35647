import { PBQ_SIMULATION } from '../../domain/exam/examFormats';
import { Text } from '../../ui/Text';

export function PbqWeightingNote() {
  return (
    <Text variant="caption" color="heroTextSecondary">
      A PBQ is worth {PBQ_SIMULATION.taskPoints} points, with partial credit, and a question 1. This
      weighting is our own.
    </Text>
  );
}
