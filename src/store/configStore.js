import { createStore } from 'zustand/vanilla';

import { DEFAULT_SETTINGS } from '../domain/config';
import { accept } from '../domain/result';
import { createDrugActions } from './drugActions';
import { createLayoutActions } from './layoutActions';

/** Holds the Config: settings, layouts, buttons and drugs. */
export function createConfigStore({ services, repository }) {
  // After Delete all data the user stays in the app, and the disclaimer returns at the next launch.
  let shouldStoreAcceptance = true;

  return createStore((set, get) => {
    /** Applies and saves `change`, a function from Config to Result<Config>. Returns the Result. */
    function applyChange(change) {
      const { settings, layouts, buttons, drugs } = get();
      const config = { settings, layouts, buttons, drugs };
      const result = change(config);
      if (result.error || result.value === config) return result;

      repository.saveConfig(
        shouldStoreAcceptance
          ? result.value
          : mergeSettings(result.value, { disclaimerAcceptedAt: null }),
      );
      set(result.value);
      return result;
    }

    return {
      settings: DEFAULT_SETTINGS,
      layouts: [],
      buttons: [],
      drugs: [],

      ...createLayoutActions({ services, applyChange }),
      ...createDrugActions({ services, applyChange }),

      updateSettings: (changes) => applyChange((config) => accept(mergeSettings(config, changes))),

      /** For launch. Does not save. */
      restore: (config) => set(config),

      /** For Delete all data. Does not save. */
      reset(config) {
        const { disclaimerAcceptedAt } = get().settings;
        shouldStoreAcceptance = disclaimerAcceptedAt === null;
        set(mergeSettings(config, { disclaimerAcceptedAt }));
      },
    };
  });
}

function mergeSettings(config, changes) {
  return { ...config, settings: { ...config.settings, ...changes } };
}
