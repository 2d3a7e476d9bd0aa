import { useSetting } from '../../../stores/settings';
import { PAGE_TINTS, type PageTint } from '../../../theme/readerColors';
import { useTheme } from '../../../theme/theme';

export function usePageTint(): PageTint {
  const { name } = useTheme();
  return PAGE_TINTS[useSetting('truePageColors') ? 'light' : name];
}
