/** The index source map that `expo export --no-bytecode` writes, with one section for each module. */
export type SourceMap = { sections: { map: { sources: string[] } }[] };

// In a source map, a leading slash denotes the project root.
const ENTRY_PATH = '/index.ts';
const DEVELOPMENT_DIRECTORIES = ['/dev/', '/test/', '/e2e/', '/bench/'];

/** Returns the paths in `sourceMap` that a release bundle must not contain. */
export function findDevelopmentPaths(sourceMap: SourceMap): string[] {
  const sourcePaths = sourceMap.sections.flatMap((section) => section.map.sources);
  // If the path format changed, no directory would match and every bundle would pass.
  if (!sourcePaths.includes(ENTRY_PATH)) {
    throw new Error(`sourceMap must list the production entry ${ENTRY_PATH}`);
  }
  return sourcePaths.filter((sourcePath) =>
    DEVELOPMENT_DIRECTORIES.some((directory) => sourcePath.startsWith(directory)),
  );
}
