import { memberRoutes, type MemberUpdate } from '@punnet/domain/members';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useRuntime } from '../../services/runtime';

export function useUpdateMember(): UseMutationResult<void, Error, MemberUpdate> {
  const { api, session } = useRuntime();
  return useMutation({
    async mutationFn(body: MemberUpdate) {
      await session.updateMember(await api.call(memberRoutes.updateAccount, { body }));
    },
  });
}
