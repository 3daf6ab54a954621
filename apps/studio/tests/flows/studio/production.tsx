import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { createServerApi } from '@pegbar/sync';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { startServer, type ServerProcess } from '../../support/server';
import { addShot, createFilm, fill, launchApp, press, signIn } from '../../support/studio';
import { sheets } from '../../support/system-sheets';
import { joinAsTeammate } from '../../support/teammate';

let server: ServerProcess;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.dispose());

test('an admin assigns a shot by the system’s calendar, shares the list, and hears of its review', async () => {
  launchApp();
  await signIn(server, 'ada@example.com');
  await createFilm('Pilot');
  await addShot('Dawn');
  (await joinAsTeammate(server, 'bo@example.com')).leave();
  await press('Assign');
  await press('Assignee: Unassigned');
  await press('Bo', 'menuitem');
  await press('Due date: None');
  fireEvent(await screen.findByTestId('calendar'), 'valueChange', {}, new Date(2031, 2, 31, 23, 30));
  await fill('Brief', 'Soar');
  await press('Save');
  await screen.findByRole('button', { name: 'Assigned to Bo' });

  sheets.share.mockClear();
  await press('Film menu');
  await press('Shot list as CSV', 'menuitem');
  await waitFor(() => expect(sheets.share).toHaveBeenCalled());
  const file = new File(sheets.share.mock.calls[0][0]);
  expect(await file.text()).toMatch(/"Dawn","Boards","To do","Bo","2031-03-31",.*"Soar"/);
  sheets.share.mockClear();

  await press('Back');
  await screen.findByRole('button', { name: 'Inbox' });
  const bo = createServerApi({ address: server.url, token: await server.token('bo@example.com'), fetch });
  const [shot] = await bo.json<{ id: string }[]>('GET', '/me/shots');
  await bo.json('PATCH', `/shots/${shot.id}`, { status: 'inReview' });
  await press('Inbox, 1 unread');
  await screen.findByText('Bo asked for a review of “Dawn”');
  await press('Mark all as read');
  expect(await screen.findByRole('button', { name: /^Bo asked/ })).toBeOnTheScreen();
});
