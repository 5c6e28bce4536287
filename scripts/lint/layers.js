const REACT = {
  regex: '^(react|expo|@expo|@react-|@tanstack/react|@shopify/|@wuba/)',
  message: 'This layer runs in plain Node, without React or Expo.',
};
const SQL = {
  regex: '^(drizzle-orm|expo-sqlite|node:sqlite)',
  message: 'SQL belongs in src/db and src/journal.',
};
const ADAPTERS = {
  regex: '^(@|[./]+)/platform(/|$)',
  allowTypeImports: true,
  message: 'This layer knows the platform only by its types. Pass the adapter in.',
};
const RAW_TEXT = {
  regex: '^react-native$',
  importNames: ['Text', 'TextInput'],
  message: 'Use the text and field components of src/ui.',
};

/** Each folder of src, with the folders that it may import and the imports that it may not have. */
const LAYERS = {
  domain: { uses: [], bans: [REACT, SQL] },
  art: { uses: ['domain'], bans: [REACT, SQL] },
  i18n: { uses: ['domain', 'platform'], bans: [SQL, RAW_TEXT] },
  db: { uses: ['domain', 'platform'], bans: [REACT, ADAPTERS] },
  journal: { uses: ['db', 'domain', 'art', 'i18n', 'platform'], bans: [REACT, ADAPTERS] },
  platform: { uses: ['db', 'domain', 'art', 'i18n'], bans: [RAW_TEXT] },
  ui: { uses: ['domain', 'art', 'i18n', 'platform'], bans: [SQL] },
  features: {
    uses: ['journal', 'domain', 'art', 'i18n', 'platform', 'ui'],
    bans: [SQL, RAW_TEXT],
  },
  app: {
    uses: ['features', 'journal', 'db', 'domain', 'art', 'i18n', 'platform', 'ui'],
    bans: [RAW_TEXT],
  },
};

exports.layerRules = (root) =>
  Object.entries(LAYERS).map(([layer, { uses, bans }]) => {
    const allowed = [layer, ...uses];
    const zone = {
      target: `src/${layer}`,
      from: 'src',
      except: allowed,
      message: `src/${layer} may import only ${allowed.join(', ')}.`,
    };
    return {
      files: [`src/${layer}/**/*.{ts,tsx}`],
      rules: {
        'import/no-restricted-paths': ['error', { basePath: root, zones: [zone] }],
        '@typescript-eslint/no-restricted-imports': ['error', { patterns: bans }],
      },
    };
  });
