const { getControl, PANEL_VIEWPORT, tapControl } = require('./app');
const { DOUBLE_TAP_INTERVAL_MS, tapWatchControl } = require('./watch');

/**
 * Opens a fresh install beside the dev panel and picks `buttons` and `drugs` from the common
 * lists. Returns the steps of a shift that runs from 07:00 on January 8 to 07:00 on January 9.
 */
async function startShift(page, { buttons, drugs = [] }) {
  const phone = page.getByTestId('phone');

  async function setClock(clockTime) {
    const day = clockTime < '07:00' ? '09' : '08';
    await page.clock.setSystemTime(new Date(`2027-01-${day}T${clockTime}:00-06:00`));
  }

  /** Taps each of `names` on the phone, too slowly to count as a double tap. */
  async function tapButtons(...names) {
    for (const name of names) {
      await tapControl(phone, name);
      await page.clock.runFor(DOUBLE_TAP_INTERVAL_MS);
    }
  }

  async function tapWatchButtons(...names) {
    for (const name of names) await tapWatchControl(page.getByTestId('watch'), name);
  }

  async function pickCommonItems(itemType, names) {
    await tapButtons(new RegExp(`^Add your ${itemType}`), `Pick from common ${itemType}`);
    for (const name of names) await tapControl(phone, new RegExp(`^${name}`), 'checkbox');
    await tapButtons(/^Add \d/, 'Back');
  }

  await page.setViewportSize(PANEL_VIEWPORT);
  await page.clock.install();
  await setClock('07:00');
  await page.goto('/');
  await tapButtons('I understand');
  await pickCommonItems('buttons', buttons);
  if (drugs.length > 0) await pickCommonItems('medications', drugs);

  return {
    phone,
    setClock,
    tapButtons,
    tapWatchButtons,
    fillInput: (name, text) => getControl(phone, name, 'textbox').fill(text),
    selectOption: (name) => tapControl(phone, name, 'radio'),
    selectTab: (name) => tapControl(phone, new RegExp(`^${name}`), 'tab'),
    toggleSwitch: (name) => tapControl(page, name, 'switch'),
  };
}

/** Includes a wrong drug, a double tap, a failed write and a restart. Ends in Call Review. */
async function logSceneTrauma(page) {
  const shift = await startShift(page, {
    buttons: ['Intubation', 'Blood started', 'Tourniquet'],
    drugs: ['Ketamine', 'Propofol', 'Rocuronium', 'Tranexamic acid'],
  });
  const { phone, setClock, tapButtons, fillInput, selectTab, toggleSwitch } = shift;

  await setClock('14:02');
  await tapButtons(/^Start call/, 'Tourniquet', /^Tourniquet just now/);
  await fillInput('Time', '1348');
  await tapButtons('Save', 'Put time in note', 'Save');

  await setClock('14:06');
  await selectTab('Meds');
  await tapButtons('Log medication', /^Ketamine/, ...'150', /^Log Ketamine/);
  await tapButtons('Log medication', /^Propofol/, ...'100', /^Log Propofol/);
  await page.clock.fastForward('00:10');
  await tapButtons(/^Last: Propofol/, /change medication/, /^Rocuronium/, /^Save Rocuronium/);

  await setClock('14:08');
  await selectTab('Events');
  await getControl(phone, 'Intubation').dblclick();

  await setClock('14:11');
  await toggleSwitch('Writes fail');
  await tapButtons('Blood started');
  await setClock('14:13');
  await toggleSwitch('Writes fail');
  await tapButtons('Retry');

  await setClock('14:40');
  await page.reload();
  await tapButtons('End call', 'End call');
  return shift;
}

/** Includes a titration logged late and a call left running for hours. Ends in Call Review. */
async function logOvernightTransfer(page) {
  const shift = await startShift(page, {
    buttons: ['Transfer of care'],
    drugs: ['Norepinephrine', 'Propofol'],
  });
  const { setClock, tapButtons, fillInput, selectOption, selectTab, toggleSwitch } = shift;

  async function logInheritedInfusion(drugName, rate) {
    await tapButtons('Log medication', new RegExp(`^${drugName}`));
    await selectOption('Start infusion');
    await tapButtons(...rate, /time and note/);
    await toggleSwitch('Already running');
    await tapButtons(new RegExp(`^Log ${drugName}`));
  }

  await setClock('22:40');
  await tapButtons(/^Start call/);
  await selectTab('Meds');
  await logInheritedInfusion('Norepinephrine', '8');
  await setClock('22:42');
  await logInheritedInfusion('Propofol', '30');

  await setClock('00:03');
  await tapButtons('Titrate Norepinephrine', ...'12', /time and note/);
  await fillInput('Time', '2358');
  await tapButtons(/^Log Norepinephrine/);

  await setClock('00:50');
  await tapButtons('Stop Propofol', 'Titrate Norepinephrine', ...'10', /^Log Norepinephrine/);

  await setClock('01:40');
  await selectTab('Events');
  await tapButtons('Transfer of care');

  await setClock('06:30');
  await tapButtons('End call', 'End call', 'More actions', 'Edit call times');
  await fillInput('End', '1:45 am');
  await tapButtons('Save');
  return shift;
}

/** The watch is unreachable from the second shock through the re-arrest. Ends in Call Review. */
async function logArrest(page) {
  const shift = await startShift(page, { buttons: ['IO access'], drugs: ['Epinephrine'] });
  const { setClock, tapButtons, tapWatchButtons, selectOption, toggleSwitch } = shift;

  await tapButtons('Settings', /^Layouts & Buttons/, /^My layout/, 'Add button');
  await selectOption('Medication shortcut');
  await tapButtons(/^Medication/, /^Epinephrine/, /^One-tap dose/, '1', 'Use 1 mg', 'Save');
  await page.reload();

  await setClock('02:30');
  await tapButtons(/^Cardiac arrest/, 'Rhythm', /^VF/, 'Shock');
  await selectOption('200 J');
  await setClock('02:31');
  await tapButtons('Epinephrine', '1', /^Log Epinephrine/);

  await toggleSwitch('Phone unreachable');
  await setClock('02:35');
  await tapWatchButtons('Shock', /^Epinephrine/);
  await setClock('02:37');
  await tapWatchButtons('Pulse check', 'ROSC');
  await setClock('02:45');
  await tapWatchButtons('Resume CPR', 'PEA', /^Epinephrine/);
  await toggleSwitch('Phone unreachable');

  await setClock('02:48');
  await tapButtons('ROSC', 'End call', 'End call');
  return shift;
}

module.exports = { logArrest, logOvernightTransfer, logSceneTrauma, startShift };
