import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Card } from './card';
import { CardGrid } from './card-grid';
import { OverlayHost } from './overlay/overlay';

const ITEMS = Array.from({ length: 2_000 }, (_, i) => ({ id: String(i) }));

const card = ({ id }: { id: string }) => (
  <Card id={id} title={`Shot ${id}`} detail="" picture={null} badge="" onOpen={() => undefined} />
);

test('a long grid draws only the cards near view, and a held drag puts one after another', async () => {
  const onMove = jest.fn();
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <OverlayHost>
        <CardGrid items={ITEMS} renderCard={card} onMove={onMove} />
      </OverlayHost>
    </SafeAreaInsetsContext>,
  );
  const layout = { x: 0, y: 0, width: 750, height: 600 };
  fireEvent(screen.getByTestId('card-grid'), 'layout', { nativeEvent: { layout } });
  expect(screen.getAllByRole('button')).toHaveLength(10);

  // Two columns, so one row down is the third place.
  const at = (offset: number) => ({ x: 50, y: 50 + offset, absoluteX: 80, absoluteY: 200 + offset });
  await act(async () => {
    fireGestureHandler(getByGestureTestId('card of Shot 0'), [
      { state: State.BEGAN, ...at(0) },
      { state: State.ACTIVE, ...at(0) },
      { state: State.ACTIVE, ...at(280) },
      { state: State.END, ...at(280) },
    ]);
  });
  expect(onMove.mock.calls).toEqual([['0', '2']]);
});
