import { useServices } from '../context/ServicesContext';

const LARGE_FONT_SCALE = 1.2;

/** Whether the text size requires dense rows to wrap. */
export function useIsLargeText(): boolean {
  const { useFontScale } = useServices();
  return useFontScale() >= LARGE_FONT_SCALE;
}
