/** The stopwatch with a pulse line: white strokes with round caps and joins on the accent color. */
export const LOGO = {
  viewBoxSize: 100,
  cornerRadius: 24,
  strokeWidth: 7,
  paths: [
    'M41 15H59',
    'M50 26A30 30 0 1 1 50 86A30 30 0 1 1 50 26Z',
    'M21 57H36L43 43L54 69L61 57H79',
  ],
};
