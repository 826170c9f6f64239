export default function jestTearDown() {
  globalThis.tearDownDemoTemplate();
}
