import { expect, test } from 'vitest';
import {
  byOrder,
  orderAt,
  orderSchema,
  placeLast,
  placeOf,
  withInserted,
  withOrders,
  type Place,
} from './order.ts';

const abc = withOrders([{ id: 'A' }, { id: 'B' }, { id: 'C' }]);
const inserted = (place: Place, list = abc) =>
  withInserted(list, { id: '*', order: orderAt(list, place) })
    .map(({ id }) => id)
    .join('');

test('a place is first, after a sibling, or last', () => {
  expect([{ after: null }, { after: 'A' }, placeLast(abc)].map((place) => inserted(place))).toEqual([
    '*ABC',
    'A*BC',
    'ABC*',
  ]);
  expect(inserted(placeLast([]), [])).toBe('*');
});

test('the author’s key is kept while it fits, and gives way to the neighbour when it does not', () => {
  expect(orderAt(abc, { after: 'A', order: 'a0x' })).toBe('a0x');
  expect(inserted({ after: 'C', order: 'a0x' })).toBe('ABC*');
});

test('when the neighbour is gone the key decides, and with no key the place is last', () => {
  expect(inserted({ after: 'gone', order: 'a0x' })).toBe('A*BC');
  expect(inserted({ after: 'gone' })).toBe('ABC*');
});

test('a key that is taken is not used twice', () => {
  const order = orderAt(abc, { after: 'gone', order: abc[1]!.order });
  expect(abc[1]!.order < order && order < abc[2]!.order).toBe(true);
});

test('placeOf puts an item back with the key that it had', () => {
  for (const item of abc)
    expect(
      orderAt(
        abc.filter((each) => each !== item),
        placeOf(abc, item),
      ),
    ).toBe(item.order);
});

test('keys sort by code unit, capitals first', () => {
  const items = ['a0a', 'a0B', 'Zz'].map((order) => ({ id: order, order }));
  expect(items.sort(byOrder).map(({ id }) => id)).toEqual(['Zz', 'a0B', 'a0a']);
});

test('items keep their own keys only if all have one', () => {
  const ids = (items: { id: string; order?: string }[]) => withOrders(items).map(({ id }) => id);
  expect(
    ids([
      { id: 'A', order: 'a5' },
      { id: 'B', order: 'a1' },
    ]),
  ).toEqual(['B', 'A']);
  expect(ids([{ id: 'A', order: 'a5' }, { id: 'B' }])).toEqual(['A', 'B']);
});

test('a key stays valid after a full shot’s drawings are squeezed into one gap', () => {
  let order = 'a1';
  for (let i = 0; i < 10_000; i++)
    order = orderAt(
      [
        { id: 'A', order: 'a0' },
        { id: 'B', order },
      ],
      { after: 'A' },
    );
  expect(orderSchema.parse(order) > 'a0').toBe(true);
});

test('text that is not an order key is refused', () => {
  expect(
    ['', 'a', 'a00', 'a0!', '0', 'a0é', 'a0'].filter((key) => orderSchema.safeParse(key).success),
  ).toEqual(['a0']);
});
