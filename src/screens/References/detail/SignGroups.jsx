import { View } from 'react-native';
import tw from 'twrnc';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { FindingRow } from './FindingRow';

export function SignGroups({ reference }) {
  return reference.signGroups.map(({ title, signs }) => (
    <View key={title}>
      <SectionHeader title={title} style={tw`pt-2`} />
      <RowGroup>
        {signs.map(sign => (
          <FindingRow key={sign.name} finding={sign} />
        ))}
      </RowGroup>
    </View>
  ));
}
