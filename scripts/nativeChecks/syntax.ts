import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { XMLValidator } from 'fast-xml-parser';

import {
  ANDROID_SOURCE_DIRECTORY,
  IOS_SOURCE_DIRECTORY,
  listProjectFiles,
  readProjectFile,
} from './projectFiles';

registerDynamicLanguage({ kotlin, swift });

/** The parser recovers by skipping text (`ERROR`) or by inserting an empty token. */
const listErrorNodes = (node: SgNode): SgNode[] =>
  node.kind() === 'ERROR' || node.text() === ''
    ? [node]
    : node.children().flatMap(listErrorNodes);

const findSourceProblems = (language: string, filePath: string): string[] =>
  listErrorNodes(parse(language, readProjectFile(filePath)).root()).map(
    node => `${filePath}:${node.range().start.line + 1}: syntax error`,
  );

const findXmlProblems = (filePath: string): string[] => {
  const result = XMLValidator.validate(readProjectFile(filePath));
  return result === true
    ? []
    : [`${filePath}:${result.err.line}: ${result.err.msg}`];
};

export const findSyntaxProblems = (): string[] => [
  ...listProjectFiles(IOS_SOURCE_DIRECTORY, /\.swift$/).flatMap(filePath =>
    findSourceProblems('swift', filePath),
  ),
  ...listProjectFiles(ANDROID_SOURCE_DIRECTORY, /\.kt$/).flatMap(filePath =>
    findSourceProblems('kotlin', filePath),
  ),
  ...[
    ...listProjectFiles(IOS_SOURCE_DIRECTORY, /\.(plist|xcprivacy)$/),
    ...listProjectFiles(ANDROID_SOURCE_DIRECTORY, /\.xml$/),
  ].flatMap(findXmlProblems),
];
