import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';
import tw from 'twrnc';
import { version } from '../../../package.json';
import { AppLogo } from '../../components/AppLogo';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DisclaimerPoints } from '../../components/DisclaimerPoints';
import { IconParagraph } from '../../components/IconParagraph';
import { RowGroup } from '../../components/RowGroup';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SectionHeader } from '../../components/SectionHeader';
import { PRIVACY_STATEMENT, SIMULATION_LIMITS } from '../../content/notices';
import { LicencesRow } from './LicencesRow';

export function AboutView({ children }) {
  return (
    <ScrollScreen>
      <View style={tw`items-center gap-0.5 pt-2`}>
        <AppLogo size={84} />
        <AppText variant="title">Fourchamber</AppText>
        <AppText variant="caption" tone="muted">
          Version {version}
        </AppText>
      </View>
      <SectionHeader title="Disclaimer" />
      <Card style={tw`p-4`}>
        <DisclaimerPoints />
      </Card>
      <SectionHeader title="Privacy" />
      <Card style={tw`p-4`}>
        <IconParagraph
          icon={ShieldCheck}
          tone="success"
          title="Nothing is collected"
          text={PRIVACY_STATEMENT}
        />
      </Card>
      <SectionHeader title="Limits of the simulation" />
      <RowGroup>
        {SIMULATION_LIMITS.map(limit => (
          <AppText key={limit} style={tw`px-4 py-3`}>
            {limit}
          </AppText>
        ))}
      </RowGroup>
      {children}
    </ScrollScreen>
  );
}

export function AboutScreen({ navigation }) {
  return (
    <AboutView>
      <RowGroup style={tw`mt-5`}>
        <LicencesRow onPress={() => navigation.navigate('Licences')} />
      </RowGroup>
    </AboutView>
  );
}
