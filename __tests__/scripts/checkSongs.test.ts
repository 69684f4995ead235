import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  buildFileLibrary,
  buildFileNote,
  buildFileSong,
} from '../support/songFiles';

const runCheckSongs = content => {
  const directory = mkdtempSync(path.join(tmpdir(), 'check-songs-'));
  const filePath = path.join(directory, 'songs.json');
  writeFileSync(filePath, JSON.stringify(content));
  const result = spawnSync(
    'npm',
    ['run', '--silent', 'check-songs', '--', filePath],
    { encoding: 'utf8' },
  );
  rmSync(directory, { recursive: true });
  return result;
};

it('prints the counts of a valid library', () => {
  const { status, stdout } = runCheckSongs(
    buildFileLibrary('Warmups', ['One', 'Two']),
  );

  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toEqual({
    songCount: 2,
    overlapCount: 0,
    cleanSongCount: 2,
  });
});

it('prints the cause of an invalid file and exits with 1', () => {
  const measures = [
    { notes: [buildFileNote(60, 0, 2), buildFileNote(62, 1, 1)] },
  ];

  const { status, stderr } = runCheckSongs(
    buildFileSong({ title: 'Study', measures }),
  );

  expect(status).toBe(1);
  expect(stderr).toContain('Study, measure 1: two notes overlap');
});
