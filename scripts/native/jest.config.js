module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/scripts/native'],
  testMatch: ['**/*.check.js'],
  // Metro already uses every core.
  maxWorkers: 1,
};
