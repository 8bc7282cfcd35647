import { screen } from '@testing-library/react-native';
import { measureRenders } from 'reassure';
import { selectAnswer } from '../testing/answers';
import { buildHistory, HISTORY_SIZES } from '../testing/builders/history';
import { TEST_NOW_MS } from '../testing/builders/sessions';
import {
  advanceTime,
  openTab,
  prepareServices,
  pressButton,
  pressRole,
} from '../testing/renderApp';
import { App } from './App';

const HISTORY = buildHistory(HISTORY_SIZES.sample, TEST_NOW_MS);

const baselineCounts = new Map();

/**
 * Launches the app, runs `steps` and counts React's commits. Durations vary too much between runs
 * to gate on, so reassure only records them.
 */
async function countCommits(steps, { writeFile = true } = {}) {
  const services = await prepareServices({ records: HISTORY });
  const scenario = async () => {
    // The Study tab's list mounts in the background, and settles on a timer.
    await advanceTime(0);
    await advanceTime(1000);
    for (const runStep of steps) await runStep();
  };
  const options = { scenario, runs: 1, warmupRuns: 0, writeFile };
  return (await measureRenders(<App services={services} />, options)).meanCount;
}

/** Counts the commits that `interact` adds to those of `openScreen`. */
async function countAddedCommits(openScreen, interact) {
  if (!baselineCounts.has(openScreen))
    baselineCounts.set(openScreen, await countCommits([openScreen], { writeFile: false }));
  return (await countCommits([openScreen, interact])) - baselineCounts.get(openScreen);
}

/** Returns the native elements that `interact` renders again: those that get a new props object. */
async function findRenderedElements(interact) {
  const getElements = () => screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
  const previousProps = new Set(getElements().map(({ props }) => props));
  await interact();
  return getElements().filter(({ props }) => !previousProps.has(props));
}

async function startSimulation() {
  await openTab('Exams');
  await pressButton('Start simulation');
}

async function openList(tabName, buttonName) {
  await openTab(tabName);
  await pressButton(buttonName);
  await advanceTime(1000);
}

async function waitTwentySeconds() {
  for (let second = 0; second < 20; second += 1) await advanceTime(1000);
}

test('exam runner: each timer tick is one commit', async () => {
  expect(await countAddedCommits(startSimulation, waitTwentySeconds)).toBe(20);
});

test('exam runner: ticks and periodic saves render only the timer and its row', async () => {
  let roles;
  await countCommits([
    startSimulation,
    async () => {
      roles = (await findRenderedElements(waitTwentySeconds)).map(({ props }) => props.role);
    },
  ]);
  expect(roles).toEqual([undefined, 'timer']);
});

test('exam runner: selecting an option is one commit', async () => {
  expect(await countAddedCommits(startSimulation, () => selectAnswer({ isCorrect: false }))).toBe(
    1,
  );
});

test('exam runner: Next is one commit', async () => {
  expect(await countAddedCommits(startSimulation, () => pressButton('Next'))).toBe(1);
});

test('study tree: checking a row takes at most 2 commits', async () => {
  const openTree = () => openList('Study', 'Expand Networking Concepts');
  expect(
    await countAddedCommits(openTree, () => pressRole('checkbox', /^1\.1/)),
  ).toBeLessThanOrEqual(2);
});

test('exam review: changing the filter takes at most 4 commits', async () => {
  const openResults = () => openList('Exams', /^Simulation, /);
  expect(
    await countAddedCommits(openResults, () => pressRole('radio', /^Incorrect/)),
  ).toBeLessThanOrEqual(4);
});

test('exam history: opening the list takes at most 8 commits', async () => {
  expect(
    await countAddedCommits(
      () => openTab('Exams'),
      () => openList('Exams', 'History'),
    ),
  ).toBeLessThanOrEqual(8);
});
