import type { Tour } from './tour';

/** Every screen once, in the order in which a walker meets them. */
export const tourMainPath: Tour = async (preview, visit) => {
  await visit('onboarding-idea', 'Take the long way home');
  await preview.press('Continue');
  await visit('onboarding-steps', 'Every step counts');
  await preview.press('Continue');
  await visit('onboarding-location', 'Never miss a turn');
  await preview.press('Continue');
  await visit('onboarding-goal', 'Set your daily goal');
  await preview.press('Continue');
  await visit('onboarding-home-by-location', 'to move the pin');
  await preview.press('Finish');
  await preview.expectText('steps to go');

  await preview.addSampleHistory();
  await visit('home-normal', '4,000');
  await preview.press('Start Dynamic Walk');
  await visit('route-ready', 'new routes left');
  await preview.press('Start');
  await preview.expectText('1 Outbound');
  await preview.walkFor(300);
  await visit('navigation-outbound', '1 Outbound');
  await preview.press('End walk');
  await visit('navigation-end-confirmation', 'End this walk');
  await preview.press('Keep walking');
  await preview.walkUntil('You made it');
  await visit('navigation-arrival', 'You made it');
  await preview.walkFor(600);
  await visit('navigation-return', '2 Return');
  await preview.walkUntil('Export GPX');
  await visit('summary-goal-reached', 'Goal reached');
  await preview.press('Done');
  await visit('home-goal-reached', 'a new walk waits');

  await preview.press('History');
  await visit('history-list', 'this week');
  await preview.press('Enlarge the map of your streets');
  await visit('history-map', 'Your streets');
  await preview.press('Back', /^Yesterday/);
  await visit('summary-read-only', 'Herons by the lake path.');
  await preview.press('Back', 'Back', 'Settings');
  await visit('settings-normal', 'Daily goal');
  await preview.press('Change home point');
  await visit('settings-home-picker', 'Save home point');
};
