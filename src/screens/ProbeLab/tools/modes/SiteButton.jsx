import { useState } from 'react';
import tw from 'twrnc';
import { AppText } from '../../../../components/AppText';
import { BottomSheet } from '../../../../components/BottomSheet';
import { RowGroup } from '../../../../components/RowGroup';
import { useWindowSize } from '../../../../hooks/useWindowSize';
import { isSpectralMode } from '../../../../simulator/imaging/modes/modeSettings';
import { useLabSelector, useLabSession } from '../../session/LabSessionContext';
import { OptionRow } from '../OptionRow';
import { listSites, moveToSite } from './modeActions';
import { SettingButton } from './SettingButton';

/** The longest site name, in characters, that a phone's mode bar fits on one line beside a spectrum's settings. */
const MAX_ONE_LINE_LENGTH = { portrait: 15, landscape: 12 };
/** The other modes have at least one setting fewer, which frees this many characters. */
const SETTING_LENGTH = 8;
/** The width of a name on two lines, in points at a font scale of 1. */
const TWO_LINE_WIDTH = 86;

/** The named site that the cursor or box is on, and a sheet of the others in this view. */
export function SiteButton() {
  const session = useLabSession();
  const siteId = useLabSelector(state => state.isOnSite && state.siteId);
  const mode = useLabSelector(state => state.mode);
  const sites = listSites({
    caseId: useLabSelector(state => state.caseId),
    isCaseHidden: useLabSelector(state => state.isCaseHidden),
    viewId: useLabSelector(state => state.viewId),
    mode,
  });
  const { isLandscape, isTablet, fontScale } = useWindowSize();
  const [isOpen, setIsOpen] = useState(false);
  if (sites.length === 0) {
    return null;
  }

  const valueText = sites.find(({ id }) => id === siteId)?.name ?? 'Choose';
  const maxNameLength =
    MAX_ONE_LINE_LENGTH[isLandscape ? 'landscape' : 'portrait'] +
    (isSpectralMode(mode) ? 0 : SETTING_LENGTH);

  const isLabelHidden =
    !isTablet && valueText.length * fontScale > maxNameLength;

  function chooseSite(chosenSiteId) {
    setIsOpen(false);
    moveToSite(session, chosenSiteId);
  }

  return (
    <>
      <SettingButton
        testID="mode-control-site"
        label="Site"
        valueText={valueText}
        isLabelHidden={isLabelHidden}
        onPress={() => setIsOpen(true)}
        style={isLabelHidden && { width: TWO_LINE_WIDTH * fontScale }}
      />
      <BottomSheet
        isVisible={isOpen}
        title="Go to a site"
        onClose={() => setIsOpen(false)}
      >
        <AppText tone="muted" style={tw`pb-3`}>
          Sets the scanner up as a sonographer would for this view.
        </AppText>
        <RowGroup>
          {sites.map(({ id, name }) => (
            <OptionRow
              key={id}
              testID={`site-option-${id}`}
              title={name}
              isSelected={id === siteId}
              onPress={() => chooseSite(id)}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}
