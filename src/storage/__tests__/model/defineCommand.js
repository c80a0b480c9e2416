import * as fc from 'fast-check';

/**
 * Returns an arbitrary of fast-check commands. `run({ model, system, app }, ...args)` receives one
 * argument from each of argArbitraries. `system` is `{ app, openCallId }`.
 */
export function defineCommand(name, argArbitraries, run) {
  return fc.tuple(...argArbitraries).map((args) => ({
    check: () => true,
    run: async (model, system) => run({ model, system, app: system.app }, ...args),
    toString: () => `${name}(${args.map((arg) => JSON.stringify(arg)).join(', ')})`,
  }));
}

/** Returns `arbitrary` `weight` times, since fc.commands draws uniformly from its list. */
export function repeatArbitrary(weight, arbitrary) {
  return Array(weight).fill(arbitrary);
}

export const userText = fc.oneof(fc.lorem({ maxCount: 2 }), fc.string({ unit: 'binary' }));
