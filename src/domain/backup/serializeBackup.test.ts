import {Buffer} from 'node:buffer';
import {buildBackupData, EXPORTED_AT} from '../../../test/fixtures/backupData';
import {buildDeck} from '../../../test/fixtures/decks';
import {unwrapResult} from '../../../test/fixtures/result';
import {decodeText} from '../common/decodeText';
import {parseBackup} from './parseBackup';
import {serializeBackup} from './serializeBackup';

it('keeps accents and emoji when an editor saves the file in a legacy encoding', async () => {
  const data = {...buildBackupData(), decks: [buildDeck({name: 'Zoë’s 🔥'})]};
  const text = await serializeBackup({exportedAt: EXPORTED_AT, data});

  const backup = await parseBackup(decodeText(Uint8Array.from(Buffer.from(text, 'latin1'))));

  expect(unwrapResult(backup).data.decks[0].name).toBe('Zoë’s 🔥');
});
