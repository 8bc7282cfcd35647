import { useState } from 'react';
import { formatCount } from '../../../domain/text/format';
import { Button } from '../../../ui/Button';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Stack } from '../../../ui/Stack';
import { Switch } from '../../../ui/Switch';
import { useLayout } from '../../../ui/useLayout';

const COUNT_SEGMENTS = [10, 20, 40].map((value) => ({ value, label: String(value) }));

type Props = {
  itemNoun: 'question' | 'card';
  availableCount: number;
  isHardOnly: boolean;
  onChangeHardOnly: (isHardOnly: boolean) => void;
  onStart: (questionCount: number) => void;
};

export function PickerFooter({
  itemNoun,
  availableCount,
  isHardOnly,
  onChangeHardOnly,
  onStart,
}: Props) {
  const { isLandscapePhone, isNarrow, isTablet } = useLayout();
  const [requestedCount, setRequestedCount] = useState(10);
  const questionCount = Math.min(requestedCount, availableCount);
  const hasTooFewQuestions = questionCount > 0 && questionCount < requestedCount;
  return (
    <>
      <Stack
        gap={isLandscapePhone || isNarrow ? 8 : 16}
        isHorizontal={!isLandscapePhone}
        align={isLandscapePhone ? 'stretch' : 'center'}
      >
        <Stack isFlexible={isTablet}>
          <SegmentedControl
            label="Count"
            segments={COUNT_SEGMENTS}
            value={requestedCount}
            onChange={setRequestedCount}
            isContentSized={!isLandscapePhone && !isTablet}
          />
        </Stack>
        <Stack isFlexible={!isLandscapePhone}>
          <Switch label="Include hard only" value={isHardOnly} onChange={onChangeHardOnly} />
        </Stack>
      </Stack>
      <Button
        label={
          questionCount > 0
            ? `Start ${formatCount(questionCount, itemNoun)}`
            : 'Nothing in this selection'
        }
        caption={hasTooFewQuestions ? 'All that this selection has' : undefined}
        isDisabled={questionCount === 0}
        onPress={() => onStart(questionCount)}
      />
    </>
  );
}
