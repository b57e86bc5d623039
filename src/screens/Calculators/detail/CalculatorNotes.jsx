import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ReferenceRow } from '../../../components/catalogue/ReferenceRow';
import { useOpenItem } from '../../../components/catalogue/useOpenItem';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { SourceList } from '../../../components/SourceList';
import { getRelatedReferences } from '../../../content/references';
import { useTheme } from '../../../context/ThemeContext';

function NoteList({ notes, icon: Icon, color }) {
  return (
    <Card style={tw`gap-3 p-4`}>
      {notes.map(note => (
        <View key={note} style={tw`flex-row gap-3`}>
          <View style={tw`pt-0.75`}>
            <Icon size={16} color={color} />
          </View>
          <AppText style={tw`flex-1`}>{note}</AppText>
        </View>
      ))}
    </Card>
  );
}

function CalculatorNotesView({ calculator }) {
  const { colors } = useTheme();
  const references = getRelatedReferences(calculator.id);
  const openReference = useOpenItem('reference');
  return (
    <>
      <SectionHeader title="How to acquire" />
      <NoteList
        notes={calculator.guidance}
        icon={Check}
        color={colors.accent}
      />
      <SectionHeader title="Limits of the method" />
      <NoteList
        notes={calculator.limits}
        icon={TriangleAlert}
        color={colors.caution}
      />
      {references.length > 0 && (
        <>
          <SectionHeader title="Related references" />
          <RowGroup>
            {references.map(reference => (
              <ReferenceRow
                key={reference.id}
                reference={reference}
                onPress={openReference}
              />
            ))}
          </RowGroup>
        </>
      )}
      <SectionHeader title="Sources" />
      <SourceList sourceIds={calculator.sourceIds} />
    </>
  );
}

/** The parts of the detail that do not change as the user types. */
export const CalculatorNotes = memo(CalculatorNotesView);
