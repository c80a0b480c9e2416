export const DEFAULT_SETTINGS = {
  cycleSeconds: 120,
  metronomeBpm: 110,
  soundOn: true,
  use24h: true,
  disclaimerAcceptedAt: null,
  colorScheme: 'system',
  metronomeOn: false,
  epinephrineDrugId: null,
};

/** Returns the config of a fresh install: default settings and one blank layout. */
export function createDefaultConfig(layoutId) {
  return {
    settings: DEFAULT_SETTINGS,
    layouts: [{ id: layoutId, name: 'My layout', columns: 2, buttonIds: [], isActive: true }],
    buttons: [],
    drugs: [],
  };
}

export function getActiveLayout(config) {
  return config.layouts.find((layout) => layout.isActive);
}

/** Returns the buttons of `layout` in display order. */
export function getLayoutButtons(config, layout) {
  const buttonsById = new Map(config.buttons.map((button) => [button.id, button]));
  return layout.buttonIds.map((buttonId) => buttonsById.get(buttonId));
}
