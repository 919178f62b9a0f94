import ts from 'typescript';
import { findMatches, KOTLIN_FILES, TYPESCRIPT_FILES } from './projectFiles';

const program = ts.createProgram(['src/types/background.ts'], { strict: true, noLib: true, types: [] });
const checker = program.getTypeChecker();

/** Lists the strings of an exported union, or of the `type` field of its members. */
function listUnionNames(filePath: string, typeName: string): string[] {
  const moduleSymbol = checker.getSymbolAtLocation(program.getSourceFile(filePath)!)!;
  const union = checker.getDeclaredTypeOfSymbol(checker.tryGetMemberInModuleExports(typeName, moduleSymbol)!) as ts.UnionType;
  return union.types
    .map(member => (member.isStringLiteral() ? member : checker.getTypeOfSymbol(member.getProperty('type')!)))
    .map(literal => (literal as ts.StringLiteralType).value)
    .sort();
}

it('registers a Kotlin module for every TurboModule spec', () => {
  const specNames = TYPESCRIPT_FILES.flatMap(file => /^modules\/specs\/(\w+)\.ts$/.exec(file.path)?.[1] ?? []);

  expect(findMatches(KOTLIN_FILES, /(Native\w+)Spec\.NAME to ::/g)).toEqual(specNames.sort());
});

it('registers a root for every Activity', () => {
  expect(findMatches(TYPESCRIPT_FILES, /registerRoot\('(\w+)'/g)).toEqual(findMatches(KOTLIN_FILES, /getMainComponentName\(\): String = "(\w+)"/g));
});

it('registers every headless task that Kotlin starts', () => {
  expect(findMatches(TYPESCRIPT_FILES, /AppRegistry\.registerHeadlessTask\('(\w+)'/g)).toEqual(findMatches(KOTLIN_FILES, /TASK_NAME = "(\w+)"/g));
});

it('has a Kotlin monitor for every MonitorName', () => {
  const monitorNames = listUnionNames('src/types/background.ts', 'MonitorName');

  expect(findMatches(KOTLIN_FILES, /"(\w+)" to ::\w+Monitor/g)).toEqual(monitorNames);
});

it('sends exactly the event types of DeviceEvent', () => {
  const eventTypes = listUnionNames('src/types/deviceEvents.ts', 'DeviceEvent');

  const sentTypes = [
    ...findMatches(KOTLIN_FILES, /sendEvent\(\s*[\w.@]+,\s*"(\w+)"/g),
    ...findMatches(TYPESCRIPT_FILES, /handleDeviceEvent\(\{\s*type: '(\w+)'/g),
  ];

  expect(sentTypes.sort()).toEqual(eventTypes);
});
