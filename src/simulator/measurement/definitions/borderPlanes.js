/** The view and phase in which each chamber is traced, by measurement id. */
export const BORDER_PLANES = {
  endDiastolicVolume: {
    chamber: 'lv',
    viewId: 'apical-4-chamber',
    moment: 'endDiastole',
  },
  endSystolicVolume: {
    chamber: 'lv',
    viewId: 'apical-4-chamber',
    moment: 'endSystole',
  },
  twoChamberDiastolicVolume: {
    chamber: 'lv',
    viewId: 'apical-2-chamber',
    moment: 'endDiastole',
  },
  twoChamberSystolicVolume: {
    chamber: 'lv',
    viewId: 'apical-2-chamber',
    moment: 'endSystole',
  },
  areaFourChamber: {
    chamber: 'la',
    viewId: 'apical-4-chamber',
    moment: 'endSystole',
  },
  areaTwoChamber: {
    chamber: 'la',
    viewId: 'apical-2-chamber',
    moment: 'endSystole',
  },
  raArea: { chamber: 'ra', viewId: 'apical-4-chamber', moment: 'endSystole' },
};
