import { XMLValidator } from 'fast-xml-parser';
import { findMatches, KOTLIN_FILES, MANIFEST_FILES, RESOURCE_FILES, TYPESCRIPT_FILES } from './projectFiles';

const COMPONENT_CLASS = /^class \w+ :\s+\w*(Activity|Service|Application|Provider|BroadcastReceiver)\(/m;

it('declares exactly the components that have a Kotlin class', () => {
  const componentNames = KOTLIN_FILES.filter(file => COMPONENT_CLASS.test(file.text))
    .filter(file => !file.text.includes('registerReceiver(this'))
    .map(file => `.${file.path.replace(/\.kt$/, '').replaceAll('/', '.')}`);

  expect(findMatches(MANIFEST_FILES, /android:\w+="(\.\w[\w.]*)"/g)).toEqual(componentNames.sort());
});

it('declares every runtime permission that the code names', () => {
  const usedPermissions = [
    ...findMatches(KOTLIN_FILES, /isGranted\(Manifest\.permission\.(\w+)/g),
    ...findMatches(TYPESCRIPT_FILES, /\bPERMISSIONS\.([A-Z_]+)/g),
  ];
  const declaredPermissions = findMatches(MANIFEST_FILES, /uses-permission android:name="android\.permission\.(\w+)"(?! tools:node)/g);

  expect(declaredPermissions).toEqual(expect.arrayContaining(usedPermissions));
});

it('turns backup off', () => {
  expect(findMatches(MANIFEST_FILES, /android:allowBackup="(\w+)"/g)).toEqual(['false']);
});

it('is well-formed XML, as is every resource', () => {
  const malformedFiles = [...MANIFEST_FILES, ...RESOURCE_FILES].filter(file => XMLValidator.validate(file.text) !== true);

  expect(malformedFiles.map(file => file.path)).toEqual([]);
});
