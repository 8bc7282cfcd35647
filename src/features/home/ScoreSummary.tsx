import Info from 'lucide-react-native/icons/info';
import { formatPercent } from '../../components/stats/formatPercent';
import { HeroScoreRing } from '../../components/stats/scoreRings';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/Stack';
import { Text, type TextProps } from '../../ui/Text';
import { useLayout } from '../../ui/useLayout';

type Props = {
  percent: number;
  label: string;
  title: string;
  range?: string;
  footnote?: string;
  lastExamPercent?: number;
};

function CaptionText(props: TextProps) {
  return <Text variant="caption" color="heroTextSecondary" {...props} />;
}

function LastExam({ percent }: { percent?: number }) {
  if (percent === undefined) return <CaptionText>No exam taken yet</CaptionText>;
  return (
    <CaptionText>
      Last exam{' '}
      <CaptionText weight="semibold" color="heroText">
        {formatPercent(percent)}
      </CaptionText>
    </CaptionText>
  );
}

/** In a narrow layout, only the title stays beside the ring. */
export function ScoreSummary({ percent, label, title, range, footnote, lastExamPercent }: Props) {
  const { isNarrow } = useLayout();
  const header = (
    <Row gap={4} justify="space-between">
      <CaptionText>{label}</CaptionText>
      <Icon icon={Info} color="heroTextSecondary" size={16} />
    </Row>
  );
  const details = (
    <Stack gap={2}>
      {range !== undefined && <CaptionText>{range}</CaptionText>}
      <LastExam percent={lastExamPercent} />
    </Stack>
  );
  return (
    <Stack gap={isNarrow ? 8 : 12}>
      {isNarrow && header}
      <Row gap={16}>
        <HeroScoreRing percent={percent} />
        <Stack gap={2} isFlexible>
          {!isNarrow && header}
          <Text variant="heading" color="heroText">
            {title}
          </Text>
          {!isNarrow && details}
        </Stack>
      </Row>
      {isNarrow && details}
      {footnote !== undefined && <CaptionText>{footnote}</CaptionText>}
    </Stack>
  );
}
