import { View } from 'react-native';
import tw from 'twrnc';
import { CatalogueBrowser } from '../../components/catalogue/CatalogueBrowser';
import { EducationalNotice } from '../../components/catalogue/EducationalNotice';
import { useTheme } from '../../context/ThemeContext';
import { ReferenceDetail } from './detail/ReferenceDetail';

function renderDetail(reference, heading) {
  return (
    <ReferenceDetail
      key={reference.id}
      reference={reference}
      heading={heading}
    />
  );
}

export function ReferenceListScreen() {
  const { styles } = useTheme();
  return (
    <CatalogueBrowser
      itemType="reference"
      renderDetail={renderDetail}
      footer={
        <>
          <View style={styles.divider} />
          <EducationalNotice style={tw`justify-center py-1`} />
        </>
      }
    />
  );
}
