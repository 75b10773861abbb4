import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { snapshotFile } from './snapshotFile';

const mockTextByPath = new Map();

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));

jest.mock('expo-file-system', () => {
  class Entry {
    constructor(parent, name) {
      this.path = `${parent.path}/${name}`;
    }
    get name() {
      return this.path.split('/').at(-1);
    }
  }

  class MockFile extends Entry {
    text() {
      return Promise.resolve(mockTextByPath.get(this.path));
    }
    write(text) {
      mockTextByPath.set(this.path, text);
      return Promise.resolve();
    }
    move(destination) {
      if (mockTextByPath.has(destination.path)) return Promise.reject(new Error('destination exists'));
      mockTextByPath.set(destination.path, mockTextByPath.get(this.path));
      mockTextByPath.delete(this.path);
      return Promise.resolve();
    }
    delete() {
      mockTextByPath.delete(this.path);
    }
  }

  class MockDirectory extends Entry {
    create = jest.fn();
    get exists() {
      return this.list().length > 0;
    }
    list() {
      const filePaths = [...mockTextByPath.keys()].filter((path) => path.startsWith(`${this.path}/`));
      return filePaths.map((path) => new MockFile(this, path.split('/').at(-1)));
    }
    delete() {
      for (const file of this.list()) file.delete();
    }
  }

  return {
    File: MockFile,
    Directory: MockDirectory,
    Paths: { cache: { path: 'cache' }, document: { path: 'document' } },
  };
});

const FILE_ERROR = new Error('File operation failed');

function throwFileError() {
  throw FILE_ERROR;
}

function createFiles(textByName) {
  for (const [name, text] of Object.entries(textByName))
    mockTextByPath.set(`document/snapshot/${name}`, text);
}

afterEach(() => {
  mockTextByPath.clear();
  jest.restoreAllMocks();
});

test('there is no snapshot before the first write', async () => {
  expect(await snapshotFile.readText()).toBeNull();
});

test('an incomplete file is not a snapshot', async () => {
  createFiles({ 'incomplete.tmp': 'partial' });

  expect(await snapshotFile.readText()).toBeNull();
});

test('the numerically highest generation is read', async () => {
  createFiles({ '10.json': 'new', '9.json': 'old' });

  expect(await snapshotFile.readText()).toBe('new');
});

test('a write leaves only the next generation', async () => {
  createFiles({ '8.json': 'older', '9.json': 'old', 'incomplete.tmp': 'partial' });

  await snapshotFile.writeText('new');

  expect([...mockTextByPath]).toEqual([['document/snapshot/10.json', 'new']]);
});

test.each([
  ['write', 'old'],
  ['move', 'old'],
  ['delete', 'new'],
])('a failure of File.%s leaves the %s snapshot readable', async (methodName, expectedText) => {
  createFiles({ '1.json': 'old' });
  jest.spyOn(File.prototype, methodName).mockImplementation(throwFileError);

  await expect(snapshotFile.writeText('new')).rejects.toBe(FILE_ERROR);

  expect(await snapshotFile.readText()).toBe(expectedText);
});

test('iOS writes to the cache, which iCloud does not back up', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await snapshotFile.writeText('new');

  expect([...mockTextByPath.keys()]).toEqual(['cache/snapshot/1.json']);
});

test('deleteFiles removes complete and incomplete files', async () => {
  createFiles({ '1.json': 'old', 'incomplete.tmp': 'partial' });

  await snapshotFile.deleteFiles();

  expect(mockTextByPath.size).toBe(0);
});

test('deleteFiles reports a failure as a rejection', async () => {
  createFiles({ '1.json': 'old' });
  jest.spyOn(Directory.prototype, 'delete').mockImplementation(throwFileError);

  await expect(snapshotFile.deleteFiles()).rejects.toBe(FILE_ERROR);
});
