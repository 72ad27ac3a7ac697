export { createFavouriteRepository } from './createFavouriteRepository';
export { getFavouriteSiteIds, useFavourite, useFavourites, useFavouriteTargetIds } from './favouriteQueries';
