import BookOpen from 'lucide-react-native/icons/book-open';
import Calculator from 'lucide-react-native/icons/calculator';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Settings from 'lucide-react-native/icons/settings';
import { CalculatorDetailScreen } from '../screens/Calculators/CalculatorDetailScreen';
import { CalculatorListScreen } from '../screens/Calculators/CalculatorListScreen';
import { LessonDetailScreen } from '../screens/Lessons/LessonDetailScreen';
import { LessonListScreen } from '../screens/Lessons/LessonListScreen';
import { ProbeLabScreen } from '../screens/ProbeLab/ProbeLabScreen';
import { LessonTaskScreen } from '../screens/ProbeLab/task/LessonTaskScreen';
import { ReferenceDetailScreen } from '../screens/References/ReferenceDetailScreen';
import { ReferenceListScreen } from '../screens/References/ReferenceListScreen';
import { AboutScreen } from '../screens/Settings/AboutScreen';
import { LicencesScreen } from '../screens/Settings/LicencesScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SourcePageScreen } from '../screens/Settings/SourcePageScreen';

// A screen is { name, component, options }: the props of a native-stack Screen.

/** Screens that every tab's stack holds, so that Back returns to where the user came from. */
export const SHARED_SCREENS = [
  { name: 'CalculatorDetail', component: CalculatorDetailScreen },
  { name: 'ReferenceDetail', component: ReferenceDetailScreen },
  {
    name: 'SourcePage',
    component: SourcePageScreen,
    options: { title: 'Source' },
  },
];

/** The first screen of each tab is its root. */
export const TABS = [
  {
    name: 'ProbeLabTab',
    title: 'Probe Lab',
    testID: 'tab-probe-lab',
    icon: HeartPulse,
    isAlwaysDark: true,
    screens: [
      {
        name: 'ProbeLab',
        component: ProbeLabScreen,
        options: { headerShown: false },
      },
    ],
  },
  {
    name: 'LessonsTab',
    title: 'Lessons',
    testID: 'tab-lessons',
    icon: GraduationCap,
    screens: [
      {
        name: 'LessonList',
        component: LessonListScreen,
        options: { title: 'Lessons' },
      },
      { name: 'LessonDetail', component: LessonDetailScreen },
      {
        name: 'LessonTask',
        component: LessonTaskScreen,
        options: { headerShown: false, gestureEnabled: false },
      },
    ],
  },
  {
    name: 'CalculatorsTab',
    title: 'Calculators',
    testID: 'tab-calculators',
    icon: Calculator,
    screens: [
      {
        name: 'CalculatorList',
        component: CalculatorListScreen,
        options: { title: 'Calculators' },
      },
    ],
  },
  {
    name: 'ReferencesTab',
    title: 'References',
    testID: 'tab-references',
    icon: BookOpen,
    screens: [
      {
        name: 'ReferenceList',
        component: ReferenceListScreen,
        options: { title: 'References' },
      },
    ],
  },
  {
    name: 'SettingsTab',
    title: 'Settings',
    testID: 'tab-settings',
    icon: Settings,
    screens: [
      {
        name: 'Settings',
        component: SettingsScreen,
        options: { title: 'Settings' },
      },
      { name: 'About', component: AboutScreen, options: { title: 'About' } },
      {
        name: 'Licences',
        component: LicencesScreen,
        options: { title: 'Sources & licences' },
      },
    ],
  },
];
