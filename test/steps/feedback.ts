import {enterText, openTab, press} from '../interactions';

export async function openFeedbackForm() {
  await openTab('Settings');
  await press(/^Send feedback/);
}

export async function sendFeedback(message: string) {
  await openFeedbackForm();
  await enterText('Message', message);
  await press('Send');
}
