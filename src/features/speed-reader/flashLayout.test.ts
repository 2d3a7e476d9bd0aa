import { splitAtFocus } from '../../domain/playback/fixation';
import { FOCUS_POSITION, MIN_FLASH_FONT_SIZE, computeFlashFontSize } from './flashLayout';

const NARROW_STAGE_WIDTH = 272;

it('shows an ordinary word at full size', () => {
  expect(computeFlashFontSize(splitAtFocus('harbour'), FOCUS_POSITION, NARROW_STAGE_WIDTH, 38)).toBe(38);
});

it('keeps a 30-letter word legible on one line of a 320-wide screen', () => {
  const parts = splitAtFocus('pseudopseudohypoparathyroidism');
  expect(computeFlashFontSize(parts, FOCUS_POSITION, NARROW_STAGE_WIDTH, 38)).toBeGreaterThanOrEqual(
    MIN_FLASH_FONT_SIZE,
  );
});
