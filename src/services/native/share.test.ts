import {mockTurboModule} from '../../../test/native/turboModules';

const open = jest.fn();
mockTurboModule('RNShare', {open, getConstants: () => ({})});
const {share} = jest.requireActual('./share');

it('shares the text with its title', async () => {
  open.mockResolvedValue({success: true, message: 'OK'});

  await share.shareText('Fury aggro', '3 Cleave');

  expect(open).toHaveBeenLastCalledWith(
    expect.objectContaining({subject: 'Fury aggro', message: '3 Cleave'}),
  );
});

it('resolves when the sheet is dismissed', async () => {
  open.mockResolvedValue({success: false, message: 'CANCELED'});

  await expect(share.shareText('Fury aggro', '3 Cleave')).resolves.toBeUndefined();
});

it('rejects when the sheet cannot open', async () => {
  open.mockRejectedValue(new Error('not_available'));

  await expect(share.shareText('Fury aggro', '3 Cleave')).rejects.toThrow('not_available');
});
