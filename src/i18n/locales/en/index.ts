import backup from './backup.json';
import billing from './billing.json';
import calibration from './calibration.json';
import catalog from './catalog.json';
import common from './common.json';
import editor from './editor.json';
import library from './library.json';
import music from './music.json';
import practice from './practice.json';
import progress from './progress.json';
import settings from './settings.json';
import staff from './staff.json';
import transcribe from './transcribe.json';

export const en = {
  backup,
  billing,
  calibration,
  catalog,
  common,
  editor,
  library,
  music,
  practice,
  progress,
  settings,
  staff,
  transcribe,
};
