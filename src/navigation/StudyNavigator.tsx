import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { GlossaryScreen } from '../features/reference/GlossaryScreen';
import { ReferenceIndexScreen } from '../features/reference/ReferenceIndexScreen';
import { QuestionPreviewScreen } from '../features/reference/search/QuestionPreviewScreen';
import { SearchScreen } from '../features/reference/search/SearchScreen';
import { SheetScreen } from '../features/reference/SheetScreen';
import { TopicNoteScreen } from '../features/reference/TopicNoteScreen';
import { StudyPickerScreen } from '../features/study/picker/StudyPickerScreen';
import type { StudyStackParams } from '../routes';

const StudyStack = createNativeStackNavigator<StudyStackParams>();

export function StudyNavigator() {
  return (
    <StudyStack.Navigator screenOptions={{ headerShown: false }}>
      <StudyStack.Screen name="StudyPicker" component={StudyPickerScreen} />
      <StudyStack.Screen name="ReferenceIndex" component={ReferenceIndexScreen} />
      <StudyStack.Screen name="Glossary" component={GlossaryScreen} />
      <StudyStack.Screen name="TopicNote" component={TopicNoteScreen} />
      <StudyStack.Screen name="Sheet" component={SheetScreen} />
      <StudyStack.Screen name="Search" component={SearchScreen} />
      <StudyStack.Screen name="QuestionPreview" component={QuestionPreviewScreen} />
    </StudyStack.Navigator>
  );
}
