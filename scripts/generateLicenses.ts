/** Writes the licences of the fonts and of every package in the phone bundles. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildGraph, loadConfig } from 'metro';

type LicenseEntry = { name: string; license: string; text: string };

const projectDirectory = path.join(__dirname, '..');
const OUTPUT_PATH = path.join(projectDirectory, 'src/assets/licenses.json');
const PACKAGE_DIRECTORY_PATTERN = /^.*\/node_modules\/(?:@[^/]+\/)?[^/]+/;

/** Joins hard-wrapped lines, so that a paragraph wraps to the screen. */
const readParagraphs = (filePath: string): string =>
  readFileSync(filePath, 'utf8')
    .replace(/^[-=]{10,}/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');

const readPackageLicense = (packageDirectory: string): LicenseEntry => {
  const { name, license } = JSON.parse(
    readFileSync(path.join(packageDirectory, 'package.json'), 'utf8'),
  );
  const fileName = readdirSync(packageDirectory).find(candidate =>
    /^licen[cs]e/i.test(candidate),
  );
  return {
    name,
    license,
    text: fileName ? readParagraphs(path.join(packageDirectory, fileName)) : '',
  };
};

const listBundledPackageDirectories = async (): Promise<string[]> => {
  const config = await loadConfig();
  const modulePaths: string[] = [];
  for (const platform of ['android', 'ios']) {
    const graph = await buildGraph(config, {
      entries: [path.join(projectDirectory, 'index.js')],
      platform,
      dev: false,
    });
    modulePaths.push(...graph.dependencies.keys());
  }
  return [
    ...new Set(
      modulePaths.flatMap(
        modulePath => modulePath.match(PACKAGE_DIRECTORY_PATTERN) ?? [],
      ),
    ),
  ];
};

const generateLicenses = async (): Promise<void> => {
  const fonts = [
    ['Bravura', 'src/assets/notation/LICENSE.txt'],
    ['Inter', 'src/assets/fonts/LICENSE.txt'],
  ].map(([name, filePath]) => ({
    name,
    license: 'OFL-1.1',
    text: readParagraphs(path.join(projectDirectory, filePath)),
  }));
  const packages = (await listBundledPackageDirectories())
    .map(readPackageLicense)
    .sort((left, right) => left.name.localeCompare(right.name));
  const entriesByName = new Map(
    [...fonts, ...packages].map(entry => [entry.name, entry]),
  );
  writeFileSync(
    OUTPUT_PATH,
    `${JSON.stringify([...entriesByName.values()], null, 2)}\n`,
  );
};

generateLicenses();
