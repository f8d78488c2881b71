import { NativeModules } from 'react-native';

/** The contents of `.env`, as react-native-config compiles them into the app. */
export const buildConfig: Record<string, string> = {};

NativeModules.RNCConfigModule = { getConfig: () => ({ config: buildConfig }) };
NativeModules.SourceCode = {
  getConstants: () => ({ scriptURL: 'http://192.168.1.20:8081/index.bundle?platform=ios' }),
};

afterEach(() => {
  delete buildConfig.ROUTING_SERVER_URL;
});
