/**
 * Runs the JUnit tests without the Android SDK. `FooTest.kt` is compiled with `Foo.kt` of the same
 * package, which therefore must not import Android. JUNIT_CLASSPATH overrides Debian's jar paths.
 */
import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

const MAIN_DIRECTORY = 'android/app/src/main/java';
const TEST_DIRECTORY = 'android/app/src/test/java';
const JAR_PATH = 'build/kotlin-tests.jar';

const junitClasspath =
  process.env.JUNIT_CLASSPATH ?? '/usr/share/java/junit4.jar:/usr/share/java/hamcrest.jar';
const testFiles = readdirSync(TEST_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter(file =>
  file.endsWith('Test.kt'),
);
const sourcePaths = testFiles.flatMap(file => [
  path.join(TEST_DIRECTORY, file),
  path.join(MAIN_DIRECTORY, file.replace(/Test\.kt$/, '.kt')),
]);
const testClasses = testFiles.map(file => file.replace(/\.kt$/, '').replaceAll(path.sep, '.'));

execFileSync(
  'kotlinc',
  [
    '-language-version',
    '2.1',
    '-cp',
    junitClasspath,
    '-include-runtime',
    '-d',
    JAR_PATH,
    ...sourcePaths,
  ],
  { stdio: 'inherit' },
);
execFileSync(
  'java',
  ['-cp', JAR_PATH + path.delimiter + junitClasspath, 'org.junit.runner.JUnitCore', ...testClasses],
  { stdio: 'inherit' },
);
