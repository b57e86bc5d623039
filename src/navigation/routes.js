import BookOpen from 'lucide-react-native/icons/book-open';
import Calculator from 'lucide-react-native/icons/calculator';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Settings from 'lucide-react-native/icons/settings';

// A screen is the props of a native-stack Screen. getComponent loads its code and content on first
// use, which keeps the other tabs out of the launch time.

/** Screens that every tab's stack holds, so that Back returns to where the user came from. */
export const SHARED_SCREENS = [
  {
    name: 'CalculatorDetail',
    getComponent: () =>
      require('../screens/Calculators/CalculatorDetailScreen')
        .CalculatorDetailScreen,
  },
  {
    name: 'ReferenceDetail',
    getComponent: () =>
      require('../screens/References/ReferenceDetailScreen')
        .ReferenceDetailScreen,
  },
  {
    name: 'SourcePage',
    getComponent: () =>
      require('../screens/Settings/SourcePageScreen').SourcePageScreen,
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
        getComponent: () =>
          require('../screens/ProbeLab/ProbeLabScreen').ProbeLabScreen,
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
        getComponent: () =>
          require('../screens/Lessons/LessonListScreen').LessonListScreen,
        options: { title: 'Lessons' },
      },
      {
        name: 'LessonDetail',
        getComponent: () =>
          require('../screens/Lessons/LessonDetailScreen').LessonDetailScreen,
      },
      {
        name: 'LessonTask',
        getComponent: () =>
          require('../screens/ProbeLab/task/LessonTaskScreen').LessonTaskScreen,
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
        getComponent: () =>
          require('../screens/Calculators/CalculatorListScreen')
            .CalculatorListScreen,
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
        getComponent: () =>
          require('../screens/References/ReferenceListScreen')
            .ReferenceListScreen,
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
        getComponent: () =>
          require('../screens/Settings/SettingsScreen').SettingsScreen,
        options: { title: 'Settings' },
      },
      {
        name: 'About',
        getComponent: () =>
          require('../screens/Settings/AboutScreen').AboutScreen,
        options: { title: 'About' },
      },
      {
        name: 'Licences',
        getComponent: () =>
          require('../screens/Settings/LicencesScreen').LicencesScreen,
        options: { title: 'Sources & licences' },
      },
    ],
  },
];
