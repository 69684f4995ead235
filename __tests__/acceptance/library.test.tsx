import { screen } from '@testing-library/react-native';

import {
  chooseAction,
  createLibrary,
  importFile,
  launchWithTier,
  pressRow,
  queryRow,
} from '../support/library';
import { press } from '../support/renderApp';

it('acceptance check 7: a malformed file shows an error toast and changes no library', async () => {
  const services = await launchWithTier('standard');
  const storedEntries = new Map(services.storage.entries);

  await importFile(services, '{"title": "Broken", "measures": [');

  expect(screen.getByText("File isn't a valid song")).toBeOnTheScreen();
  expect(services.storage.entries).toEqual(storedEntries);
});

it('acceptance check 8: an exported library can be imported on a second device', async () => {
  const teacherServices = await launchWithTier('pro');
  await createLibrary('Warmups');
  await press('Back');
  await pressRow('Major scales');
  await chooseAction('D major', 'Copy');
  await press('Warmups');
  await press('Back');
  await chooseAction('Warmups', 'Export');
  const [{ fileName, text }] = teacherServices.files.sharedFiles;
  screen.unmount();

  await importFile(await launchWithTier('standard'), text);

  expect(fileName).toBe('Warmups.json');
  expect(screen.getByRole('heading', { name: 'Warmups' })).toBeOnTheScreen();
  expect(queryRow('D major')).toBeOnTheScreen();
});
