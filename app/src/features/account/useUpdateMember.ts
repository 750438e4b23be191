import { memberRoutes, type MemberUpdate } from '@punnet/domain/members';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useRuntime } from '../../services/runtime';

export function useUpdateMember(): UseMutationResult<void, Error, MemberUpdate> {
  const { api, session } = useRuntime();
  return useMutation({
    // Runs updates in series, so that an older response never overwrites a newer one.
    scope: { id: 'member' },
    async mutationFn(body: MemberUpdate) {
      await session.updateMember(await api.call(memberRoutes.updateAccount, { body }));
    },
  });
}
