// A test file that imports this module needs the docblock `@jest-environment ./test/timeZoneEnvironment.js`.
export const TOKYO = "Asia/Tokyo";
export const DENVER = "America/Denver";

export const { setTimeZone } = globalThis;

/** Declares the tests of `defineTests` once for Tokyo and once for Denver. */
export function describeInTimeZones(name, defineTests) {
  describe.each([TOKYO, DENVER])(`${name} in %s`, (timeZone) => {
    beforeEach(() => setTimeZone(timeZone));
    defineTests();
  });
}
