import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import type { Role } from '@/api';
import { useAppSelector } from '@/store';

export const HOME_PATHS: Record<Role, string> = {
  client: '/client/requests',
  professional: '/professional/nearby',
  moderator: '/moderator/queue',
};

export function HomeRedirect(): ReactElement {
  const role = useAppSelector((state) => state.session.account?.role);
  return <Redirect href={role ? HOME_PATHS[role] : '/welcome'} />;
}
