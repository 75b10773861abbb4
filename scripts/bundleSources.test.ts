import { findDevelopmentPaths } from './bundleSources';

const buildSourceMap = (sourcePaths) => ({
  sections: sourcePaths.map((sourcePath) => ({ map: { sources: [sourcePath] } })),
});

test('reports no path for production source', () => {
  const sourceMap = buildSourceMap(['/index.ts', '/src/App.tsx']);

  expect(findDevelopmentPaths(sourceMap)).toEqual([]);
});

test.each(['/dev/fakeBilling.ts', '/test/fixtures/roster.json', '/e2e/run.ts', '/bench/split.ts'])(
  'reports %s',
  (sourcePath) => {
    const sourceMap = buildSourceMap(['/index.ts', sourcePath]);

    expect(findDevelopmentPaths(sourceMap)).toEqual([sourcePath]);
  },
);

test("ignores a dependency's own dev directory", () => {
  const sourceMap = buildSourceMap(['/index.ts', '/node_modules/library/dev/index.js']);

  expect(findDevelopmentPaths(sourceMap)).toEqual([]);
});

test('throws when the production entry is not listed', () => {
  const sourceMap = buildSourceMap(['index.ts', 'dev/fakeBilling.ts']);

  expect(() => findDevelopmentPaths(sourceMap)).toThrow('sourceMap must list the production entry /index.ts');
});
