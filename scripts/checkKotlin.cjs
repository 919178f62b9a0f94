#!/usr/bin/env node
/**
 * Type-checks Kotlin sources without the Android SDK.
 *
 * Usage: npm run check:kotlin [-- projectDirectory [kotlinSourceDirectory]]
 * The conda-forge launcher requires CONDA_PREFIX: micromamba run -p <prefix> npm run check:kotlin
 * KOTLINC selects the compiler (default: kotlinc on PATH; verified with 2.3.20).
 * Exit code: 0 = no reported errors, 1 = errors in the project, 2 = tool failure.
 *
 * Runs codegen, passes the generated Java base classes and React Native's sources to kotlinc,
 * and suppresses the diagnostics caused by the absence of android.* and androidx.*.
 * Calls into android.*, androidx.*, okhttp3.* and com.wireguard.* are NOT checked.
 *
 * Source conventions: no wildcard platform imports; members of Android classes need an explicit
 * receiver (this.startForeground(), Service.START_STICKY), also inside apply { }.
 * Suppress a false positive with a line in .ci/kotlin-baseline.txt: FileName.kt [CODE] message
 * A baseline line that suppresses nothing is an error.
 */
const { execFileSync, spawnSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const PLATFORM_IMPORT =
  /^import ((?:androidx?|dalvik|org\.json|org\.xmlpull|okhttp3|okio|com\.facebook\.drawee|com\.wireguard)\.[\w.]*\w|com\.facebook\.react\.(?:PackageList|ReactNativeApplicationEntryPoint\.\w+)|[\w.]+\.(?:R|BuildConfig))(?: as (\w+))?$/;
const DIAGNOSTIC_LINE = /^(.+\.kt):(\d+):(\d+): error: (?:\[(\w+)\] )?(.*)$/;
const CASCADING_CODE =
  /^(CANNOT_INFER_\w+|NEW_INFERENCE_NO_INFORMATION_FOR_PARAMETER|\w*_AMBIGUITY|EQUALITY_NOT_APPLICABLE|OPERATOR_MODIFIER_REQUIRED|INAPPLICABLE_CANDIDATE|CONST_VAL_WITH_NON_CONST_INITIALIZER|UNRESOLVED_REFERENCE_WRONG_RECEIVER)$/;
// Directories under com/facebook/react whose Kotlin files are compiled (non-recursive).
const REACT_DIRECTORIES = [
  '.',
  'bridge',
  'defaults',
  'module/model',
  'turbomodule/core/interfaces',
];

function listKotlinFiles(directory, recursive) {
  if (!fs.existsSync(directory)) return [];
  return fs
    .readdirSync(directory, { recursive })
    .filter(name => name.endsWith('.kt'))
    .map(name => path.join(directory, name));
}

function parseSource(filePath) {
  const text = fs.readFileSync(filePath, 'utf8');
  const lines = text.split(/\r?\n/);
  const importedNames = lines
    .map(line => PLATFORM_IMPORT.exec(line))
    .filter(Boolean)
    .map(match => match[2] ?? match[1].split('.').pop());
  return {
    text,
    lines,
    hasPlatformImports: importedNames.length > 0,
    platformNames: new Set([...importedNames, 'R', 'BuildConfig']),
    diagnostics: [],
  };
}

/** Returns true if every declaration of `receiver` in the file has a type that kotlinc can resolve. */
function hasResolvedType(receiver, source) {
  if (source.platformNames.has(receiver)) return false;
  if (/^[A-Z]\w*[a-z]/.test(receiver)) return true;
  if (new RegExp(`\\b${receiver}\\b[\\w, ()]*->|for \\(${receiver} in`).test(source.text))
    return false;
  const declarations = [
    ...source.text.matchAll(
      new RegExp(`\\b${receiver}: (\\w+)|\\bva[lr] ${receiver} (?:=|by)\\s+(\\w*)`, 'g'),
    ),
  ];
  return (
    declarations.length > 0 &&
    declarations
      .map(match => match[1] ?? match[2])
      .every(name => /^[A-Z]/.test(name) && !source.platformNames.has(name))
  );
}

function isCausedByMissingSdk(diagnostic, source) {
  const { code, message, lineNumber, columnNumber } = diagnostic;
  const line = source.lines[lineNumber - 1];
  const name = /^Unresolved reference '(\w+)'/.exec(message)?.[1];
  const missingDependencies = source.diagnostics.filter(other =>
    other.code.startsWith('MISSING_DEPENDENCY_'),
  );
  if (code === 'UNRESOLVED_IMPORT') return PLATFORM_IMPORT.test(line);
  if (missingDependencies.includes(diagnostic) || source.platformNames.has(name)) return true;
  // Files without a platform dependency are checked without suppression.
  if (!source.hasPlatformImports && missingDependencies.length === 0) return false;
  // `or`, `and` and `[]` on an unresolved receiver resolve to the BigInteger and MatchGroup extensions.
  if (CASCADING_CODE.test(code) || /ERROR CLASS|\?\?\?|'BigInteger|'MatchGroup/.test(message))
    return true;
  if (code !== 'UNRESOLVED_REFERENCE') return false;
  if (name === 'it' || message.includes(' for operator ')) return true;
  const prefix = line.slice(0, columnNumber - 1);
  if (!/(\.|::)$/.test(prefix)) return false;
  if (
    missingDependencies.some(
      other => other.lineNumber === lineNumber && other.columnNumber === columnNumber,
    )
  )
    return true;
  const receiver = /(?<![\w.@])(\w+)(?:\?|!!)?\.$/.exec(prefix)?.[1];
  return receiver === undefined || !hasResolvedType(receiver, source);
}

function generateSpecs(projectDirectory, outputDirectory) {
  const { codegenConfig } = require(path.join(projectDirectory, 'package.json'));
  const schemaPath = path.join(outputDirectory, 'schema.json');
  const runNode = (...args) => execFileSync(process.execPath, args, { cwd: projectDirectory });
  runNode(
    'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    '--platform',
    'android',
    schemaPath,
    codegenConfig.jsSrcsDir,
  );
  runNode(
    'node_modules/react-native/scripts/generate-specs-cli.js',
    '--platform',
    'android',
    '--schemaPath',
    schemaPath,
    '--outputDir',
    outputDirectory,
    '--libraryName',
    codegenConfig.name,
    '--javaPackageName',
    codegenConfig.android.javaPackageName,
    '--libraryType',
    'modules',
  );
  // kotlinc enforces the nullable parameters of a spec only if this JSR-305 annotation resolves.
  const annotationDirectory = path.join(outputDirectory, 'java/javax/annotation');
  fs.mkdirSync(annotationDirectory, { recursive: true });
  fs.writeFileSync(
    path.join(annotationDirectory, 'Nullable.java'),
    'package javax.annotation; public @interface Nullable {}',
  );
  return path.join(outputDirectory, 'java');
}

function checkKotlin(projectDirectory, sourceDirectory, outputDirectory) {
  const sources = new Map(
    listKotlinFiles(sourceDirectory, true).map(filePath => [filePath, parseSource(filePath)]),
  );
  if (sources.size === 0)
    throw new Error(`no .kt files in kotlinSourceDirectory=${sourceDirectory}`);
  const reactRoot = path.join(
    projectDirectory,
    'node_modules/react-native/ReactAndroid/src/main/java',
  );
  const importedDirectories = [...sources.values()].flatMap(({ text }) =>
    [...text.matchAll(/^import com\.facebook\.react\.([a-z.]+)\.[A-Z]/gm)].map(match =>
      match[1].replaceAll('.', '/'),
    ),
  );
  const reactFiles = [...new Set([...REACT_DIRECTORIES, ...importedDirectories])].flatMap(
    directory => listKotlinFiles(path.join(reactRoot, 'com/facebook/react', directory), false),
  );
  const result = spawnSync(
    process.env.KOTLINC ?? 'kotlinc',
    [
      '-J-Xmx2g',
      '-J-XX:TieredStopAtLevel=1',
      '-language-version',
      '2.1',
      '-api-version',
      '2.1',
      '-jvm-target',
      '17',
      '-nowarn',
      '-Xrender-internal-diagnostic-names',
      `-Xjava-source-roots=${reactRoot},${generateSpecs(projectDirectory, outputDirectory)}`,
      '-d',
      path.join(outputDirectory, 'classes'),
      ...sources.keys(),
      ...reactFiles,
    ],
    { cwd: projectDirectory, encoding: 'utf8', maxBuffer: 2 ** 28 },
  );
  if (result.error) throw result.error;
  // React Native's sources import android.*, so every completed run contains at least one diagnostic.
  const matches = result.stderr
    .split('\n')
    .map(line => DIAGNOSTIC_LINE.exec(line))
    .filter(Boolean);
  if (result.status !== 1 || matches.length === 0 || /^exception:/m.test(result.stderr))
    throw new Error(`kotlinc failed: status=${result.status}\n${result.stderr.slice(-2000)}`);
  for (const [, filePath, lineNumber, columnNumber, code = 'SYNTAX', message] of matches) {
    const source = sources.get(path.resolve(projectDirectory, filePath));
    if (!source && code === 'SYNTAX')
      throw new Error(`kotlinc cannot parse dependency ${filePath}:${lineNumber}: ${message}`);
    source?.diagnostics.push({
      lineNumber: Number(lineNumber),
      columnNumber: Number(columnNumber),
      code,
      message,
    });
  }
  const baselinePath = path.join(projectDirectory, '.ci/kotlin-baseline.txt');
  const baselineLines = fs.existsSync(baselinePath)
    ? fs.readFileSync(baselinePath, 'utf8').split(/\r?\n/).filter(Boolean)
    : [];
  const unusedBaselineLines = new Set(baselineLines);
  let errorCount = 0;
  let suppressedCount = 0;
  for (const [filePath, source] of sources) {
    for (const diagnostic of source.diagnostics) {
      const baselineKey = `${path.basename(filePath)} [${diagnostic.code}] ${diagnostic.message}`;
      if (isCausedByMissingSdk(diagnostic, source)) {
        suppressedCount += 1;
      } else if (baselineLines.includes(baselineKey)) {
        suppressedCount += 1;
        unusedBaselineLines.delete(baselineKey);
      } else {
        errorCount += 1;
        console.log(
          `${path.relative(projectDirectory, filePath)}:${diagnostic.lineNumber}:${diagnostic.columnNumber}: [${diagnostic.code}] ${diagnostic.message}`,
        );
      }
    }
  }
  for (const line of unusedBaselineLines) console.log(`unused baseline line: ${line}`);
  errorCount += unusedBaselineLines.size;
  console.log(`files=${sources.size} errors=${errorCount} suppressed=${suppressedCount}`);
  return errorCount === 0 ? 0 : 1;
}

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'check-kotlin-'));
try {
  const projectDirectory = fs.realpathSync(process.argv[2] ?? '.');
  const sourceDirectory = fs.realpathSync(
    process.argv[3] ?? path.join(projectDirectory, 'android/app/src/main/java'),
  );
  process.exitCode = checkKotlin(projectDirectory, sourceDirectory, outputDirectory);
} catch (error) {
  console.error(error.message);
  process.exitCode = 2;
} finally {
  fs.rmSync(outputDirectory, { recursive: true, force: true });
}
