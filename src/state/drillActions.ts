import type { DrillResult, EndlessDrillKind } from '../domain/history/drillAttempt';
import type { Random } from '../domain/random/random';
import type { Settings } from '../domain/settings/settings';
import { toTimestamp } from '../domain/time/timestamp';
import { selectDrillAttempts } from './drillSelectors';
import type { StoreContext } from './storeContext';

export type GeneratorInput = {
  settings: Settings;
  attempts: readonly DrillResult[];
  random: Random;
};

export function createDrillActions({ store, services, saveRecords }: StoreContext) {
  const { createUuid, getNowMs, random } = services;
  return {
    recordDrillAttempt(result: DrillResult): void {
      const attempt = { ...result, id: createUuid(), attemptedAt: toTimestamp(getNowMs()) };
      void saveRecords({ drillAttempts: [attempt] });
    },

    /** Reads the store, so it includes an attempt or a setting saved earlier in the same event. */
    getGeneratorInput(kind: EndlessDrillKind): GeneratorInput {
      const { settings, history } = store.getState();
      return {
        settings,
        attempts: selectDrillAttempts(history.drillAttempts, kind),
        random,
      };
    },
  };
}
