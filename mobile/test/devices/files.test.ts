import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { files } from '@/devices/native/files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

async function pickDocument() {
  const file = new File(Paths.cache, 'picked.pdf');
  file.create({ overwrite: true });
  file.write(new Uint8Array([1, 2, 3]));
  const asset = { uri: file.uri, name: '简历.pdf', mimeType: 'application/pdf', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  return (await files.pickDocument())!;
}

test('describes a picked document', async () => {
  expect(await pickDocument()).toMatchObject({
    name: '简历.pdf',
    mimeType: 'application/pdf',
    size: 3,
  });
});

test('resolves to null when the picker is cancelled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickImage()).toBeNull();
});

test('gives a persisted file a relative location', async () => {
  const copy = await files.persistFile(await pickDocument(), 'user-id');

  expect(copy.location).toMatch(/^users\/user-id\/files\/[\w-]+\.pdf$/);
});

test('keeps a persisted file after the picked one is purged', async () => {
  const picked = await pickDocument();
  const copy = await files.persistFile(picked, 'user-id');

  await files.deleteFile(picked);

  expect([...(await new File(Paths.document, copy.location).bytes())]).toEqual([1, 2, 3]);
});

test('deletes the files of one user only', async () => {
  const deleted = await files.persistFile(await pickDocument(), 'first-user');
  const kept = await files.persistFile(await pickDocument(), 'second-user');

  await files.deleteUserFiles('first-user');

  expect(new File(Paths.document, deleted.location).exists).toBe(false);
  expect(new File(Paths.document, kept.location).exists).toBe(true);
});

describe('readBlob', () => {
  const blob = new Blob(['content']);

  function stubRequest(event: 'onload' | 'onerror') {
    const request = { open: jest.fn(), send: () => request[event](), response: blob };
    globalThis.XMLHttpRequest = jest.fn(() => request);
    return request;
  }

  test("requests the file's URI as a native Blob", async () => {
    const request = stubRequest('onload');
    const file = await pickDocument();

    expect(await files.readBlob(file)).toBe(blob);
    expect(request.open).toHaveBeenCalledWith('GET', file.location);
    expect(request.responseType).toBe('blob');
  });

  test('rejects if the file cannot be read', async () => {
    stubRequest('onerror');

    await expect(files.readBlob(await pickDocument())).rejects.toThrow('cannot be read');
  });
});
