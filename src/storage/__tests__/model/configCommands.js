import * as fc from 'fast-check';

import { selectItem } from '../../../../dev/testing/selectItem';
import { projectConfig } from './createModel';
import { defineCommand, repeatArbitrary, userText } from './defineCommand';

// Each receives the config store's state, arbitrary text, and one of each kind of existing item.
const CONFIG_ACTIONS = {
  updateSettings: ({ config }) => config.updateSettings({ use24h: !config.settings.use24h }),
  addLayout: ({ config, text }) => config.addLayout(text),
  duplicateLayout: ({ config, layout, text }) => config.duplicateLayout(layout.id, text),
  renameLayout: ({ config, layout, text }) => config.renameLayout(layout.id, text),
  setLayoutColumns: ({ config, layout }) => config.setLayoutColumns(layout.id, 4),
  activateLayout: ({ config, layout }) => config.activateLayout(layout.id),
  deleteLayout: ({ config, layout }) => config.deleteLayout(layout.id),
  addButtons: ({ config, layout, drug, text }) =>
    config.addButtons(layout.id, [
      { label: text },
      {
        label: 'Shortcut',
        category: 'medication',
        drugId: drug?.id ?? null,
        dosePreset: { amount: 50, unit: 'mcg', route: null },
      },
    ]),
  updateButton: ({ config, button, text }) =>
    button && config.updateButton(button.id, { label: text }),
  moveButton: ({ config, button }) => button && config.moveButton(button.id, 0),
  removeButton: ({ config, button }) => button && config.removeButton(button.id),
  addDrug: ({ config, text }) =>
    config.addDrug({ name: text, defaultUnit: 'mg', defaultRateUnit: null }),
  updateDrug: ({ config, drug, text }) =>
    drug && config.updateDrug(drug.id, { ...drug, name: text }),
  deleteDrug: ({ config, drug }) => drug && config.deleteDrug(drug.id),
};

const configStep = fc.tuple(fc.constantFrom(...Object.keys(CONFIG_ACTIONS)), fc.nat(), userText);

const editConfig = defineCommand(
  'editConfig',
  [fc.array(configStep, { minLength: 1, maxLength: 5 })],
  ({ model, app }, steps) => {
    for (const [actionName, selector, text] of steps) {
      const { config } = app;
      CONFIG_ACTIONS[actionName]({
        config,
        text,
        layout: selectItem(config.layouts, selector),
        button: selectItem(config.buttons, selector),
        drug: selectItem(config.drugs, selector),
      });
      model.setState({ config: projectConfig(app.config) });
    }
  },
);

export const CONFIG_COMMANDS = [
  ...repeatArbitrary(3, editConfig),

  defineCommand('deleteAllData', [], ({ model, app }) => {
    app.lifecycle.deleteAllData();
    model.setState({ calls: {}, config: projectConfig(app.config) });
  }),
];
