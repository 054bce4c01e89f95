/** File contents by absolute path or content: URI. */
export const files = new Map<string, Buffer>();

// react-native-fs strips the file: scheme and does not percent-decode.
const normalizePath = (path: string) => path.replace('file://', '');

function getContent(path: string) {
  const content = files.get(normalizePath(path));
  if (!content) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
  return content;
}

/** The part of react-native-fs that the file adapter calls. */
export const fakeFileSystem = {
  CachesDirectoryPath: '/cache',
  mkdir: async () => {},
  stat: async (path: string) => ({size: getContent(path).length}),
  readFile: async (path: string, encoding: BufferEncoding) => getContent(path).toString(encoding),
  async writeFile(path: string, content: string, encoding: BufferEncoding) {
    files.set(path, Buffer.from(content, encoding));
  },
  async appendFile(path: string, content: string, encoding: BufferEncoding) {
    files.set(path, Buffer.concat([getContent(path), Buffer.from(content, encoding)]));
  },
  async copyFile(sourcePath: string, targetPath: string) {
    files.set(targetPath, getContent(sourcePath));
  },
  async unlink(path: string) {
    for (const filePath of files.keys()) {
      if (`${filePath}/`.startsWith(`${normalizePath(path)}/`)) {
        files.delete(filePath);
      }
    }
  },
};
