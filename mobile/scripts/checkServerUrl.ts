import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { getReleaseServerUrl } from '../src/device/ios/serverUrl';

// The file that react-native-config compiles into the app.
const envFile = process.env.ENVFILE || '.env';
const variables: NodeJS.Dict<string> = existsSync(envFile)
  ? { ...parseEnv(readFileSync(envFile, 'utf8')) }
  : {};

try {
  console.log(`Routing server: ${getReleaseServerUrl(variables.ROUTING_SERVER_URL)}`);
} catch (error) {
  // Xcode lists a line with this prefix as the cause of the failed build.
  console.error(`error: ${(error as Error).message}`);
  process.exitCode = 1;
}
