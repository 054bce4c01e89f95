import type {ReactElement} from 'react';
import {AppText} from '../common/AppText';
import {Panel} from '../common/Panel';

const HEADER_LINE = /^(.*:)$/m;

interface ExportPreviewProps {
  text: string;
}

/** One selectable text, so that a selection copies exactly what the export contains. */
export function ExportPreview({text}: ExportPreviewProps): ReactElement {
  return (
    <Panel>
      <AppText selectable style={{fontVariant: ['tabular-nums']}}>
        {text.split(HEADER_LINE).map((part, index) =>
          HEADER_LINE.test(part) ? (
            <AppText key={index} variant="bodyStrong" color="primary">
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
