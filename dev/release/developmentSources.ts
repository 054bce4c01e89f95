import path from 'node:path';

const DEVELOPMENT_DIRECTORIES = ['benchmarks', 'dev', 'e2e', 'server', 'test'];

/** The entries of a source map's `sources` that must not be in a release bundle. */
export function findDevelopmentSources(sources: string[], projectRoot: string): string[] {
  return sources.filter(source => {
    const [topDirectory] = path.relative(projectRoot, source).split(path.sep);
    return DEVELOPMENT_DIRECTORIES.includes(topDirectory);
  });
}
