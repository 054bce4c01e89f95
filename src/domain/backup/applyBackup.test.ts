import {buildBackupData, buildFeedback} from '../../../test/fixtures/backupData';
import {buildCard} from '../../../test/fixtures/cards';
import {applyBackup} from './applyBackup';

const DATA = buildBackupData();

it('keeps the card data of the device', () => {
  const cards = [buildCard()];

  expect(applyBackup({...DATA, cards}, DATA).cards).toBe(cards);
});

it('takes the card data of the backup on a device without any', () => {
  expect(applyBackup({...DATA, cards: [], cardMeta: []}, DATA).cards).toBe(DATA.cards);
});

it.each([
  ['sent', 'queued'],
  ['queued', 'sent'],
])('keeps an item sent that is %s on the device and %s in the backup', (status, backupStatus) => {
  const {feedback} = applyBackup(
    {...DATA, feedback: [buildFeedback({status})]},
    {...DATA, feedback: [buildFeedback({status: backupStatus})]},
  );

  expect(feedback.map(item => item.status)).toEqual(['sent']);
});

it('keeps queued feedback that the backup lacks', () => {
  const feedback = [buildFeedback({status: 'queued'})];

  expect(applyBackup({...DATA, feedback}, {...DATA, feedback: []}).feedback).toEqual(feedback);
});
