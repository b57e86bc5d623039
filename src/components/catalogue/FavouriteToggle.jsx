import Star from 'lucide-react-native/icons/star';
import { useDispatch, useSelector } from 'react-redux';
import tw from 'twrnc';
import { useTheme } from '../../context/ThemeContext';
import {
  selectIsFavourite,
  toggleFavourite,
} from '../../redux/features/favouritesSlice';
import { Touchable } from '../Touchable';

export function FavouriteToggle({ itemType, itemId, name, ...touchableProps }) {
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const isFavourite = useSelector(state =>
    selectIsFavourite(state, itemType, itemId),
  );
  return (
    <Touchable
      testID={`favourite-toggle-${itemType}-${itemId}`}
      accessibilityLabel={
        isFavourite
          ? `Remove ${name} from favourites`
          : `Add ${name} to favourites`
      }
      aria-selected={isFavourite}
      onPress={() => dispatch(toggleFavourite({ itemType, itemId }))}
      style={tw`items-center justify-center`}
      {...touchableProps}
    >
      <Star
        size={21}
        color={isFavourite ? colors.accent : colors.textMuted}
        fill={isFavourite ? colors.accent : 'none'}
      />
    </Touchable>
  );
}
