import {screen} from '@testing-library/react-native';
import {enterText, pressControl} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import {openFeedbackForm, sendFeedback} from '../../../test/steps/feedback';

const MESSAGE = 'The dice are too loud';

it('shows why a short message is not sent', async () => {
  await renderApp();

  await sendFeedback('Too short');

  expect(screen.getByText('Write at least 10 characters')).toBeOnTheScreen();
});

it('sends the chosen category', async () => {
  const device = await renderApp();
  await openFeedbackForm();

  await pressControl('Idea', 'radio');
  await enterText('Message', MESSAGE);
  await pressControl('Send');

  expect([...device.server.feedbackById.values()]).toMatchObject([{category: 'idea'}]);
});

it('sends a failed item again with its text', async () => {
  const device = await renderApp();
  device.server.mode = 'badRequest';
  await sendFeedback(MESSAGE);

  device.server.mode = 'ok';
  await pressControl('Send again');

  expect([...device.server.feedbackById.values()]).toMatchObject([{message: MESSAGE}]);
});

it('keeps typed text when the player declines to discard it', async () => {
  await renderApp();
  await openFeedbackForm();
  await enterText('Message', MESSAGE);

  await pressControl('Go back');
  await pressControl('Keep editing');

  expect(screen.getByDisplayValue(MESSAGE)).toBeOnTheScreen();
});

it('leaves the form when the player discards the text', async () => {
  await renderApp();
  await openFeedbackForm();
  await enterText('Message', MESSAGE);

  await pressControl('Go back');
  await pressControl('Discard');

  expect(screen.queryByLabelText('Message')).toBeNull();
});
