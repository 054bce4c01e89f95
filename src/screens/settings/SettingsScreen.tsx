import type {ReactElement} from 'react';
import {CardDataPanel} from '../../components/cardData/CardDataPanel';
import {ListGroup} from '../../components/common/ListGroup';
import {ListRow} from '../../components/common/ListRow';
import {Screen, ScreenScrollView} from '../../components/common/Screen';
import {TabHeader} from '../../components/common/ScreenHeader';
import {Section} from '../../components/common/Section';
import {SegmentedControl} from '../../components/common/SegmentedControl';
import {SwitchRow} from '../../components/common/SwitchRow';
import {LegalNotices} from '../../components/settings/LegalNotices';
import {useServices, useStores} from '../../context/AppContext';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useSetting} from '../../hooks/useSetting';

const THEME_OPTIONS = [
  {value: 'system', label: 'System'},
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
] as const;

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const {appVersion} = useServices();
  const {updateSettings} = useStores().settings;

  return (
    <Screen edges={['top']}>
      <TabHeader title="Settings" />
      <ScreenScrollView>
        <Section title="Theme">
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={useSetting('theme')}
            onChange={theme => updateSettings({theme})}
          />
        </Section>
        <Section title="At the table">
          <ListGroup>
            <SwitchRow
              icon="lightbulb-on"
              title="Keep screen awake"
              subtitle="While the Scoreboard is open"
              isOn={useSetting('keepAwake')}
              onChange={keepAwake => updateSettings({keepAwake})}
            />
            <SwitchRow
              icon="vibrate"
              title="Haptics"
              subtitle="Vibrate on points, dice and time"
              isOn={useSetting('haptics')}
              onChange={haptics => updateSettings({haptics})}
            />
          </ListGroup>
        </Section>
        <Section title="Data">
          <CardDataPanel />
          <ListGroup>
            <ListRow
              icon="backup-restore"
              title="Backup"
              subtitle="Export or import all your data"
              onPress={() => navigation.navigate('Backup')}
            />
          </ListGroup>
        </Section>
        <Section title="Runetally">
          <ListGroup>
            <ListRow
              icon="message-text"
              title="Send feedback"
              subtitle="Report a bug or suggest an idea"
              onPress={() => navigation.navigate('Feedback')}
            />
            <ListRow
              icon="information"
              title="About and credits"
              subtitle={`Version ${appVersion}`}
              onPress={() => navigation.navigate('About')}
            />
          </ListGroup>
        </Section>
        <LegalNotices />
      </ScreenScrollView>
    </Screen>
  );
}
