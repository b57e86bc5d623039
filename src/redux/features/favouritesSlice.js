import { createSlice } from '@reduxjs/toolkit';
import { favouritesSchema } from '../storageSchemas';

// Some ids name both a calculator and a reference, so the type is part of the identity.
function findFavouriteIndex({ items }, itemType, itemId) {
  return items.findIndex(
    item => item.itemType === itemType && item.itemId === itemId,
  );
}

export const favouritesSlice = createSlice({
  name: 'favourites',
  initialState: favouritesSchema.parse({}),
  reducers: {
    toggleFavourite: {
      prepare: ({ itemType, itemId }) => ({
        payload: {
          id: `${itemType}:${itemId}`,
          itemType,
          itemId,
          createdAt: new Date().toISOString(),
        },
      }),
      reducer(favourites, { payload: favourite }) {
        const index = findFavouriteIndex(
          favourites,
          favourite.itemType,
          favourite.itemId,
        );
        if (index === -1) {
          favourites.items.push(favourite);
        } else {
          favourites.items.splice(index, 1);
        }
      },
    },
  },
  selectors: {
    selectFavourites: favourites => favourites.items,
    selectIsFavourite: (favourites, itemType, itemId) =>
      findFavouriteIndex(favourites, itemType, itemId) !== -1,
  },
});

export const { toggleFavourite } = favouritesSlice.actions;
export const { selectFavourites, selectIsFavourite } =
  favouritesSlice.selectors;
