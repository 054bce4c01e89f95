import type {ReactElement} from 'react';
import {View} from 'react-native';
import {
  describeRulesTokens,
  groupTokensByWord,
  type RulesToken,
  tokenizeRulesText,
} from '../../domain/cards/rulesText';
import type {IconName} from '../../theme/icons';
import {AppText} from '../common/AppText';
import {DomainIcon} from '../common/DomainIcon';
import {Icon} from '../common/Icon';

const SYMBOL_SIZE = 18;
const SYMBOL_ICONS = {
  might: 'shield-sword',
  exhaust: 'rotate-right',
  arrow: 'menu-right',
  rune: 'hexagon-multiple',
} satisfies Record<string, IconName>;

function Token({token}: {token: RulesToken}): ReactElement {
  if (token.kind === 'text') {
    return <AppText color={token.isReminder ? 'textMuted' : 'text'}>{token.text}</AppText>;
  }
  if (token.kind === 'keyword') {
    return (
      <View className="rounded bg-primaryContainer px-1.5 py-px">
        <AppText variant="overline" color="primary" style={{fontSize: 12}}>
          {token.text}
        </AppText>
      </View>
    );
  }
  if (token.kind === 'energy') {
    return (
      <View className="min-h-[18px] min-w-[18px] items-center justify-center rounded-full bg-text px-0.5">
        <AppText variant="captionStrong" color="background">
          {token.amount}
        </AppText>
      </View>
    );
  }
  return token.kind === 'rune' && token.color ? (
    <DomainIcon cardColor={token.color} size={SYMBOL_SIZE} />
  ) : (
    <Icon name={SYMBOL_ICONS[token.kind]} size={SYMBOL_SIZE} />
  );
}

interface RulesTextProps {
  text: string;
}

/** Words are laid out as views, because a view inside `Text` sits off the baseline on Android. */
export function RulesText({text}: RulesTextProps): ReactElement {
  return (
    <View className="gap-2.5">
      {tokenizeRulesText(text).map((tokens, paragraphIndex) => (
        <View
          key={paragraphIndex}
          accessible
          aria-label={describeRulesTokens(tokens)}
          className="flex-row flex-wrap items-center gap-x-1 gap-y-0.5">
          {groupTokensByWord(tokens).map((word, wordIndex) => (
            <View key={wordIndex} className="flex-row items-center gap-px">
              {word.map((token, tokenIndex) => (
                <Token key={tokenIndex} token={token} />
              ))}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
