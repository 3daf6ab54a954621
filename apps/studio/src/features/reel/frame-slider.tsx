import type { ReelPlayer } from '@pegbar/editor/reel';
import type { ComponentProps } from 'react';
import { useStore } from 'zustand';
import { Slider } from '@/ui/slider';

type FrameSliderProps = Pick<ComponentProps<typeof Slider>, 'label' | 'track' | 'style'> & {
  player: ReelPlayer;
};

/** Scrubs across all that a player plays. */
export function FrameSlider({ player, ...slider }: FrameSliderProps) {
  const frame = useStore(player.state, (state) => state.frame);
  const frameCount = useStore(player.state, (state) => state.frameCount);
  return (
    <Slider
      {...slider}
      min={1}
      max={Math.max(2, frameCount)}
      step={1}
      value={frame}
      onChange={(next) => player.scrub(next)}
    />
  );
}
