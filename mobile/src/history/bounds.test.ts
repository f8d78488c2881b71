import { createLine } from '../../test/walkFixtures';
import { getFocusCorners } from './bounds';

const [HOME] = createLine([0, 0]);
const HOME_LINE = createLine([0, 0], [800, 600]);
const DISTANT_LINE = createLine([90_000, 0], [91_000, 500]);

it('focuses on the lines near home and not on a distant walk', () => {
  expect(getFocusCorners([DISTANT_LINE, HOME_LINE], HOME)).toEqual(HOME_LINE);
});

it('focuses on the first line when none is near home', () => {
  expect(getFocusCorners([DISTANT_LINE], HOME)).toEqual(DISTANT_LINE);
});
