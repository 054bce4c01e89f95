import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../common/AppText';

// Riot's policy for fan projects prescribes this wording.
const NOTICES = [
  'Runetally was created under Riot Games\' "Legal Jibber Jabber" policy using assets owned by Riot Games. Riot Games does not endorse or sponsor this project.',
  "Runetally isn't endorsed by Riot Games and doesn't reflect the views or opinions of Riot Games or anyone officially involved in producing or managing Riot Games properties. Riot Games, and all associated properties are trademarks or registered trademarks of Riot Games, Inc.",
];

export function LegalNotices(): ReactElement {
  return (
    <View className="gap-2 px-1 pt-1">
      {NOTICES.map(notice => (
        <AppText key={notice} variant="caption" color="textMuted">
          {notice}
        </AppText>
      ))}
    </View>
  );
}
