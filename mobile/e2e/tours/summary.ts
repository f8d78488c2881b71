import type { Tour } from './tour';

export const tourSummary: Tour = async (preview, visit) => {
  await preview.skipOnboarding({ todaySteps: 8000, hasKeyboard: true });
  await preview.startWalk();
  await preview.walkUntil('You made it');
  await preview.walkFor(420);
  await preview.setState({ isStepCountLagging: true });
  await preview.walkUntil('Export GPX');
  await visit('summary-goal-unmet', 'Back home');

  await preview.app.getByRole('textbox', { name: 'Note' }).fill('Herons by the lake path.');
  await visit('summary-note-editing', 'Save note');
  await preview.setState({ databaseFault: 'write' });
  await preview.press('Save note');
  await visit('summary-note-save-error', 'could not be saved');
  await preview.setState({ databaseFault: 'none' });
  await preview.press('Save note');
  await visit('summary-note-saved', 'Note saved');
};

export const tourStrideOffer: Tour = async (preview, visit) => {
  await preview.setState({ todaySteps: 8800 });
  await preview.addSampleHistory({ strideM: 0.68 });
  await preview.startWalk();
  await preview.finishWalk();
  await preview.getButton(/^Use 0/).scrollIntoViewIfNeeded();
  await visit('summary-stride-offer', 'Your stride measures');
};
