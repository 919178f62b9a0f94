import { findMatches, KOTLIN_FILES, MANIFEST_FILES, RESOURCE_FILES, TYPESCRIPT_FILES } from './projectFiles';

const listValueFiles = (directory: string) => RESOURCE_FILES.filter(file => file.path.startsWith(`${directory}/`));

it('defines every resource that is referenced', () => {
  const definedNames = [
    ...findMatches(RESOURCE_FILES, /"@\+(id\/\w+)/g),
    ...RESOURCE_FILES.map(file => file.path.replace(/(-\w+)?\/(\w+)\.xml$/, '/$2')),
    ...findMatches(listValueFiles('values'), /<(\w+ name="[\w.]+)"/g).map(match => match.replace(' name="', '/')),
  ];
  const referencedNames = [
    ...findMatches([...MANIFEST_FILES, ...RESOURCE_FILES], /[">]@(\w+\/[\w.]+)/g),
    ...findMatches(KOTLIN_FILES, /(?<![\w.])R\.(\w+\.\w+)/g).map(match => match.replace('.', '/')),
    ...findMatches(TYPESCRIPT_FILES, /smallIcon: '(\w+)'/g).map(name => `drawable/${name}`),
  ];

  expect(referencedNames.filter(name => !definedNames.includes(name))).toEqual([]);
});

it.each(['values-es', 'values-de'])('translates every string in %s', directory => {
  const translatableName = /<string name="(\w+)">/g;

  expect(findMatches(listValueFiles(directory), translatableName)).toEqual(findMatches(listValueFiles('values'), translatableName));
});

it('has no unescaped apostrophe in a string, which the resource compiler rejects', () => {
  const strings = findMatches(RESOURCE_FILES, /<string [^>]*>([^<]*)</g);

  expect(strings.filter(text => /(?<!\\)'/.test(text))).toEqual([]);
});
