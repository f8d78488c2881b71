import { NativeModules } from 'react-native';

/**
 * Registers `module` where both `NativeModules` and `TurboModuleRegistry` find it, so that the
 * library's own JavaScript runs against it. Import a mock before the adapter that uses it.
 *
 * As under the New Architecture, the methods are bound and sit on the prototype. The module's
 * state is reset before each test.
 */
export function installNativeModule<Module extends object>(name, ModuleClass: new () => Module) {
  const module = new ModuleClass();
  const methods = Object.getOwnPropertyNames(ModuleClass.prototype).map(methodName => [
    methodName,
    (...args) => module[methodName](...args),
  ]);
  NativeModules[name] = Object.create(Object.fromEntries(methods));
  beforeEach(() => {
    Object.assign(module, new ModuleClass());
  });
  return module;
}
