import { examAcronymEntries } from '../../catalog/examAcronyms';
import { generateAcronymProblem } from '../../domain/drills/acronyms';
import { generateIpv6ShorteningProblem } from '../../domain/drills/ipv6Shortening';
import { generateIpv6TypeProblem } from '../../domain/drills/ipv6Types';
import { generateRouteProblem } from '../../domain/drills/routeSelection';
import { generateSizingProblem } from '../../domain/drills/sizing';
import { drawElement } from '../../domain/random/random';
import { useStoreState } from '../../state/hooks';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { ChoiceRound } from './ChoiceRound';
import { useDrill } from './useDrill';

const IPV6_GENERATORS = [generateIpv6TypeProblem, generateIpv6ShorteningProblem];

const ACRONYM_DIRECTIONS = [
  { value: 'termToMeaning', label: 'Term → meaning' },
  { value: 'meaningToTerm', label: 'Meaning → term' },
  { value: 'mixed', label: 'Mixed' },
] as const;

export function RouteDrill() {
  const { drill, problem } = useDrill('route', ({ random }) => generateRouteProblem(random));
  return <ChoiceRound drill={drill} problem={problem} />;
}

export function SizingDrill() {
  const { drill, problem } = useDrill('sizing', ({ random }) => generateSizingProblem(random));
  return <ChoiceRound drill={drill} problem={problem} />;
}

export function Ipv6Drill() {
  const { drill, problem } = useDrill('ipv6', ({ random }) =>
    drawElement(IPV6_GENERATORS, random)(random),
  );
  return <ChoiceRound drill={drill} problem={problem} />;
}

export function AcronymDrill() {
  const direction = useStoreState(({ settings }) => settings.acronymDirection);
  const { drill, problem } = useDrill('acronym', ({ settings, attempts, random }) =>
    generateAcronymProblem(examAcronymEntries, settings.acronymDirection, attempts, random),
  );
  return (
    <ChoiceRound
      drill={drill}
      problem={problem}
      modeControl={
        <SegmentedControl
          label="Direction"
          segments={ACRONYM_DIRECTIONS}
          value={direction}
          onChange={(value) => drill.changeSetting('acronymDirection', value)}
        />
      }
    />
  );
}
