import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { openNewShot } from '../../support/editor';
import { startServer, type ServerProcess } from '../../support/server';
import { fill, press } from '../../support/studio';

let server: ServerProcess;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.dispose());

test('a person writes a note, replies to it and resolves it', async () => {
  await openNewShot(server);
  await press('More');
  await press('Notes', 'menuitem');
  await press('New note');
  await fill('Note', 'Higher');
  await press('Cancel');
  await screen.findByRole('heading', { name: 'Discard this note?' });
  await press('Discard');

  await press('New note');
  await fill('Note', 'Lower', { submit: true });
  await screen.findByRole('img', { name: 'Notes on frame 1' });
  await press('Frame 1, Ada: Lower');
  await fill('Reply', 'Done');
  await press('Send reply');
  await screen.findByText('Done');
  await press('Resolve');
  await screen.findByRole('img', { name: 'Resolved notes' });
  await press('All notes');
  await press('Resolved', 'tab');
  await waitFor(() => expect(screen.queryAllByLabelText('Frame 1, Ada: Lower, 1 reply')).toHaveLength(1));
});
