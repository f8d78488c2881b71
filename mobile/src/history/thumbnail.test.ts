import { createLine } from '../../test/walkFixtures';
import { createThumbnail } from './thumbnail';

it('centres the route north up and keeps its proportions', () => {
  const planned = createLine([0, 0], [500, 0], [1000, 0], [1000, 400]);
  expect(createThumbnail([planned], []).planned).toBe('M0 70L100 70L100 30');
});

it('draws only the walked part in the colour of its phase', () => {
  const planned = createLine([0, 0], [1000, 0]);
  const paths = [{ phase: 1, coordinates: createLine([0, 0], [300, 0]) }];
  expect(createThumbnail([planned], paths)).toMatchObject({ outbound: 'M0 50L30 50', inbound: '' });
});
