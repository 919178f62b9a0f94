/** Checks the Gradle script of each native library, after patches/, for faults that stop a build. */
import { existsSync, readFileSync } from 'node:fs';
import { dependencies } from '../../package.json';

const SCRIPT_PATHS = ['android/build.gradle', 'android/build.gradle.kts', 'platforms/android/build.gradle'];

const gradleScripts = Object.keys(dependencies)
  .flatMap(packageName => SCRIPT_PATHS.map(scriptPath => `node_modules/${packageName}/${scriptPath}`))
  .filter(existsSync)
  .map(path => ({ path, text: readFileSync(path, 'utf8') }));

it('has no library that calls jcenter(), which Gradle 9 removed', () => {
  const failingScripts = gradleScripts.filter(script => script.text.includes('jcenter()'));

  expect(failingScripts.map(script => script.path)).toEqual([]);
});

it("compiles each library with the app's compileSdkVersion, as AndroidX's metadata check requires", () => {
  const independentScripts = gradleScripts.filter(script => !/\(['"]compileSdkVersion['"]/.test(script.text));

  // Notifee leaves it to its Gradle plugin.
  expect(independentScripts.map(script => script.path)).toEqual([
    'node_modules/@notifee/react-native/android/build.gradle',
  ]);
});
