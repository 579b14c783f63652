import { FakeStorage } from '../../test/fakes/FakeStorage';
import { writeValue } from './storedValue';

describe('writeValue', () => {
  it('refuses a value that Android could not read back, and keeps the stored one', async () => {
    const storage = new FakeStorage([['progress', '1']]);
    await expect(writeValue(storage, 'progress', 'x'.repeat(2_000_000))).rejects.toThrow(
      'Key "progress" has 2000002 characters; limit 1900000',
    );
    expect(storage.values.get('progress')).toBe('1');
  });
});
