import { TurboModuleRegistry } from 'react-native';

import type { IdGenerator } from '..';

it('creates a version 4 UUID from native random bytes in a runtime without crypto', () => {
  Reflect.deleteProperty(globalThis, 'crypto');
  Object.assign(globalThis, { RN$Bridgeless: true });
  const { ids } = jest.requireActual<{ ids: IdGenerator }>('./ids');
  // The bytes 0 to 15.
  const nativeRandom = { getRandomBase64: () => 'AAECAwQFBgcICQoLDA0ODw==' };
  jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValueOnce(nativeRandom);

  expect(ids.createUuid()).toBe('00010203-0405-4607-8809-0a0b0c0d0e0f');
});
