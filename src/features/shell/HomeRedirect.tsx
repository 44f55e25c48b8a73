import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useAppSelector } from '@/store';
import { HOME_PATHS } from '@/utils/navigation';

export function HomeRedirect(): ReactElement {
  const role = useAppSelector((state) => state.session.account?.role);
  return <Redirect href={role ? HOME_PATHS[role] : '/welcome'} />;
}
