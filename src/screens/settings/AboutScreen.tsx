import type {ReactElement} from 'react';
import {Image, View} from 'react-native';
import appIcon from '../../../assets/icon/about.png';
import {AppText} from '../../components/common/AppText';
import {ListGroup} from '../../components/common/ListGroup';
import {ListRow} from '../../components/common/ListRow';
import {Screen, ScreenScrollView} from '../../components/common/Screen';
import {ScreenHeader} from '../../components/common/ScreenHeader';
import {Section} from '../../components/common/Section';
import {LegalNotices} from '../../components/settings/LegalNotices';
import {useServices} from '../../context/AppContext';

export function AboutScreen(): ReactElement {
  const {appVersion} = useServices();
  return (
    <Screen>
      <ScreenHeader title="About" />
      <ScreenScrollView>
        <View className="items-center gap-1 py-3">
          <Image aria-hidden source={appIcon} style={{width: 88, height: 88, borderRadius: 20}} />
          <AppText variant="title">Runetally</AppText>
          <AppText color="textMuted" className="text-center">
            Version {appVersion} · an unofficial Riftbound companion
          </AppText>
        </View>
        <Section title="Privacy">
          <ListGroup>
            <ListRow
              icon="shield-lock"
              title="Your data stays with you"
              subtitle="No account, no ads, no tracking. Runetally downloads cards and their images, and sends only the feedback that you write."
            />
          </ListGroup>
        </Section>
        <Section title="Credits">
          <ListGroup>
            <ListRow
              icon="format-font"
              title="Barlow and Barlow Condensed"
              subtitle="© The Barlow Project Authors · SIL Open Font License 1.1"
            />
            <ListRow
              icon="shape"
              title="Material Design Icons"
              subtitle="Pictogrammers · Apache License 2.0"
            />
            <ListRow icon="cards" title="Riftbound cards and art" subtitle="© Riot Games, Inc." />
          </ListGroup>
        </Section>
        <LegalNotices />
      </ScreenScrollView>
    </Screen>
  );
}
