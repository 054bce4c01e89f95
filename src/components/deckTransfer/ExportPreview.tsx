import type {ReactElement} from 'react';
import {INVALID_NOTE} from '../../domain/decks/formats/exportDeck';
import {AppText} from '../common/AppText';
import {Panel} from '../common/Panel';

/** A section header, or the note on an invalid deck. */
const EMPHASIZED_LINE = /^(.*:|\(.*\))$/m;

interface ExportPreviewProps {
  text: string;
}

/** One selectable text, so that a selection copies exactly what the export contains. */
export function TextPreview({text}: ExportPreviewProps): ReactElement {
  return (
    <Panel>
      <AppText selectable>
        {text.split(EMPHASIZED_LINE).map((part, index) =>
          EMPHASIZED_LINE.test(part) ? (
            <AppText
              key={index}
              variant="bodyStrong"
              color={part === INVALID_NOTE ? 'error' : 'primary'}>
              {part}
            </AppText>
          ) : (
            part
          ),
        )}
      </AppText>
    </Panel>
  );
}

/** A text per code, because a single text wraps at the hyphens within the codes. */
export function SimulatorPreview({text}: ExportPreviewProps): ReactElement {
  return (
    <Panel accessible aria-label={text} className="flex-row flex-wrap gap-x-2 gap-y-1.5">
      {text.split(' ').map((code, index) => (
        <AppText
          key={index}
          color={code === INVALID_NOTE ? 'error' : 'text'}
          className="min-w-[76px]"
          style={{fontSize: 14, fontVariant: ['tabular-nums']}}>
          {code}
        </AppText>
      ))}
    </Panel>
  );
}
