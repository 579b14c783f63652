import type { TurboModuleRegistry } from 'react-native';

type Registry = typeof TurboModuleRegistry;

/** A `jest.mock` replacement for the registry, in which `moduleName` resolves to `nativeModule`. */
export function createRegistry(moduleName: string, nativeModule: object): object {
  const registry = jest.requireActual<Registry>(
    'react-native/Libraries/TurboModule/TurboModuleRegistry',
  );
  return {
    ...registry,
    getEnforcing: (name: string) =>
      name === moduleName ? nativeModule : registry.getEnforcing(name),
  };
}
