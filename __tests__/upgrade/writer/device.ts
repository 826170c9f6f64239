import { randomUUID } from 'node:crypto';
import { build } from 'esbuild';
import { release as r } from './release';
import type { Stage } from './stage';

/** A browser's storage, which is what AsyncStorage writes to outside a phone. */
const entries = new Map<string, string>();
const localStorage = {
  get length() {
    return entries.size;
  },
  key: (index: number) => [...entries.keys()][index],
  getItem: (key: string) => entries.get(key) ?? null,
  setItem: (key: string, value: string) => entries.set(key, value),
};

/** The release's own storing code, bundled with its web twins. */
async function loadApp() {
  const contents = [
    'helpers/device/userStorage',
    'helpers/client/draftKeeper',
    'helpers/client/Outbox',
    'hooks/store/offlineCopy',
    'hooks/store/keptSlice',
  ].map((path) => `export * from './src/${path}';`);
  const { outputFiles } = await build({
    stdin: { contents: contents.join(''), resolveDir: process.cwd() },
    resolveExtensions: ['.web.ts', '.ts', '.js'],
    bundle: true,
    format: 'esm',
    write: false,
  });
  return import(
    `data:text/javascript;base64,${Buffer.from(outputFiles[0]!.contents).toString('base64')}`
  );
}

/** Gives what each of two devices holds. The names are those in the release's hooks and screens. */
export async function writeDevices(stage: Stage) {
  Object.assign(globalThis, { window: { localStorage, location: new URL(stage.demo.url) } });
  const { userStorage, DraftKeeper, Outbox, saveOfflineCopy, keptKey } = await loadApp();
  const { ids, people } = stage;
  const { valley, dana } = people;

  async function finish(client, reads: [string, object][]) {
    const kept = await Promise.all(
      reads.map(async ([path, input]: any) => ({
        key: keptKey(`GET ${path}`, input),
        reply: await client.get(path.replace(':id', input.params?.id)),
      })),
    );
    const thread = await client.get(`/conversations/${ids.conversation}/thread`);
    await saveOfflineCopy({
      session: { account: await client.get('/me'), clockOffset: 0 },
      kept,
      chat: { threads: { [ids.conversation!]: thread.items } },
    });
    const held = Object.fromEntries(entries);
    entries.clear();
    return held;
  }
  const chatReads: [string, object][] = [
    ['/conversations', {}],
    ['/conversations/:id', { params: { id: ids.conversation } }],
  ];

  const facility = userStorage(valley.user.id);
  const base = r.postingFormOf(await valley.get(`/postings/${ids.unlocked}`));
  const id = (ids.deviceDraft = randomUUID());
  const blank = r.blankPostingForm((await valley.get('/me')).facility);
  const keeper = new DraftKeeper({ id, form: blank, base: blank, knownVersions: [] }, false, {
    keep: (draft) => facility.write(`posting-draft/${id}`, draft),
    save: async () => ({ error: { status: 503 } }),
  });
  keeper.change({ ...base, title: 'Typed while offline', rate: '$415' });
  await keeper.saveAndStop();
  await facility.write(`posting-edit/${ids.unlocked}`, {
    base,
    form: { ...base, pacs: 'Half-typed PACS' },
  });
  const application = await valley.get(`/applications/${ids['locum application']}`);
  await facility.write(`offer/${application.id}/first`, {
    ...r.offerFormFor(application, await r.dayFromNow(valley, 0)),
    rate: '$325',
    terms: 'Half-typed terms',
  });
  await facility.write(`claim/${ids.placement}`, {
    lastDayOn: '2026-12-04',
    reason: 'Half-typed reason',
    wantsCredit: true,
  });
  const valleyDevice = await finish(valley, chatReads);

  const radiologist = userStorage(dana.user.id);
  const outbox = new Outbox(radiologist, () => {});
  const conversationId = ids.conversation;
  const { fileRef, name } = await r.upload(dana, undefined, 'Held.pdf');
  await outbox.add({ conversationId, body: 'First held message' });
  await outbox.add({ conversationId, body: 'Second held message', attachment: { fileRef, name } });
  await outbox.add({ conversationId, body: 'Refused message' });
  const { clientId } = outbox.held.at(-1);
  await outbox.receive({ type: 'error', status: 403, clientId, detail: 'A made-up refusal.' });
  await radiologist.write(`typed-message/${conversationId}`, 'Half-typed message');
  await radiologist.write(`application note/${ids.unlocked}`, 'Half-typed note');
  await radiologist.write('feed filters', 'type=locum');
  const danaDevice = await finish(dana, [
    ...chatReads,
    ['/feed', { query: { type: 'locum' } }],
    ['/jobs/:id', { params: { id: ids.unlocked } }],
    ['/saved-jobs', {}],
    ['/applications', {}],
  ]);
  return { valley: valleyDevice, dana: danaDevice };
}
