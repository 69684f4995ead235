import path from 'node:path';

import {
  ANDROID_SOURCE_DIRECTORY,
  listCaptures,
  listDifferences,
  listMissingItems,
  listProjectFiles,
  NATIVE_LOCALES,
  readProjectFile,
} from './projectFiles';

const RESOURCE_DIRECTORY = `${ANDROID_SOURCE_DIRECTORY}/main/res`;

/** AppCompat supplies the resources with this prefix. */
const APP_COMPAT_PREFIX = 'abc_';

/** The `type/name` of each resource that the file at `filePath` defines. */
const listDefinedResources = (filePath: string): string[] => {
  const { dir, name } = path.parse(filePath);
  const [resourceType] = path.basename(dir).split('-');
  if (resourceType !== 'values') {
    return [`${resourceType}/${name}`];
  }
  return [...readProjectFile(filePath).matchAll(/<(\w+) name="(\w+)"/g)].map(
    ([, valueType, valueName]) => `${valueType}/${valueName}`,
  );
};

export const findAndroidProblems = (): string[] => [
  ...listMissingItems(
    RESOURCE_DIRECTORY,
    listProjectFiles(RESOURCE_DIRECTORY, /\.(xml|png)$/).flatMap(
      listDefinedResources,
    ),
    listProjectFiles(ANDROID_SOURCE_DIRECTORY, /\.xml$/)
      .flatMap(filePath =>
        listCaptures(readProjectFile(filePath), /[">]@(\w+\/\w+)/g),
      )
      .filter(reference => !reference.includes(APP_COMPAT_PREFIX)),
  ),
  ...listDifferences(
    'locales_config.xml',
    listCaptures(
      readProjectFile(`${RESOURCE_DIRECTORY}/xml/locales_config.xml`),
      /android:name="([\w-]+)"/g,
    ),
    NATIVE_LOCALES,
  ),
];
