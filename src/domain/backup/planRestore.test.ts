import fc from 'fast-check';
import { buildBackup, buildSmallHistory } from '../../../testing/builders/backup';
import { upsertElements } from '../collections/arrays';
import { isUnfinished, type Session } from '../history/session';
import { DEFAULT_SETTINGS } from '../settings/settings';
import { toTimestamp } from '../time/timestamp';
import { hasChanges, hasExamConflict, planRestore } from './planRestore';

const HISTORY = buildSmallHistory();
const [GUIDED, EXAM, FLASHCARDS] = HISTORY.sessions;

function buildVersion(session: Session, status: Session['status'], updatedMs: number): Session {
  const submittedAt = status === 'submitted' || status === 'expired' ? session.submittedAt : null;
  return { ...session, status, submittedAt, updatedAt: toTimestamp(updatedMs) };
}

function mergeSessions(local: Session[], incoming: Session[]): Session[] {
  const plan = planRestore(buildBackup({ sessions: local }), buildBackup({ sessions: incoming }));
  return upsertElements(local, plan.sessions, ({ id }) => id);
}

test.each([
  [
    'a submitted session takes precedence over a later open one',
    buildVersion(GUIDED, 'submitted', 1),
    buildVersion(GUIDED, 'active', 2),
  ],
  [
    'a submitted session takes precedence over a later abandoned one',
    buildVersion(GUIDED, 'submitted', 1),
    buildVersion(GUIDED, 'abandoned', 2),
  ],
  [
    'later work on a study session takes precedence over its abandoned copy',
    buildVersion(GUIDED, 'active', 2),
    buildVersion(GUIDED, 'abandoned', 1),
  ],
  [
    'a study session with more responses takes precedence over a copy that was abandoned later',
    buildVersion(GUIDED, 'active', 1),
    buildVersion(
      { ...GUIDED, items: [GUIDED.items[0], { ...GUIDED.items[1], response: null }] },
      'abandoned',
      2,
    ),
  ],
  [
    'an expired exam takes precedence over a later paused one',
    buildVersion(EXAM, 'expired', 1),
    buildVersion(EXAM, 'paused', 2),
  ],
  [
    'a discarded exam takes precedence over a later paused one',
    buildVersion(EXAM, 'abandoned', 1),
    buildVersion(EXAM, 'paused', 2),
  ],
  [
    'a discarded result takes precedence over the earlier result',
    { ...EXAM, status: 'abandoned' },
    buildVersion(EXAM, 'submitted', 1),
  ],
  [
    'the later of two paused copies wins',
    buildVersion(EXAM, 'paused', 2),
    buildVersion(EXAM, 'paused', 1),
  ],
])('%s, on whichever side it is', (_, expected, other) => {
  expect(mergeSessions([other], [expected])).toEqual([expected]);
  expect(mergeSessions([expected], [other])).toEqual([expected]);
});

test('of two open study sessions, the older is abandoned with its answers', () => {
  const merged = mergeSessions(
    [buildVersion(FLASHCARDS, 'active', 1)],
    [buildVersion(GUIDED, 'active', 1)],
  );

  expect(merged).toMatchObject([
    { status: 'active' },
    { status: 'abandoned', items: GUIDED.items },
  ]);
});

test('of two open labs, the older is abandoned, and an open study session stays', () => {
  const [olderLab, newerLab] = [EXAM, FLASHCARDS].map((session) =>
    buildVersion({ ...session, mode: 'lab' }, 'active', 1),
  );
  const merged = mergeSessions([buildVersion(GUIDED, 'active', 1), olderLab], [newerLab]);

  expect(merged.map(({ status }) => status)).toEqual(['active', 'abandoned', 'active']);
});

test('two copies of one unfinished exam are no conflict, but two exams are', () => {
  const local = buildBackup({ sessions: [buildVersion(EXAM, 'paused', 1)] });
  const laterCopy = buildVersion(EXAM, 'paused', 2);

  expect(hasExamConflict(local, buildBackup({ sessions: [laterCopy] }))).toBe(false);
  expect(hasExamConflict(local, buildBackup({ sessions: [{ ...laterCopy, id: 'other' }] }))).toBe(
    true,
  );
});

test('a drill attempt is added once, even if the file repeats it', () => {
  const [first, second] = HISTORY.drillAttempts;
  const plan = planRestore(
    buildBackup({ drillAttempts: [first] }),
    buildBackup({ drillAttempts: [first, second, second] }),
  );

  expect(plan.drillAttempts).toEqual([second]);
});

test('an older backup does not bring back a removed bookmark', () => {
  const removed = { questionId: 'q', isBookmarked: false, updatedAt: toTimestamp(2) };
  const added = { questionId: 'q', isBookmarked: true, updatedAt: toTimestamp(1) };

  expect(
    hasChanges(
      planRestore(buildBackup({ bookmarks: [removed] }), buildBackup({ bookmarks: [added] })),
    ),
  ).toBe(false);
});

test('the earliest reveal of a key wins', () => {
  const [earlier, later] = [1, 2].map((epochMs) =>
    buildBackup({ keyReveals: [{ questionId: 'q', revealedAt: toTimestamp(epochMs) }] }),
  );

  expect(planRestore(later, earlier).keyReveals).toEqual(earlier.history.keyReveals);
  expect(planRestore(earlier, later).keyReveals).toEqual([]);
});

test('the settings that were changed later win', () => {
  const [earlier, later] = [1, 2].map((epochMs) =>
    buildBackup({ settings: { ...DEFAULT_SETTINGS, updatedAt: toTimestamp(epochMs) } }),
  );

  expect(planRestore(earlier, later).settings).toBe(later.settings);
  expect(planRestore(later, earlier).settings).toBeUndefined();
});

describe('for any two lists of study sessions', () => {
  const sessionsArbitrary = fc.uniqueArray(
    fc
      .tuple(fc.nat(3), fc.constantFrom('active', 'submitted', 'abandoned'), fc.nat(3))
      .map(([index, status, updatedMs]) =>
        buildVersion(
          { ...GUIDED, id: String(index), startedAt: toTimestamp(index % 3) },
          status,
          updatedMs,
        ),
      ),
    { selector: ({ id }) => id },
  );

  test('restoring twice equals restoring once', () => {
    fc.assert(
      fc.property(sessionsArbitrary, sessionsArbitrary, (local, incoming) => {
        const merged = mergeSessions(local, incoming);
        expect(mergeSessions(merged, incoming)).toEqual(merged);
      }),
    );
  });

  test('at most one stays open', () => {
    fc.assert(
      fc.property(sessionsArbitrary, sessionsArbitrary, (local, incoming) => {
        expect(mergeSessions(local, incoming).filter(isUnfinished).length).toBeLessThan(2);
      }),
    );
  });
});
