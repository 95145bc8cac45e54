/** Saving a new document when the server answers ALREADY_EXISTS. */
import { saveDocument } from '../../src/hooks/saveDocument';
import { ApiError } from '../../src/services/ApiError';

function createFailingRequest(code: string) {
  return () => Promise.reject(new ApiError({ code, message: code }));
}

const create = createFailingRequest('ALREADY_EXISTS');

it('updates the record that an earlier attempt created', async () => {
  const update = (baseVersion: number) => Promise.resolve({ baseVersion });

  expect(await saveDocument(null, { create, update })).toEqual({ baseVersion: 1 });
});

it('reports ALREADY_EXISTS when the conflict is with another record', async () => {
  const update = createFailingRequest('NOT_FOUND');

  await expect(saveDocument(null, { create, update })).rejects.toThrow('ALREADY_EXISTS');
});
