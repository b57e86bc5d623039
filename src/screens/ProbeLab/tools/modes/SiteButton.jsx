import { useState } from 'react';
import tw from 'twrnc';
import { AppText } from '../../../../components/AppText';
import { BottomSheet } from '../../../../components/BottomSheet';
import { RowGroup } from '../../../../components/RowGroup';
import { useWindowSize } from '../../../../hooks/useWindowSize';
import { useLabSelector, useLabSession } from '../../session/LabSessionContext';
import { OptionRow } from '../OptionRow';
import { listSites, moveToSite } from './modeActions';
import { SettingButton } from './SettingButton';

/** The longest site name, in characters, that a phone's mode bar fits on one line. */
const MAX_ONE_LINE_LENGTH = { portrait: 16, landscape: 12 };

/** The named site that the cursor or box is on, and a sheet of the others in this view. */
export function SiteButton() {
  const session = useLabSession();
  const siteId = useLabSelector(state => state.isOnSite && state.siteId);
  const sites = listSites({
    caseId: useLabSelector(state => state.caseId),
    isCaseHidden: useLabSelector(state => state.isCaseHidden),
    viewId: useLabSelector(state => state.viewId),
    mode: useLabSelector(state => state.mode),
  });
  const { isLandscape, isTablet } = useWindowSize();
  const [isOpen, setIsOpen] = useState(false);
  if (sites.length === 0) {
    return null;
  }

  const valueText = sites.find(({ id }) => id === siteId)?.name ?? 'Choose';
  const maxNameLength =
    MAX_ONE_LINE_LENGTH[isLandscape ? 'landscape' : 'portrait'];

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
        isLabelHidden={!isTablet && valueText.length > maxNameLength}
        onPress={() => setIsOpen(true)}
        style={tw`shrink`}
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
