import { useToast } from '../../components/Toast';
import { useUpdateMember } from '../account/useUpdateMember';

interface FavouriteStoreMutation {
  /** Null clears the favourite. */
  saveFavouriteStore: (storeId: string | null) => void;
  /** The store whose request is in flight. */
  pendingStoreId: string | null | undefined;
}

export function useSaveFavouriteStore(onSuccess: () => void): FavouriteStoreMutation {
  const toast = useToast();
  const { mutateAsync, isPending, variables } = useUpdateMember();

  function saveFavouriteStore(storeId: string | null): void {
    // Unlike an `onError` option, the rejection also arrives after the screen has closed.
    mutateAsync({ favouriteStoreId: storeId }, { onSuccess }).catch((error: unknown) =>
      toast.showError(error, () => saveFavouriteStore(storeId)),
    );
  }

  return { saveFavouriteStore, pendingStoreId: isPending ? variables.favouriteStoreId : undefined };
}
