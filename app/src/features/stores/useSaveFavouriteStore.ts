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
  const { mutate, isPending, variables } = useUpdateMember();

  function saveFavouriteStore(storeId: string | null): void {
    mutate(
      { favouriteStoreId: storeId },
      { onSuccess, onError: error => toast.showError(error, () => saveFavouriteStore(storeId)) },
    );
  }

  return { saveFavouriteStore, pendingStoreId: isPending ? variables.favouriteStoreId : undefined };
}
