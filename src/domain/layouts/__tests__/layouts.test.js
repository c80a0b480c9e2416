import { createFakeIdGenerator } from '../../../../dev/fakes/generateId';
import { getLayoutButtons } from '../../config';
import { updateButton } from '../buttons';
import {
  activateLayout,
  addLayout,
  deleteLayout,
  duplicateLayout,
  findLayout,
  renameLayout,
  setLayoutColumns,
} from '../layouts';
import { createLabels, createTestConfig } from './createTestConfig';

function createConfigAtLayoutLimit() {
  return createLabels(18).reduce(
    (config, name) => addLayout(config, { id: name, name }).value,
    createTestConfig(),
  );
}

function duplicateAsCopy(config, layoutId = 'main') {
  return duplicateLayout(config, layoutId, { name: 'Copy', generateId: createFakeIdGenerator() });
}

describe('addLayout', () => {
  test('appends a blank, inactive layout with the trimmed name', () => {
    const config = addLayout(createTestConfig(), { id: 'new', name: '  Scene  flight ' }).value;

    expect(config.layouts.at(-1)).toEqual({
      id: 'new',
      name: 'Scene flight',
      columns: 2,
      buttonIds: [],
      isActive: false,
    });
  });

  test.each([
    ['   ', 'textBlank'],
    ['x'.repeat(31), 'textTooLong'],
    [' TRANSFER ', 'layoutNameTaken'],
  ])('rejects the name %p with %s', (name, expectedCode) => {
    expect(addLayout(createTestConfig(), { id: 'new', name }).error.code).toBe(expectedCode);
  });

  test('rejects the 21st layout', () => {
    const result = addLayout(createConfigAtLayoutLimit(), { id: 'new', name: 'New' });

    expect(result.error).toEqual({ code: 'layoutLimitReached', maxCount: 20 });
  });
});

describe('duplicateLayout', () => {
  test('copies the columns into an inactive layout', () => {
    const source = setLayoutColumns(createTestConfig(), 'main', 4).value;

    const copy = duplicateAsCopy(source).value.layouts.at(-1);

    expect(copy).toMatchObject({ name: 'Copy', columns: 4, isActive: false });
  });

  test('copies the buttons in order', () => {
    const config = duplicateAsCopy(createTestConfig(['A', 'B'])).value;

    const buttons = getLayoutButtons(config, config.layouts.at(-1));

    expect(buttons.map((button) => button.label)).toEqual(['A', 'B']);
  });

  test('renaming a copied button leaves the source button unchanged', () => {
    const duplicated = duplicateAsCopy(createTestConfig(['A'])).value;
    const [copiedButtonId] = duplicated.layouts.at(-1).buttonIds;

    const config = updateButton(duplicated, copiedButtonId, { label: 'Renamed' }).value;

    expect(config.buttons.map((button) => button.label)).toEqual(['A', 'Renamed']);
  });

  test('rejects the 21st layout', () => {
    expect(duplicateAsCopy(createConfigAtLayoutLimit()).error.code).toBe('layoutLimitReached');
  });
});

describe('renameLayout', () => {
  test('accepts a change of case in the same name', () => {
    const config = renameLayout(createTestConfig(), 'transfer', 'TRANSFER').value;

    expect(findLayout(config, 'transfer').name).toBe('TRANSFER');
  });

  test('rejects the name of another layout', () => {
    const result = renameLayout(createTestConfig(), 'main', 'transfer');

    expect(result.error).toMatchObject({ code: 'layoutNameTaken', name: 'Transfer' });
  });
});

describe('setLayoutColumns', () => {
  test.each([2, 3, 4])('accepts %p', (columns) => {
    const config = setLayoutColumns(createTestConfig(), 'main', columns).value;

    expect(findLayout(config, 'main').columns).toBe(columns);
  });

  test.each([1, 5, 2.5, NaN])('rejects %p', (columns) => {
    const result = setLayoutColumns(createTestConfig(), 'main', columns);

    expect(result.error).toEqual({ code: 'columnsOutOfRange', min: 2, max: 4 });
  });
});

test('activateLayout deactivates the previous layout', () => {
  const config = activateLayout(createTestConfig(), 'transfer').value;

  expect(config.layouts.map((layout) => layout.isActive)).toEqual([false, true]);
});

describe('deleteLayout', () => {
  test('removes the layout and only its own buttons', () => {
    const expectedConfig = createTestConfig(['A', 'B']);
    const config = duplicateAsCopy(expectedConfig).value;

    expect(deleteLayout(config, config.layouts.at(-1).id).value).toEqual(expectedConfig);
  });

  test('rejects the active layout', () => {
    expect(deleteLayout(createTestConfig(), 'main').error.code).toBe('layoutIsActive');
  });
});

test.each([
  ['activateLayout', (config) => activateLayout(config, 'unknown')],
  ['deleteLayout', (config) => deleteLayout(config, 'unknown')],
  ['duplicateLayout', (config) => duplicateAsCopy(config, 'unknown')],
  ['renameLayout', (config) => renameLayout(config, 'unknown', 'Name')],
  ['setLayoutColumns', (config) => setLayoutColumns(config, 'unknown', 3)],
])('%s rejects an unknown layoutId', (_, applyChange) => {
  expect(applyChange(createTestConfig()).error.code).toBe('layoutNotFound');
});
