import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, BackHandler, Dimensions, type AppStateStatus } from 'react-native';
import { App } from '../src/App';
import type { Services } from '../src/services/services';
import { decodeEntries } from '../src/storage/decodeEntries';
import { readEntries } from '../src/storage/readEntries';
import type { RecordChanges } from '../src/storage/repository';
import { DOUBLE_PRESS_WINDOW_MS } from '../src/ui/pressGuard';
import { writeRecords } from './builders/writeRecords';
import { createFakeServices } from './fakes/createFakeServices';

type Element = ReturnType<typeof screen.getByRole>;
type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const LIST_LAYOUT = { x: 0, y: 0, width: 390, height: 700 };

const appStateListeners = new Set<(status: AppStateStatus) => void>();
const backListeners = new Set<BackListener>();
const measuredLists = new WeakSet<Element>();

/** LegendList renders no rows until it has a size. */
function layOutLists() {
  const lists = screen.UNSAFE_root.findAll(
    (node) => node.type === 'RCTScrollView' && node.props.onLayout,
  );
  for (const list of lists.filter((node) => !measuredLists.has(node))) {
    measuredLists.add(list);
    fireEvent(list, 'layout', { nativeEvent: { layout: LIST_LAYOUT } });
  }
}

/** Advances the clock and the timers, and lets promises and renders finish. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await act(async () => layOutLists());
}

export async function pressElement(element: Element) {
  fireEvent.press(element);
  await advanceTime(DOUBLE_PRESS_WINDOW_MS);
}

export function pressRole(role: string, name: string | RegExp) {
  return pressElement(screen.getByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressRole('button', name);
}

/** The second press lands 50 ms later, on the button that is then in the same position. */
export async function pressButtonTwice(firstName: string | RegExp, secondName = firstName) {
  fireEvent.press(screen.getByRole('button', { name: firstName }));
  await advanceTime(50);
  await pressButton(secondName);
}

/** Like Android, calls the newest listener first, and stops at one that returns true. */
export async function pressSystemBack() {
  const event = { type: 'hardwareBackPress', timeStamp: Date.now() };
  await act(async () => [...backListeners].reverse().some((listener) => listener(event)));
}

export async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel))
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function openTab(name: string) {
  return pressRole('tab', name);
}

export async function setAppState(status: AppStateStatus) {
  await act(async () => [...appStateListeners].forEach((listener) => listener(status)));
}

type AppOptions = Partial<Services> & { records?: RecordChanges };

/** Sets up a phone-sized device whose storage already holds `records`. */
export async function prepareServices({ records, ...overrides }: AppOptions) {
  const services = createFakeServices(overrides);
  if (records) await writeRecords(services, records);
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
  return services;
}

/** Renders the whole app on fake services. */
export async function renderApp(options: AppOptions = {}) {
  const services = await prepareServices(options);

  async function launchApp() {
    render(<App services={services} />);
    await advanceTime(0);
  }

  await launchApp();
  return {
    services,

    /** Ends the process without a `background` event, waits, and launches on the same storage. */
    async relaunchApp(closedDurationMs = 0) {
      screen.unmount();
      await jest.advanceTimersByTimeAsync(0);
      jest.setSystemTime(Date.now() + closedDurationMs);
      await launchApp();
    },

    async readStoredHistory() {
      const { entries } = await readEntries(services.storage);
      return decodeEntries(entries).history;
    },
  };
}
