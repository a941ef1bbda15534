const TESTS = String.raw`\.test\.tsx?$|(^|/)test/`;
const MIGRATIONS = '^(apps|packages)/.*/(migrations|reshape)/';

/** What each workspace may import from the rest of the repository. */
const MAY_IMPORT = {
  'packages/domain': [],
  'packages/monitoring': [],
  'packages/protocol': ['domain'],
  'packages/files': ['domain'],
  'packages/browser-map': ['domain'],
  'packages/device': ['domain', 'protocol'],
  'apps/phone': ['domain', 'protocol', 'device', 'files', 'browser-map', 'monitoring'],
  'apps/web': ['domain', 'protocol', 'browser-map', 'monitoring'],
  'apps/server': ['domain', 'protocol', 'files', 'monitoring'],
};

/** The server's layers, from the bottom. Whatever is not named here is a feature. */
const SERVER = '^apps/server/src/';
const PLUMBING = `${SERVER}(db|http|log|mail|services|workers)/`;
const SHARED = String.raw`${SERVER}((access|farms|migrations)/|(feature|parts)\.ts)`;
const ENTRY = String.raw`${SERVER}(config/|(?!(feature|parts)\.ts)[^/]+$)`;

const serverRule = (name, from, to) => ({
  name,
  severity: 'error',
  from,
  to: { path: SERVER, pathNot: to },
});

module.exports = {
  forbidden: [
    ...Object.entries(MAY_IMPORT).map(([workspace, packages]) => ({
      name: `boundary-of-${workspace.split('/')[1]}`,
      severity: 'error',
      from: { path: `^${workspace}/`, pathNot: TESTS },
      to: {
        path: '^(apps|packages|dev|test|bench)/',
        pathNot: [workspace, ...packages.map((name) => `packages/${name}`)].map(
          (dir) => `^${dir}/`,
        ),
      },
    })),
    serverRule('plumbing-imports-only-plumbing', { path: PLUMBING, pathNot: TESTS }, [PLUMBING]),
    serverRule('shared-imports-no-feature', { path: SHARED, pathNot: TESTS }, [PLUMBING, SHARED]),
    // Exports are what the views show, as files, so any feature may read through `view`.
    serverRule('features-stand-apart', { path: `${SERVER}([^/]+)/`, pathNot: [TESTS, ENTRY] }, [
      PLUMBING,
      SHARED,
      `${SERVER}($1|view)/`,
    ]),
    {
      name: 'packages-run-anywhere',
      comment: 'Packages run on phones, in browsers and on the server, without Node or React.',
      severity: 'error',
      from: { path: '^packages/', pathNot: TESTS },
      to: { dependencyTypes: ['core'] },
    },
    {
      name: 'migrations-are-frozen',
      comment: 'A migration must do the same in every release, whatever the rules have become.',
      severity: 'error',
      from: { path: MIGRATIONS, pathNot: [TESTS, String.raw`/migrate\.ts$`] },
      to: {
        path: '^(apps|packages)/[^/]+/src/',
        pathNot: [MIGRATIONS, String.raw`/(db/database|store/sqlite)\.ts$`],
      },
    },
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: String.raw`^(apps|packages)/[^/]+/(dist|\.expo)/` },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
