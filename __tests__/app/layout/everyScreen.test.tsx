import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { storeToken } from '@/helpers/device/sessionToken';
import { addresses } from '@/types/addresses';
import { roles } from '@/types/vocabulary';
import { layoutFaults } from '../../support/layout/checkLayout';
import { isTarget } from '../../support/layout/faults';
import { allOf, nameOf, wordsOf, type Shown } from '../../support/layout/hostTree';
import { settle } from '../../support/layout/settle';
import { launchApp, runDemoServer, tapLink } from '../../support/nativeApp';
import { setScene, type Person, type Scene } from './scene';
import { sheetsInSource } from './sheetsInSource';
import { entrances, usualRecords, visits, type Step, type Visit } from './visits';

// One launch serves each person's screens.
jest.mock('@testing-library/react-native', () =>
  jest.requireActual('@testing-library/react-native/pure'),
);
jest.mock('@/helpers/device/presence', () => ({ confirmPresence: async () => true }));
// The demo vouches for no phone app, which would hide the passkey buttons.
jest.mock('@/helpers/device/passkeys', () => ({
  ...jest.requireActual('@/helpers/device/passkeys'),
  supportsPasskeys: () => true,
}));
jest.mock('@/helpers/device/pickFile', () => ({
  pickFile: async () => ({ uri: 'file:///returns.ach', name: 'returns.ach', sizeBytes: 1e9 }),
}));
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: true }) },
}));

const demo = runDemoServer();

let scene: Scene;
beforeAll(async () => {
  scene = await setScene(demo());
});

let running: { person?: Person; isSpoilt: boolean } | undefined;
afterAll(() => running && screen.unmount());

async function launchAs(person?: Person) {
  if (running) screen.unmount();
  await AsyncStorage.clear();
  await storeToken(person ? scene.people[person].token! : null);
  launchApp();
  running = { person, isSpoilt: false };
  await settle();
}

const sheetsShown: string[][] = [];

async function check(name: string) {
  const { layers } = await settle();
  if (layers.length > 1) sheetsShown.push(layers.at(-1)!.within);
  return layoutFaults(name);
}

async function closeSheet({ layers }: Shown) {
  await act(async () => layers.at(-1)!.props.onRequestClose());
  const shown = await settle();
  if (shown.layers.length >= layers.length) throw new Error('A sheet would not close.');
  return shown;
}

async function take(step: Step, shown: Shown) {
  const wanted = Array.isArray(step) ? step[0] : step;
  const targets = allOf(shown.layers.at(-1)!).filter(isTarget);
  const target = targets.find((host) =>
    typeof wanted === 'string' ? nameOf(host) === wanted : wanted.test(nameOf(host)),
  );
  if (!target && shown.layers.length > 1) return take(step, await closeSheet(shown));
  if (!target) throw new Error(`No ${wanted} among: ${targets.map(nameOf).join(' | ')}`);
  await act(async () => {
    if (Array.isArray(step)) fireEvent.changeText(target.element, step[1]);
    else fireEvent.press(target.element);
  });
}

/** Checks what shows, and again after each step. A fault that stays is told once. */
async function walk(name: string, { steps = [] }: Visit) {
  const faults = new Map<string, string>();
  for (const step of [undefined, ...steps]) {
    if (step) await take(step, await settle());
    const state = step ? `${name}, after ${String(step)}` : name;
    for (const fault of await check(state)) if (!faults.has(fault)) faults.set(fault, state);
  }
  return [...faults].map(([fault, state]) => `${state}: ${fault}`);
}

function addressOf(name: string, { id }: Visit) {
  const [before, after] = addresses[name].split(':id');
  if (after === undefined) return before;
  const record = scene.records[id ?? usualRecords[before]];
  if (!record)
    throw new Error(
      `${name} has no record to show. Make one in scene.ts, and name it in visits.ts.`,
    );
  return before + record + after;
}

async function open(name: string, person: Person, visit: Visit) {
  if (running?.person !== person || running.isSpoilt) await launchAs(person);
  await tapLink(addressOf(name, visit));
  const { route, layers } = await settle();
  expect(route).toBe(name);
  expect(wordsOf(layers[0])).not.toMatch(/This did not load|Nothing here(?! yet)/);
}

/** Leaves nothing for the next visit to meet. Where a question stands in the way, it launches anew. */
async function leave() {
  await tapLink(addresses.Account);
  const { route, layers } = await settle();
  running!.isSpoilt = route !== 'Account' || layers.length > 1;
}

for (const [name, visit] of Object.entries(entrances)) {
  test(`${name} lays out cleanly`, async () => {
    await launchAs(visit.as);
    expect(await walk(name, visit)).toEqual([]);
  });
}

// Apart from the app, which must not load before its server has an address.
let screensFor;
jest.isolateModules(() => ({ screensFor } = jest.requireActual('@/screens/navigation/allScreens')));

for (const role of roles) {
  for (const { name } of screensFor(role)) {
    test(`${role} ${name} lays out cleanly`, async () => {
      const faults: string[] = [];
      for (const visit of visits[role][name] ?? [{}]) {
        await open(name, visit.as ?? role, visit);
        running!.isSpoilt = true;
        faults.push(...(await walk([role, name, visit.id ?? visit.as].join(' ').trim(), visit)));
        await leave();
      }
      expect(faults).toEqual([]);
    });
  }
}

test('every address is a screen of some role', () => {
  const names = roles.flatMap((role) => screensFor(role).map(({ name }) => name));
  expect(Object.keys(addresses).filter((name) => !names.includes(name))).toEqual([]);
});

test('the steps in visits.ts opened every sheet', () => {
  const wasShown = (sheet: string) =>
    sheetsShown.some((within) => sheet.split(' > ').every((name) => within.includes(name)));
  expect(sheetsInSource().filter((sheet) => !wasShown(sheet))).toEqual([]);
});
