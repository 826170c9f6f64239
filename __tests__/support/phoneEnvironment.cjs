const { testEnvironment } = require('@react-native/jest-preset');

/**
 * A cache's expiry, a retry or a frame may be due when a test file ends. On a phone they end with
 * the process, so here they end with the file. An interval that nobody stops is still reported.
 */
module.exports = class PhoneEnvironment extends require(testEnvironment) {
  #due = new Set();
  #hasEnded = false;

  async setup() {
    await super.setup();
    this.global.setTimeout = (run, milliseconds, ...values) => {
      const timer = setTimeout(() => {
        this.#due.delete(timer);
        run(...values);
      }, milliseconds);
      if (this.#hasEnded) clearTimeout(timer);
      else this.#due.add(timer);
      return timer;
    };
  }

  async teardown() {
    this.#hasEnded = true;
    for (const timer of this.#due) clearTimeout(timer);
    await super.teardown();
  }
};
