import { expect, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { ProgressBar } from '@/ui/progress-bar';
import { Slider } from '@/ui/slider';

const logarithmic = {
  toFraction: (px: number) => Math.log2(px) / 10,
  fromFraction: (f: number) => 1024 ** f,
};

function WidthSlider({ from, onCommit }: { from: number; onCommit: (value: number) => void }) {
  const [value, setValue] = useState(from);
  const range = { min: 1, max: 1024, step: 1, scale: logarithmic };
  return <Slider label="Width" {...range} value={value} onChange={setValue} onCommit={onCommit} />;
}

function adjust(from: number, actions: string[]): number[] {
  const commits: number[] = [];
  render(<WidthSlider from={from} onCommit={(value) => commits.push(value)} />);
  for (const actionName of actions) {
    fireEvent(screen.getByRole('slider', { name: 'Width' }), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  }
  return commits;
}

test('a screen reader moves a logarithmic slider by at least one step, and not below its minimum', () => {
  expect(adjust(1, ['increment', 'increment', 'decrement', 'decrement', 'decrement'])).toEqual([2, 3, 2, 1]);
});

test('near the top it takes larger steps, and stops at the maximum', () => {
  expect(adjust(900, ['increment', 'increment', 'increment'])).toEqual([965, 1024]);
  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ min: 1, max: 1024, now: 1024, text: '1024' });
});

test('a progress bar gives a device whole numbers, and all three of them', () => {
  render(<ProgressBar label="Sending" done={2 ** 30 + 0.5} total={2 ** 32} />);
  expect(screen.getByLabelText('Sending')).toHaveAccessibilityValue({ min: 0, max: 100, now: 25 });
});
