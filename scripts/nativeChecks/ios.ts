import path from 'node:path';

import { parse as parsePbxproj } from '@bacons/xcode/json';
import { parse as parsePlist } from 'plist';

import {
  APPLICATION_ID,
  IOS_SOURCE_DIRECTORY,
  listCaptures,
  listDifferences,
  listMissingItems,
  listProjectFiles,
  NATIVE_LOCALES,
  readProjectFile,
} from './projectFiles';

const PBXPROJ_PATH = 'ios/Trivalve.xcodeproj/project.pbxproj';

/** The fields of project.pbxproj objects that the checks read. */
type XcodeObject = {
  isa: string;
  path?: string;
  files?: string[];
  fileRef?: string;
  children?: string[];
  knownRegions?: string[];
  buildSettings?: { PRODUCT_BUNDLE_IDENTIFIER?: string };
};

type InfoPlist = { UIAppFonts: string[]; CFBundleLocalizations: string[] };

const listFontPaths = (): string[] =>
  listProjectFiles('src/assets/fonts', /\.ttf$/);

const findXcodeProjectProblems = (): string[] => {
  const source = readProjectFile(PBXPROJ_PATH);
  const objectsById = parsePbxproj(source).objects as Record<
    string,
    XcodeObject
  >;
  const objects = Object.values(objectsById);

  const listFilePaths = (objectId: string): string[] => {
    const object = objectsById[objectId] ?? {};
    const childIds = object.fileRef ? [object.fileRef] : object.children;
    return (
      childIds?.flatMap(listFilePaths) ?? [
        path.posix.join('ios', object.path ?? objectId),
      ]
    );
  };
  const listPhasePaths = (phaseType: string): string[] =>
    objects
      .filter(({ isa }) => isa === phaseType)
      .flatMap(({ files = [] }) => files.flatMap(listFilePaths));

  return [
    ...listMissingItems(
      'The object table',
      Object.keys(objectsById),
      listCaptures(source, /\b([0-9A-F]{24})\b/g),
    ),
    ...listDifferences(
      'The Sources phase',
      listPhasePaths('PBXSourcesBuildPhase'),
      listProjectFiles(IOS_SOURCE_DIRECTORY, /\.(swift|mm?)$/),
    ),
    ...listDifferences(
      'The Resources phase',
      listPhasePaths('PBXResourcesBuildPhase'),
      [
        ...listProjectFiles(
          IOS_SOURCE_DIRECTORY,
          /\.(xcassets|xcprivacy|strings)$/,
        ),
        ...listFontPaths(),
      ],
    ),
    ...listMissingItems(
      'knownRegions',
      objects.flatMap(({ knownRegions = [] }) => knownRegions),
      NATIVE_LOCALES,
    ),
    ...listDifferences(
      'PRODUCT_BUNDLE_IDENTIFIER',
      objects.flatMap(
        ({ buildSettings }) => buildSettings?.PRODUCT_BUNDLE_IDENTIFIER ?? [],
      ),
      [APPLICATION_ID],
    ),
  ];
};

const findInfoPlistProblems = (): string[] => {
  const info = parsePlist(
    readProjectFile(`${IOS_SOURCE_DIRECTORY}/Info.plist`),
  ) as InfoPlist;
  const permissionKeys = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );
  return [
    ...listDifferences(
      'UIAppFonts',
      info.UIAppFonts,
      listFontPaths().map(fontPath => path.basename(fontPath)),
    ),
    ...listDifferences(
      'CFBundleLocalizations',
      info.CFBundleLocalizations,
      NATIVE_LOCALES,
    ),
    ...NATIVE_LOCALES.flatMap(locale => {
      const filePath = `${IOS_SOURCE_DIRECTORY}/${locale}.lproj/InfoPlist.strings`;
      return listDifferences(
        filePath,
        listCaptures(readProjectFile(filePath), /^"(\w+)" = "[^"]+";$/gm),
        permissionKeys,
      );
    }),
  ];
};

const findAssetCatalogProblems = (): string[] =>
  listProjectFiles(IOS_SOURCE_DIRECTORY, /\.(appiconset|imageset)$/).flatMap(
    directory =>
      listDifferences(
        directory,
        listProjectFiles(directory, /\.png$/).map(imagePath =>
          path.basename(imagePath),
        ),
        JSON.parse(readProjectFile(`${directory}/Contents.json`)).images.map(
          ({ filename }: { filename: string }) => filename,
        ),
      ),
  );

export const findIosProblems = (): string[] => [
  ...findXcodeProjectProblems(),
  ...findInfoPlistProblems(),
  ...findAssetCatalogProblems(),
];
