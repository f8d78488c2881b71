import type { Tour } from './tour';

export const tourHistory: Tour = async (preview, visit) => {
  await preview.skipOnboarding();
  await preview.expectText('4,000');
  await preview.setState({ blockedStore: 'database' });
  await preview.press('History');
  await visit('history-loading', 'History');
  await preview.setState({ blockedStore: null, databaseFault: 'read' });
  await visit('history-error', 'Retry');
  await preview.setState({ databaseFault: 'none' });
  await preview.press('Retry');
  await visit('history-empty', 'No walks yet');

  await preview.addSampleHistory();
  await preview.press('History');
  await preview.drag(preview.getButton(/^Yesterday/), -150);
  await visit('history-row-swiped', 'this week');
  await preview.press('Delete');
  await visit('history-delete-confirmation', 'Delete this walk');
  await preview.press('Cancel');
  await preview
    .getText('December')
    .evaluate(heading => heading.scrollIntoView({ block: 'center' }));
  await visit('history-months', 'December');
  await preview.press(/18:12.*Abandoned/);
  await visit('summary-read-only-abandoned', 'Export GPX');
};
