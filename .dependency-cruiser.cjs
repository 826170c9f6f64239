/** Each server folder imports only those before it. */
const serverOrder = [
  'platform',
  'files',
  'accounts',
  'verification',
  'postings',
  'applications',
  'chat',
  'offers',
  'agreements',
  'timesheets',
  'billing',
  'notifications',
  'workflows',
  'views',
  'capabilities',
  'demo',
  'commands',
];

/** So does each of the pure helpers, which the app and the server share. */
const pureOrder = ['calendar', 'format', 'rules', 'wording'];
const pure = `helpers/(${pureOrder.join('|')})`;

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

const inOrder = (parent, folders) =>
  folders
    .slice(0, -1)
    .map((folder, index) =>
      forbid(
        `${folder}-imports-only-earlier-folders`,
        { path: `^${parent}/${folder}/` },
        { path: `^${parent}/(${folders.slice(index + 1).join('|')})/` },
      ),
    );

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    {
      ...forbid('no-folder-cycles', { path: '^(src|server)/[^/]+$' }, { circular: true }),
      scope: 'folder',
    },
    forbid('resolvable', {}, { couldNotResolve: true }),
    forbid('types-stand-alone', { path: '^src/types' }, { path: '^src/(?!types)' }),
    forbid(
      'helpers-know-no-react',
      { path: '^src/helpers' },
      { path: '^src/(components|hooks|screens)|node_modules/react/' },
    ),
    forbid(
      'rules-are-pure',
      { path: `^src/${pure}` },
      { path: '^src/helpers/(client|device)|node_modules/(expo|react)' },
    ),
    forbid(
      'files-are-read-on-the-device',
      { path: '^src/helpers/tables' },
      { path: '^src/helpers/(client|device)|node_modules/(expo|@?react|axios)' },
    ),
    forbid(
      'table-readers-load-lazily',
      { path: '^(src|App)', pathNot: '^src/helpers/tables' },
      {
        path: '^src/helpers/tables/(?!limits)',
        dependencyTypesNot: ['dynamic-import', 'type-only'],
      },
    ),
    forbid(
      'components-never-reach-the-store',
      { path: '^src/components' },
      { path: '^src/(hooks|screens|helpers/client)|redux' },
    ),
    forbid('hooks-draw-nothing', { path: '^src/hooks' }, { path: '^src/(components|screens)' }),
    forbid(
      'screens-fetch-through-hooks',
      { path: '^src/screens' },
      { path: '^src/hooks/store/|node_modules/axios' },
    ),
    forbid('app-never-imports-server', { path: '^(src|App)' }, { path: '^server' }),
    forbid('server-takes-only-rules', { path: '^server' }, { path: `^src/(?!types|${pure})` }),
    ...inOrder('server', serverOrder),
    ...inOrder('src/helpers', pureOrder),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['main', 'module', 'types'],
    },
  },
};
