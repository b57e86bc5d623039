export const SHELL_SCENES = [
  {
    name: 'shell-disclaimer',
    storage: { prefs: null },
    prepare: page => page.getByTestId('disclaimer-accept').waitFor(),
  },
];
