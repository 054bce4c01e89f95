import {enterText, openTab, pressControl} from '../interactions';

export async function openFeedbackForm() {
  await openTab('Settings');
  await pressControl(/^Send feedback/);
}

export async function sendFeedback(message: string) {
  await openFeedbackForm();
  await enterText('Message', message);
  await pressControl('Send');
}
