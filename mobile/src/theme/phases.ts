import type { Phase } from '../lib/types';
import type { Palette } from './palettes';
import type { Tone } from './tones';

export const PHASE_STYLES: Record<Phase, { name: string; tone: Tone; color: keyof Palette }> = {
  1: { name: 'Outbound', tone: 'outbound', color: 'outboundRoute' },
  2: { name: 'Return', tone: 'return', color: 'returnRoute' },
};
