import type {ReactElement} from 'react';
import {View} from 'react-native';
import {truncateText} from '../../domain/common/text';
import type {NameSuggestion, UnmatchedLine} from '../../domain/decks/formats/importDeck';
import {AppText} from '../common/AppText';
import {Avatar} from '../common/Avatar';
import {ExpandableList} from '../common/ExpandableList';
import {Icon} from '../common/Icon';
import {Section} from '../common/Section';
import {Touchable} from '../common/Touchable';

const MAX_SHOWN_LINE_LENGTH = 120;

interface UnmatchedLineRowProps {
  line: UnmatchedLine;
  onFix: (suggestion: NameSuggestion) => void;
}

function UnmatchedLineRow({line, onFix}: UnmatchedLineRowProps): ReactElement {
  const {lineNumber, text, reason, suggestion} = line;
  return (
    <View className="gap-2 p-3">
      <View className="flex-row gap-3">
        <Icon name="help-circle" size={20} color="winner" />
        <View className="flex-1 gap-0.5">
          <AppText variant="bodyStrong" numberOfLines={2}>
            {truncateText(text, MAX_SHOWN_LINE_LENGTH)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {lineNumber === null ? reason : `Line ${lineNumber} · ${reason}`}
          </AppText>
        </View>
      </View>
      {suggestion && (
        <Touchable
          aria-label={`Use ${suggestion.card.name}`}
          onPress={() => onFix(suggestion)}
          className="ml-8 min-h-11 flex-row items-center gap-2.5 rounded-xl bg-primaryContainer py-1.5 pl-1.5 pr-3">
          <Avatar card={suggestion.card} name={suggestion.card.name} size={32} />
          <AppText variant="bodyStrong" color="primary" className="flex-1">
            Use {suggestion.card.name}
          </AppText>
          <Icon name="check" size={20} color="primary" />
        </Touchable>
      )}
    </View>
  );
}

interface UnmatchedLinesProps {
  lines: UnmatchedLine[];
  onFix: (suggestion: NameSuggestion) => void;
}

export function UnmatchedLines({lines, onFix}: UnmatchedLinesProps): ReactElement {
  return (
    <Section title={`Not imported · ${lines.length}`}>
      <ExpandableList
        label="lines"
        rows={[...lines.entries()]}
        renderRow={([index, line]) => <UnmatchedLineRow key={index} line={line} onFix={onFix} />}
      />
    </Section>
  );
}
