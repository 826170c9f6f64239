import setUp from './demoTemplate';

/** Jest, unlike the other runners, takes its tear-down from a second file. */
export default async function jestSetUp() {
  globalThis.tearDownDemoTemplate = await setUp();
}
